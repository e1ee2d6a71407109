import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { spacing } from '~/theme';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="onSurfaceVariant"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
