import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '~/components/Button';
import { MessageState } from '~/components/MessageState';
import { Screen } from '~/components/Screen';
import { describeActivityEvent } from '~/features/activity/activityText';
import { Character } from '~/features/room/character/Character';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';

/** Shown if an assistant cancels the open alarm, or a notification outlives its alarm. */
export function MissingAlarm({ alarmId }: { alarmId: string }): ReactElement {
  const navigation = useNavigation();
  const is24Hour = useIs24Hour();
  const cancelEvent = useStore(useRuntime().activityStore, (state) =>
    state.events.find(
      (event) =>
        event.alarmId === alarmId &&
        event.action === 'cancel' &&
        !event.failReason,
    ),
  );
  const cause = cancelEvent
    ? describeActivityEvent(cancelEvent, is24Hour)
    : 'It was removed from this phone';

  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <MessageState
        isExpanded
        illustration={<Character pose="idle" size={150} />}
        title="This alarm is gone"
        message={`${cause}, so it won't ring.`}
      />
    </Screen>
  );
}
