import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { getConnectorUrl } from '~/features/connections/connectorLinks';
import { copyText } from '~/features/connections/copyText';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useRuntime } from '~/hooks/useRuntime';
import { createThemedStyles, radius, spacing } from '~/theme';

export function ConnectorAddress(): ReactElement {
  const styles = useStyles();
  const variant = useCompactWindow() ? 'captionStrong' : 'label';
  const connectorUrl = getConnectorUrl(useRuntime().services.config);

  return (
    <PressableOpacity
      aria-label={`Copy connector address, ${connectorUrl}`}
      onPress={() => copyText(connectorUrl, 'Address copied')}
      style={styles.field}
    >
      <AppText variant={variant} style={styles.address}>
        {connectorUrl}
      </AppText>
      <Icon name="copy-outline" color="accent" />
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  address: { flex: 1, minWidth: 0 },
}));
