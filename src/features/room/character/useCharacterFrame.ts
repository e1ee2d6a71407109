import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { getProgress } from '~/features/room/animation/curves';
import type { AnimationClock } from '~/features/room/animation/useAnimationClock';
import {
  blendFrames,
  type CharacterFrame,
} from '~/features/room/character/characterFrame';

const TRANSITION_SECONDS = 0.5;
// At this offset every animation has finished its entrance and is between blinks and hops.
const STILL_FRAME_SECONDS = 1.25;

type CharacterAnimation = {
  /** A new `key` restarts the animation and blends into it from the current frame. */
  key: string;
  /** Must be a worklet. `elapsedSeconds` counts from the last change of `key`. */
  getFrame: (elapsedSeconds: number) => CharacterFrame;
  initialFrame: CharacterFrame;
};

export function useCharacterFrame(
  { seconds, isRunning }: AnimationClock,
  { key, getFrame, initialFrame }: CharacterAnimation,
): DerivedValue<CharacterFrame> {
  const frame = useSharedValue(initialFrame);
  const transition = useSharedValue({ from: initialFrame, startSeconds: 0 });

  useAnimatedReaction(
    () => ({ key, nowSeconds: seconds.get() }),
    (current, previous) => {
      if (current.key !== previous?.key) {
        transition.set({ from: frame.get(), startSeconds: current.nowSeconds });
      }
      if (!isRunning) {
        frame.set(getFrame(STILL_FRAME_SECONDS));
        return;
      }
      const { from, startSeconds } = transition.get();
      const elapsedSeconds = current.nowSeconds - startSeconds;
      const progress = getProgress(elapsedSeconds, 0, TRANSITION_SECONDS);
      frame.set(blendFrames(from, getFrame(elapsedSeconds), progress));
    },
  );

  return frame;
}
