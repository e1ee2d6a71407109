import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { TimePicker } from '~/components/TimePicker';
import { TimeText } from '~/components/TimeText';
import type { TimeOfDay } from '~/domain/alarm';
import { formatTime } from '~/domain/timeFormat';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { spacing } from '~/theme';

type Props = {
  time: TimeOfDay;
  caption: string;
  hasError: boolean;
  onChange: (time: TimeOfDay) => void;
};

export function TimeCard({
  time,
  caption,
  hasError,
  onChange,
}: Props): ReactElement {
  const is24Hour = useIs24Hour();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PressableOpacity
        aria-label={`Time, ${formatTime(time, is24Hour)}. ${caption}`}
        accessibilityHint="Changes the time"
        onPress={() => setIsPickerOpen(true)}
      >
        <Card style={styles.card}>
          <TimeText time={time} variant="display" />
          <AppText
            variant="callout"
            color={hasError ? 'error' : 'onSurfaceVariant'}
            isCentered
          >
            {caption}
          </AppText>
          <View style={styles.editIcon}>
            <Icon name="create-outline" size={20} color="accent" />
          </View>
        </Card>
      </PressableOpacity>
      {isPickerOpen && (
        <TimePicker
          time={time}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: spacing.xl },
  editIcon: { position: 'absolute', top: spacing.md, right: spacing.md },
});
