import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { TextButton } from '~/components/TextButton';
import type { ToastContent } from '~/components/toast/showToast';
import { createThemedStyles, FADE_DURATION_MS, radius, spacing } from '~/theme';

const TYPE_ICONS = {
  success: { name: 'checkmark-circle', color: 'inverseAccent' },
  error: { name: 'alert-circle', color: 'inverseError' },
  info: { name: 'information-circle', color: 'onInverseSurface' },
} as const;

type Props = ToastContent & { onDismiss: () => void };

export function ToastCard({
  message,
  type = 'success',
  action,
  onDismiss,
}: Props): ReactElement {
  const styles = useStyles();

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(FADE_DURATION_MS)}
      style={styles.container}
    >
      {/* The toast covers content, so a press dismisses it. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onDismiss}
        style={styles.card}
      >
        <Icon {...TYPE_ICONS[type]} />
        <AppText
          variant="label"
          color="onInverseSurface"
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color="inverseAccent"
            onPress={handleActionPress}
          />
        )}
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'stretch', marginHorizontal: spacing.lg },
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
