import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon, type IconName } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { MIN_TOUCH_SIZE, radius, spacing, TONES, useColors } from '~/theme';

const VARIANT_TONES = {
  primary: 'primary',
  secondary: 'accent',
  destructive: 'error',
  plain: 'accent',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  leadingIcon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } =
    TONES[disabled ? 'muted' : VARIANT_TONES[variant]];

  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'plain'
          ? styles.plain
          : { backgroundColor: colors[background] },
        disabled && variant === 'plain' && styles.disabledPlain,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        leadingIcon && <Icon name={leadingIcon} size={20} color={foreground} />
      )}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={20} color={foreground} />
      )}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  plain: { minHeight: MIN_TOUCH_SIZE },
  disabledPlain: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
