import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { createThemedStyles, spacing } from '~/theme';

type Props = {
  name: string;
  limit: number;
  detail: string | null;
  isCurrent: boolean;
  isHighlighted?: boolean;
};

export function PlanCard({
  name,
  limit,
  detail,
  isCurrent,
  isHighlighted = false,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Card
      accessible
      aria-selected={isCurrent}
      style={[styles.card, isHighlighted && styles.highlightedCard]}
    >
      <View style={styles.header}>
        <AppText
          variant="bodyStrong"
          color={isHighlighted ? 'accent' : 'onSurface'}
        >
          {name}
        </AppText>
        {isCurrent && <Icon name="checkmark-circle" size={20} color="accent" />}
      </View>
      <AppText variant="display">{limit}</AppText>
      <AppText variant="callout" color="onSurfaceVariant">
        alarms at once
      </AppText>
      {detail !== null && <AppText variant="label">{detail}</AppText>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, flexShrink: 1, width: '100%' },
  highlightedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
