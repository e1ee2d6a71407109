import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '~/hooks/useBottomPadding';
import { useLargeText } from '~/hooks/useLargeText';
import { createThemedStyles, spacing } from '~/theme';

type Props = {
  children: ReactNode;
  footer?: ReactNode;
  /** False puts the footer after the content. At large text sizes it always scrolls. */
  isFooterPinned?: boolean;
  /** False adds the top safe area inset. */
  hasHeader?: boolean;
};

export function Screen({
  children,
  footer,
  isFooterPinned = true,
  hasHeader = true,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isLargeText = useLargeText();
  const hasPinnedFooter = Boolean(footer) && isFooterPinned && !isLargeText;
  const hasInlineFooter = Boolean(footer) && !hasPinnedFooter;

  return (
    <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
      {/* An iOS large title collapses only if the scroll view is the first child. */}
      <ScrollView
        automaticallyAdjustKeyboardInsets
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !hasPinnedFooter && { paddingBottom },
        ]}
      >
        {children}
        {hasInlineFooter && <View style={styles.inlineFooter}>{footer}</View>}
      </ScrollView>
      {hasPinnedFooter && (
        <View style={[styles.pinnedFooter, { paddingBottom }]}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
  pinnedFooter: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
