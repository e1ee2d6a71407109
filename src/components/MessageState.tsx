import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { spacing } from '~/theme';

type Props = {
  illustration?: ReactNode;
  title: string;
  message?: ReactNode;
  /** Centers the content vertically in the parent's free space. */
  isExpanded?: boolean;
  children?: ReactNode;
};

/** A centered illustration, title and message: an empty state, a result or an introduction. */
export function MessageState({
  illustration,
  title,
  message,
  isExpanded = false,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.container, isExpanded && styles.expanded]}>
      {illustration}
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText
          variant="callout"
          color="onSurfaceVariant"
          isCentered
          style={styles.text}
        >
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  expanded: { flexGrow: 1, justifyContent: 'center' },
  text: { alignSelf: 'stretch' },
});
