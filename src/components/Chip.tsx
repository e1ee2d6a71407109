import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon, type IconName } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { MIN_TOUCH_SIZE, spacing, type Tone, TONES, useColors } from '~/theme';

type Props = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  tone = 'neutral',
  icon,
  disabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[disabled ? 'muted' : tone];

  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
