import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import type { PickerProps } from '~/services/platform/dateTimePicker/pickerProps';
import { createThemedStyles, radius, spacing, useColors } from '~/theme';

/** iOS has only an inline picker, which follows the system's 12 or 24-hour setting by itself. */
export function IosPickerSheet({
  mode,
  initialValue,
  minimumDate,
  timeZone,
  onConfirm,
  onCancel,
}: PickerProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [value, setValue] = useState(initialValue);

  // The keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable
          accessible={false}
          onPress={() => onCancel()}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom }]}>
          <AppText role="heading" variant="heading" isCentered>
            {mode === 'time' ? 'Pick a time' : 'Pick a date'}
          </AppText>
          <DateTimePicker
            testID="native-picker"
            mode={mode}
            display={mode === 'time' ? 'spinner' : 'inline'}
            value={value}
            minimumDate={minimumDate}
            timeZoneName={timeZone}
            accentColor={colors.accent}
            onValueChange={(_event, newValue) => setValue(newValue)}
            style={styles.picker}
          />
          <View style={styles.buttonRow}>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label="Done"
              onPress={() => onConfirm(value)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  dismissArea: { flex: 1 },
  sheet: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  picker: { alignSelf: 'center' },
  buttonRow: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));
