import type { ReactElement } from 'react';

import { Notice } from '~/components/Notice';

export function ReliabilityNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      title="Keep a backup for what matters"
      message="Bellwren can fail to set or ring an alarm. Don't rely on it for critical needs. For those, also set an alarm in your phone's Clock app."
    />
  );
}
