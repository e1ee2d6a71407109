import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, spacing } from '~/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
