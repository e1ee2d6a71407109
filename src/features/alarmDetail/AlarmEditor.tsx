import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppSwitch } from '~/components/AppSwitch';
import { Button } from '~/components/Button';
import { playHaptic } from '~/components/haptics';
import { KindPicker } from '~/components/KindPicker';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { showToast } from '~/components/toast/showToast';
import { WeekdayToggles } from '~/components/WeekdayToggles';
import type { Alarm, AlarmChanges } from '~/domain/alarm';
import { isInPast } from '~/domain/schedule';
import {
  buildDraft,
  getChangedFields,
} from '~/features/alarmDetail/alarmDraft';
import { DateRow } from '~/features/alarmDetail/DateRow';
import { FailureBanner } from '~/features/alarmDetail/FailureBanner';
import { HeaderSaveButton } from '~/features/alarmDetail/HeaderSaveButton';
import { LabelRow } from '~/features/alarmDetail/LabelRow';
import { describeNextRing } from '~/features/alarmDetail/nextRingText';
import { SourceCard } from '~/features/alarmDetail/SourceCard';
import { TimeCard } from '~/features/alarmDetail/TimeCard';
import { useDiscardConfirmation } from '~/features/alarmDetail/useDiscardConfirmation';
import { SnoozeBanner } from '~/features/alarms/components/SnoozeBanner';
import { useAlarmActions } from '~/features/alarms/useAlarmActions';
import { useDisplayStatus } from '~/features/alarms/useDisplayStatus';
import { useCurrentTime } from '~/hooks/useCurrentTime';

export function AlarmEditor({ alarm }: { alarm: Alarm }): ReactElement {
  const now = useCurrentTime();
  const status = useDisplayStatus(alarm);
  const { saveChanges, deleteAlarm } = useAlarmActions(alarm);
  // Only edited fields are state, so the others follow an assistant's changes.
  const [edits, setEdits] = useState<AlarmChanges>({});
  const [isSaving, setIsSaving] = useState(false);

  const draft = buildDraft(alarm, edits, now);
  const changes = getChangedFields(alarm, edits);
  const hasChanges = Object.keys(changes).length > 0;
  const isInvalid = draft.enabled && isInPast(draft, now);
  const closeScreen = useDiscardConfirmation(hasChanges);

  function editFields(fields: AlarmChanges): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...fields }));
  }

  async function submitChanges(submittedChanges: AlarmChanges): Promise<void> {
    setIsSaving(true);
    const isSaved = await saveChanges(submittedChanges);
    setIsSaving(false);
    if (!isSaved) return;

    playHaptic('success');
    showToast({
      message: `Saved. ${describeNextRing(buildDraft(alarm, submittedChanges, now), 'set', now)}.`,
    });
    closeScreen();
  }

  function handleDelete(): void {
    closeScreen();
    void deleteAlarm();
  }

  return (
    <Screen
      isFooterPinned={false}
      footer={
        <Button label="Delete" variant="destructive" onPress={handleDelete} />
      }
    >
      <HeaderSaveButton
        disabled={isInvalid || isSaving}
        onPress={() => submitChanges(changes)}
      />
      <View>
        <SnoozeBanner alarm={alarm} />
        {alarm.failReason && (
          <FailureBanner
            failReason={alarm.failReason}
            onRetry={() => submitChanges({ ...changes, enabled: true })}
          />
        )}
        <TimeCard
          time={draft}
          caption={describeNextRing(
            draft,
            hasChanges ? 'unsaved' : status,
            now,
          )}
          hasError={hasChanges && isInvalid}
          // Choosing a time turns the alarm on, as in the system clock apps.
          onChange={(time) => editFields({ ...time, enabled: true })}
        />
      </View>
      <Section title="Repeat">
        <WeekdayToggles
          repeatDays={draft.repeatDays}
          onChange={(repeatDays) => editFields({ repeatDays })}
        />
      </Section>
      <Section title="Kind">
        <KindPicker
          kind={draft.kind}
          onChange={(kind) => editFields({ kind })}
        />
      </Section>
      <ListGroup>
        {draft.date && (
          <DateRow
            date={draft.date}
            onChange={(date) => editFields({ date })}
          />
        )}
        <LabelRow
          label={draft.label}
          onChange={(label) => editFields({ label })}
        />
        <ListRow
          title="Enabled"
          trailing={
            <AppSwitch
              accessibilityLabel="Enabled"
              value={draft.enabled}
              onValueChange={(enabled) => editFields({ enabled })}
            />
          }
        />
      </ListGroup>
      <SourceCard alarm={alarm} />
    </Screen>
  );
}
