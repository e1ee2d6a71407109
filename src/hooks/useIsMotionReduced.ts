import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Follows changes to the setting. Reanimated's hook only reports its value at launch. */
export function useIsMotionReduced(): boolean {
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
