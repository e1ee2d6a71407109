import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '~/components/AppText';
import { useIsMotionReduced } from '~/hooks/useIsMotionReduced';
import { createThemedStyles, radius, spacing } from '~/theme';

const BAR_HEIGHTS = [10, 18, 26, 16, 10];
const BAR_WIDTH = 3;
const BAR_DELAY_MS = 110;

const PULSE_ANIMATION = {
  animationName: { to: { transform: [{ scaleY: 0.4 }] } },
  animationDuration: 450,
  animationDirection: 'alternate' as const,
  animationIterationCount: 'infinite' as const,
};

/** `isExpanded` fills the space that the proposal takes once there is one. */
export function ListeningStatus({
  isExpanded,
}: {
  isExpanded: boolean;
}): ReactElement {
  const styles = useStyles();
  const isAnimated = !useIsMotionReduced();
  const scale = isExpanded ? 2.5 : 1;

  return (
    <View accessible style={isExpanded ? styles.expanded : styles.compact}>
      <View style={[styles.bars, { gap: BAR_WIDTH * scale }]}>
        {BAR_HEIGHTS.map((height, index) => (
          <Animated.View
            key={index}
            style={[
              styles.bar,
              { width: BAR_WIDTH * scale, height: height * scale },
              isAnimated && {
                ...PULSE_ANIMATION,
                animationDelay: index * BAR_DELAY_MS,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.text}>
        <AppText
          variant={isExpanded ? 'heading' : 'calloutStrong'}
          isCentered={isExpanded}
        >
          Listening…
        </AppText>
        <AppText
          variant={isExpanded ? 'callout' : 'caption'}
          color="onSurfaceVariant"
          isCentered={isExpanded}
        >
          Your voice stays on this phone.
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  expanded: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bars: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: radius.pill, backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
