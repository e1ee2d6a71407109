import type { ReactElement } from 'react';

import { Notice } from '~/components/Notice';
import { useServerRetry } from '~/features/connections/useServerRetry';

type Props = { title: string; message: string };

export function ServerRetryNotice(props: Props): ReactElement {
  const retryAction = useServerRetry();
  return (
    <Notice
      {...props}
      tone="warning"
      icon="cloud-offline"
      actions={[retryAction]}
    />
  );
}
