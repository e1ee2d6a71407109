import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { useIsMotionReduced } from '~/hooks/useIsMotionReduced';

export type AnimationClock = {
  /** Unix time in seconds, updated on every frame while `isRunning`. */
  seconds: DerivedValue<number>;
  /** False while paused, while the screen is unfocused, and under Reduce Motion. */
  isRunning: boolean;
};

// React Navigation's useIsFocused() throws outside a navigator, such as in the error boundary.
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export function useAnimationClock(isPaused = false): AnimationClock {
  const isFocused = useIsScreenFocused();
  const isMotionReduced = useIsMotionReduced();
  const isRunning = isFocused && !isPaused && !isMotionReduced;
  const seconds = useSharedValue(() => Date.now() / 1000);

  // Frame timestamps pause while the device sleeps, but the alarm sound does not.
  const updateSeconds = useCallback(() => {
    'worklet';
    seconds.set(Date.now() / 1000);
  }, [seconds]);
  const frameCallback = useFrameCallback(updateSeconds, false);
  useEffect(
    () => frameCallback.setActive(isRunning),
    [frameCallback, isRunning],
  );

  return useMemo(() => ({ seconds, isRunning }), [seconds, isRunning]);
}
