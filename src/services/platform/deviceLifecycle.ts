import { AppState } from 'react-native';

import type { Lifecycle } from '~/services/lifecycle';

export function createDeviceLifecycle(): Lifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
