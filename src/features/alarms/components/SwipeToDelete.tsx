import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { createThemedStyles, spacing } from '~/theme';

const DELETE_THRESHOLD = 80;

type Props = {
  /** Resolves to false if the row remains. */
  onDelete: () => Promise<boolean>;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
};

export function SwipeToDelete({
  onDelete,
  onSwipingChange,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleOpen(): Promise<void> {
    const isDeleted = await onDelete();
    if (!isDeleted) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      // Leaves rightward drags to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" color="onError" />
          <AppText variant="bodyStrong" color="onError">
            Delete
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    backgroundColor: colors.error,
  },
}));
