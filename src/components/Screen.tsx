import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '~/hooks/useBottomPadding';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { createThemedStyles, spacing } from '~/theme';

// An edge-to-edge Android window does not resize for the keyboard. On iOS the scroll view insets itself.
const KEYBOARD_BEHAVIOR = Platform.OS === 'android' ? 'padding' : undefined;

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
  const headerHeight = use(HeaderHeightContext);
  const paddingBottom = useBottomPadding();
  const isFontEnlarged = useIsFontEnlarged();
  const hasPinnedFooter = Boolean(footer) && isFooterPinned && !isFontEnlarged;
  const hasInlineFooter = Boolean(footer) && !hasPinnedFooter;

  return (
    <KeyboardAvoidingView
      behavior={KEYBOARD_BEHAVIOR}
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}
    >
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
    </KeyboardAvoidingView>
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
