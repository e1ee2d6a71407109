import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { PressableOpacity } from '~/components/PressableOpacity';
import { type ColorRole, MIN_TOUCH_SIZE } from '~/theme';

export type Action = { label: string; onPress: () => void };

type Props = Action & { color?: ColorRole };

/** An inline action inside a row, a notice or a toast. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
}: Props): ReactElement {
  return (
    <PressableOpacity onPress={() => onPress()} style={styles.button}>
      <AppText variant="calloutStrong" color={color}>
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
