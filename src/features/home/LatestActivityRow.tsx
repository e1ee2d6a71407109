import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import type { Alarm } from '~/domain/alarm';
import { summarizeActivity } from '~/features/home/activitySummary';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useNow } from '~/hooks/useNow';
import { useRuntime } from '~/hooks/useRuntime';

const TYPE_ICONS = {
  assistant: 'sparkles',
  failure: 'alert-circle',
  system: 'alarm',
  user: 'person',
} as const;

export function LatestActivityRow({
  alarms,
}: {
  alarms: Alarm[];
}): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const is24Hour = useIs24Hour();
  const latestEvent = useStore(
    useRuntime().activityStore,
    (state) => state.events[0],
  );
  const { type, title, subtitle } = summarizeActivity(
    alarms,
    latestEvent,
    now,
    is24Hour,
  );

  return (
    <ListGroup>
      <ListRow
        icon={TYPE_ICONS[type]}
        iconColor={type === 'failure' ? 'error' : 'accent'}
        title={title}
        titleVariant="calloutStrong"
        maxTitleLines={2}
        subtitle={subtitle}
        value="All alarms"
        onPress={() => navigation.navigate('Alarms')}
      />
    </ListGroup>
  );
}
