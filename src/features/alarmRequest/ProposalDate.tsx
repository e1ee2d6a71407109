import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '~/components/Chip';
import { DatePicker } from '~/components/DatePicker';
import type { AlarmSettings } from '~/domain/alarm';
import type { AlarmProposal } from '~/domain/parser/types';
import { formatSchedule } from '~/domain/scheduleFormat';
import { findOtherDate } from '~/features/alarmRequest/otherReadings';
import { describeOtherDate } from '~/features/alarmRequest/proposalText';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { spacing } from '~/theme';

type Props = {
  proposal: AlarmProposal;
  settings: AlarmSettings;
  onChange: (date: string) => void;
};

/** Renders nothing for a repeating alarm. */
export function ProposalDate({
  proposal,
  settings,
  onChange,
}: Props): ReactElement | null {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = useCurrentTime();
  if (!settings.date) return null;
  const dateText = formatSchedule(settings, now);
  const otherDate = findOtherDate(proposal, settings);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.row}>
      <Chip
        label={dateText}
        icon="calendar-outline"
        tone="accent"
        accessibilityHint="Changes the date"
        onPress={openPicker}
      />
      {otherDate && (
        <Chip
          label={describeOtherDate(otherDate, now)}
          onPress={() => onChange(otherDate)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          date={settings.date}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
