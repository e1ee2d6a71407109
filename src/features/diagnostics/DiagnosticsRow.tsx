import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import {
  getOverallStatus,
  summarizeChecks,
} from '~/features/diagnostics/diagnosticCheck';
import { useDiagnostics } from '~/features/diagnostics/useDiagnostics';

const STATUS_ICONS = {
  passed: { icon: 'shield-checkmark', iconColor: 'accent' },
  failed: { icon: 'alert-circle', iconColor: 'error' },
  warning: { icon: 'warning', iconColor: 'warning' },
  running: { icon: 'shield-outline', iconColor: 'accent' },
} as const;

export function DiagnosticsRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { assistantChecks, deviceChecks } = useDiagnostics();
  const checks = [...deviceChecks, ...assistantChecks];

  return (
    <ListRow
      {...STATUS_ICONS[getOverallStatus(checks)]}
      title="Will my alarms ring?"
      subtitle={summarizeChecks(checks)}
      onPress={onPress}
    />
  );
}
