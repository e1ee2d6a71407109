import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { MIN_TOUCH_SIZE, radius, type Tone, TONES, useColors } from '~/theme';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone = 'neutral',
  size = MIN_TOUCH_SIZE,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
