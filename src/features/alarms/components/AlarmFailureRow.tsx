import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { TextButton } from '~/components/TextButton';
import type { FailReason } from '~/domain/alarm';
import { PAST_FAIL_REASON_TEXT } from '~/features/alarms/failReasonText';
import { createThemedStyles, radius, spacing } from '~/theme';

type Props = { failReason: FailReason; onRetry: () => void };

export function AlarmFailureRow({ failReason, onRetry }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="caption" style={styles.reason}>
        {PAST_FAIL_REASON_TEXT[failReason]}
      </AppText>
      <TextButton label="Try again" color="error" onPress={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.errorContainer,
  },
  reason: { flex: 1, paddingVertical: spacing.sm },
}));
