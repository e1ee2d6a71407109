import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import type { SceneLayout } from '~/features/room/roomLayout';
import { createThemedStyles, radius, spacing } from '~/theme';

const CHARACTER_HEIGHT = 108;
const POINTER_SIZE = 14;

/** A speech bubble above the character. */
export function EmptyHint({ layout }: { layout: SceneLayout }): ReactElement {
  const styles = useStyles();
  const { character, scale, viewport } = layout;
  const headY = character.y - CHARACTER_HEIGHT * character.scale;
  const bottom = (viewport.y + viewport.height - headY) * scale + spacing.sm;

  return (
    <View style={[styles.hint, { bottom }]}>
      <View style={styles.bubble}>
        <AppText variant="label" isCentered maxFontSizeMultiplier={1.6}>
          Ask your assistant or tell me here
        </AppText>
      </View>
      <View
        style={[
          styles.pointer,
          { left: character.x * scale - POINTER_SIZE / 2 },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 3px 10px rgba(46, 24, 8, 0.2)',
  },
  pointer: {
    position: 'absolute',
    bottom: 1 - POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 3,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
