import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '~/components/ListGroup';
import { MessageState } from '~/components/MessageState';
import { Section } from '~/components/Section';
import { formatDay } from '~/domain/dateFormat';
import { capitalizeText } from '~/domain/textFormat';
import {
  type ActivityDay,
  groupEventsByDay,
} from '~/features/activity/activityDays';
import { ActivityRow } from '~/features/activity/ActivityRow';
import { useAlarms } from '~/features/alarms/useAlarms';
import { Character } from '~/features/room/character/Character';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/types';
import { createThemedStyles, spacing } from '~/theme';

export function ActivityScreen({
  navigation,
}: ScreenProps<'Activity'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const is24Hour = useIs24Hour();
  const now = useCurrentTime();
  const { events } = useStore(useRuntime().activityStore);
  const alarmIds = new Set(useAlarms().map(({ id }) => id));

  function getPressHandler(alarmId: string): (() => void) | undefined {
    return alarmIds.has(alarmId)
      ? () => navigation.navigate('AlarmDetail', { alarmId })
      : undefined;
  }

  function renderDay({ item }: { item: ActivityDay }): ReactElement {
    return (
      <Section title={capitalizeText(formatDay(item.date, now))}>
        <ListGroup>
          {item.events.map((event) => (
            <ActivityRow
              key={event.id}
              event={event}
              is24Hour={is24Hour}
              now={now}
              onPress={getPressHandler(event.alarmId)}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <FlatList
      data={groupEventsByDay(events, now.timeZone)}
      keyExtractor={({ date }) => date}
      renderItem={renderDay}
      ListEmptyComponent={
        <MessageState
          illustration={<Character pose="sleeping" size={160} />}
          title="All quiet so far"
          message="Ask for an alarm, and you'll see here who set, changed or cancelled it."
          isExpanded
        />
      }
      contentInsetAdjustmentBehavior="automatic"
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
