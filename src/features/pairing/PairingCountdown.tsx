import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { formatCountdown } from '~/domain/durationFormat';
import { formatCount } from '~/domain/textFormat';
import { MINUTE_MS } from '~/domain/zonedTime';
import { PAIRING_LIFETIME_MS } from '~/features/pairing/pairingSession';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { createThemedStyles, radius, spacing } from '~/theme';

const TICK_INTERVAL_MS = 1000;

export function PairingCountdown({
  deadline,
}: {
  deadline: number;
}): ReactElement {
  const styles = useStyles();
  const { instant } = useCurrentTime(TICK_INTERVAL_MS);
  const remainingMs = Math.min(
    Math.max(deadline - instant, 0),
    PAIRING_LIFETIME_MS,
  );
  const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS);

  // A screen reader would speak "8:36" as a time of day.
  return (
    <View
      accessible
      aria-label={`Expires in ${formatCount(remainingMinutes, 'minute')}`}
      style={styles.countdown}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            remainingMinutes <= 1 && styles.expiringProgress,
            { width: `${(100 * remainingMs) / PAIRING_LIFETIME_MS}%` },
          ]}
        />
      </View>
      <AppText variant="callout" color="onSurfaceVariant" isCentered>
        Expires in{' '}
        <AppText variant="calloutStrong" color="onSurfaceVariant" isTabular>
          {formatCountdown(remainingMs)}
        </AppText>
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  countdown: { gap: spacing.sm },
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  progress: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  expiringProgress: { backgroundColor: colors.error },
}));
