import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme';

type Props = { accessibilityLabel: string; children: ReactNode };

export function WordGrid({
  accessibilityLabel,
  children,
}: Props): ReactElement {
  return (
    <View role="list" aria-label={accessibilityLabel} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
