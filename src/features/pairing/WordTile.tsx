import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { createThemedStyles, radius, spacing } from '~/theme';

type Props = {
  /** Undefined while the word is loading. */
  word?: string;
  /** The position of a code word, from 1. A match word has none. */
  position?: number;
};

export function WordTile({ word, position }: Props): ReactElement {
  const styles = useStyles();
  const isFontEnlarged = useIsFontEnlarged();
  const variant = useCompactWindow() ? 'heading' : 'title';
  const isMatchWord = position === undefined;

  return (
    <Card
      style={[
        styles.tile,
        isFontEnlarged && styles.fullWidthTile,
        isMatchWord && styles.matchTile,
      ]}
    >
      {!isMatchWord && (
        <AppText
          aria-hidden
          variant="captionStrong"
          color="onSurfaceVariant"
          isTabular
        >
          {position}
        </AppText>
      )}
      {word ? (
        <AppText
          role="listitem"
          variant={variant}
          color={isMatchWord ? 'accent' : 'onSurface'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {word}
        </AppText>
      ) : (
        // A no-break space gives the placeholder the height of a word at any text size.
        <AppText aria-hidden variant={variant} style={styles.placeholder}>
          {'\u00A0'}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexBasis: '40%', flexGrow: 1, paddingVertical: spacing.md },
  fullWidthTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  matchTile: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.accentContainer,
    backgroundColor: colors.accentContainer,
  },
  placeholder: {
    width: '70%',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
