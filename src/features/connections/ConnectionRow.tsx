import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Chip } from '~/components/Chip';
import { IconTile } from '~/components/IconTile';
import type { Connection } from '~/domain/connection';
import { formatMonthDay, formatTimeAgo } from '~/domain/dateFormat';
import { useRevocation } from '~/features/connections/useRevocation';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { spacing } from '~/theme';

export function ConnectionRow({
  connection,
}: {
  connection: Connection;
}): ReactElement {
  const { assistantName, lastSeenAt, pairedAt } = connection;
  const now = useCurrentTime();
  const isCompact = useCompactWindow();
  const isFontEnlarged = useIsFontEnlarged();
  const { isRevoking, requestRevocation } = useRevocation(connection);

  return (
    <View
      style={[styles.container, isFontEnlarged ? styles.column : styles.row]}
    >
      {!isCompact && !isFontEnlarged && <IconTile icon="sparkles" />}
      <View accessible style={!isFontEnlarged && styles.rowText}>
        <AppText variant="bodyStrong">{assistantName}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Paired {formatMonthDay(pairedAt, now)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Active {formatTimeAgo(lastSeenAt, now)}
        </AppText>
      </View>
      <Chip
        label={isRevoking ? 'Revoking…' : 'Revoke'}
        accessibilityLabel={`Revoke ${assistantName}`}
        tone="error"
        disabled={isRevoking}
        onPress={requestRevocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  column: { alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1 },
});
