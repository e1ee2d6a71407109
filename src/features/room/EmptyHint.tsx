import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/AppText';
import type { SceneLayout } from '~/features/room/roomLayout';
import { createThemedStyles, radius, spacing } from '~/theme';

const CHARACTER_HEIGHT = 108;
const BUBBLE_WIDTH = 166;
const MAX_FONT_SCALE = 1.6;
const POINTER_SIZE = 14;

/** A speech bubble above the character. */
export function EmptyHint({ layout }: { layout: SceneLayout }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { character, scale, viewport } = layout;
  const headY = character.y - CHARACTER_HEIGHT * character.scale;
  const bottom = (viewport.y + viewport.height - headY) * scale + spacing.sm;
  const pointerX = character.x * scale;
  const width = BUBBLE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  // The bubble starts beside the piano, unless large text needs more width.
  const paddingLeft = Math.min(
    pointerX - spacing.xxl,
    viewport.width * scale - width - spacing.sm,
  );

  return (
    <View style={[styles.hint, { bottom, paddingLeft }]}>
      <View style={[styles.bubble, { width }]}>
        <AppText
          variant="label"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          Ask your assistant or tell me here
        </AppText>
      </View>
      <View style={[styles.pointer, { left: pointerX - POINTER_SIZE / 2 }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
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
