import type { Lifecycle } from '~/services/lifecycle';
import { createEmitter } from '~dev/fakes/emitter';

export type FakeLifecycle = Lifecycle & {
  setForeground(isForeground: boolean): void;
};

export function createFakeLifecycle(): FakeLifecycle {
  const changeEmitter = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onChange: changeEmitter.subscribe,
    setForeground(newIsForeground) {
      isForeground = newIsForeground;
      changeEmitter.emit(isForeground);
    },
  };
}
