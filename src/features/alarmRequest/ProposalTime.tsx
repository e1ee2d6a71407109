import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Chip } from '~/components/Chip';
import { KindIcon } from '~/components/KindIcon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { TimePicker } from '~/components/TimePicker';
import { TimeText } from '~/components/TimeText';
import type { AlarmSchedule, AlarmSettings } from '~/domain/alarm';
import type { AlarmProposal } from '~/domain/parser/types';
import { formatTime } from '~/domain/timeFormat';
import { findOtherMeridiem } from '~/features/alarmRequest/otherReadings';
import {
  describeFirstRing,
  describeOtherTime,
  REJECTION_TEXT,
} from '~/features/alarmRequest/proposalText';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { spacing } from '~/theme';

type Props = {
  proposal: AlarmProposal;
  settings: AlarmSettings;
  onChange: (changes: Partial<AlarmSchedule>) => void;
};

export function ProposalTime({
  proposal,
  settings,
  onChange,
}: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCompact = useCompactWindow();
  const is24Hour = useIs24Hour();
  const firstRing = describeFirstRing(settings, useCurrentTime());
  const caption = firstRing ?? REJECTION_TEXT.past_date.title;
  const otherMeridiem = findOtherMeridiem(proposal, settings);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.row}>
      <PressableOpacity
        aria-label={`${formatTime(settings, is24Hour)}. ${caption}`}
        accessibilityHint="Changes the time"
        onPress={openPicker}
        style={styles.timeButton}
      >
        {!isCompact && <KindIcon kind={settings.kind} />}
        <View style={styles.text}>
          <TimeText time={settings} variant="largeTitle" />
          <AppText
            variant="caption"
            color={firstRing ? 'onSurfaceVariant' : 'error'}
          >
            {caption}
          </AppText>
        </View>
      </PressableOpacity>
      {otherMeridiem && (
        <Chip
          label={describeOtherTime(otherMeridiem, is24Hour)}
          onPress={() => onChange(otherMeridiem)}
        />
      )}
      {isPickerOpen && (
        <TimePicker
          time={settings}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  timeButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
});
