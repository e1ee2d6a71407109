import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '~/components/Notice';
import { useServerRetry } from '~/features/connections/useServerRetry';

type Props = Pick<NoticeProps, 'message' | 'title' | 'tone'>;

export function ServerRetryNotice(props: Props): ReactElement {
  const retryAction = useServerRetry();
  return (
    <Notice
      {...props}

      icon="cloud-offline"
      actions={[retryAction]}
    />
  );
}
