import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { StatusBadge } from '~/components/StatusBadge';
import type { Alarm } from '~/domain/alarm';
import { formatDateTime } from '~/domain/dateFormat';
import { describeSource } from '~/features/alarms/alarmText';
import { useDisplayStatus } from '~/features/alarms/useDisplayStatus';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';

export function SourceCard({ alarm }: { alarm: Alarm }): ReactElement {
  const now = useCurrentTime();
  const is24Hour = useIs24Hour();
  const isFontEnlarged = useIsFontEnlarged();
  const status = useDisplayStatus(alarm);
  const badge = <StatusBadge status={status} />;
  const assistantIcon = alarm.connectionId ? 'sparkles' : 'unlink';

  return (
    <ListGroup>
      <ListRow
        icon={alarm.source === 'user' ? 'person' : assistantIcon}
        title={describeSource(alarm)}
        subtitle={formatDateTime(alarm.createdAt, now, is24Hour)}
        trailing={!isFontEnlarged && badge}
      />
      {isFontEnlarged && <ListRow title="Status" trailing={badge} />}
    </ListGroup>
  );
}
