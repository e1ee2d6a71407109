import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import type { FailReason } from '~/domain/alarm';
import { PermissionBanner } from '~/features/alarms/components/PermissionBanner';
import { PAST_FAIL_REASON_TEXT } from '~/features/alarms/failReasonText';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';

type Props = { failReason: FailReason; onRetry: () => void };

export function FailureBanner({ failReason, onRetry }: Props): ReactElement {
  const { permission } = useAlarmPermission();
  // A retry cannot succeed until the permission is granted.
  if (permission === 'denied') return <PermissionBanner />;

  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={PAST_FAIL_REASON_TEXT[failReason]}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
