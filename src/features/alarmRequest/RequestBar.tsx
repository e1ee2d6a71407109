import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/IconButton';
import { PressableOpacity } from '~/components/PressableOpacity';
import { useCurrentDraft } from '~/features/alarmRequest/DraftProvider';
import { EXAMPLE_REQUESTS } from '~/features/alarmRequest/proposalText';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { RequestSheet } from '~/features/alarmRequest/RequestSheet';
import type { InputMode } from '~/features/alarmRequest/useRequestInput';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { createThemedStyles, radius, spacing } from '~/theme';

const BAR_HEIGHT = 56;

type Props = { onListeningChange?: (isListening: boolean) => void };

/** The sheet keeps the draft it opened with, so its content does not change while it closes. */
type OpenSheet = { initialMode: InputMode; draftStore: DraftStore };

export function RequestBar({ onListeningChange }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useCompactWindow();
  const isFontEnlarged = useIsFontEnlarged();
  const placeholder =
    isCompact || isFontEnlarged ? 'Wake me at 7' : EXAMPLE_REQUESTS.wake;
  const { draftStore, resetDraft } = useCurrentDraft();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const draftText = useStore(draftStore, ({ text }) =>
    openSheet ? '' : text.trim(),
  );

  return (
    <View style={styles.bar}>
      <PressableOpacity
        aria-label="Type a request"
        accessibilityHint={draftText || undefined}
        onPress={() => setOpenSheet({ initialMode: 'keyboard', draftStore })}
        style={styles.field}
      >
        <AppText
          color={draftText ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
        >
          {draftText || placeholder}
        </AppText>
      </PressableOpacity>
      <IconButton
        icon="mic"
        tone="primary"
        size={BAR_HEIGHT}
        accessibilityLabel="Speak a request"
        onPress={() => setOpenSheet({ initialMode: 'speech', draftStore })}
      />
      {openSheet && (
        <RequestSheet
          {...openSheet}
          onListeningChange={onListeningChange}
          onCreate={resetDraft}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
