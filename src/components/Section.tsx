import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { SectionHeader } from '~/components/SectionHeader';
import { spacing } from '~/theme';

type Props = { title?: string; footnote?: string; children: ReactNode };

export function Section({ title, footnote, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} /> : null}
      {children}
      {footnote ? (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
