import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { AnimationClock } from '~/features/room/animation/useAnimationClock';
import {
  getPlayback,
  type Timeline,
  type Playback,
} from '~/features/room/instruments/playback';

// Every melody has just struck a note here, so the still frame shows the instrument in use.
const STILL_POSITION_SECONDS = 0.88;

export function usePlayback(
  { seconds, isRunning }: AnimationClock,
  timeline: Timeline | null,
): DerivedValue<Playback | null> {
  return useDerivedValue(() => {
    if (!timeline) return null;
    const elapsedSeconds = seconds.get() - timeline.startSeconds;
    return getPlayback(
      timeline,
      isRunning ? elapsedSeconds : STILL_POSITION_SECONDS,
    );
  });
}
