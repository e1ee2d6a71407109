import type { Push, PushToken } from '~/services/push';
import { createEmitter } from '~dev/fakes/emitter';

export type FakePush = Push & {
  setToken(token: PushToken | null): void;
  emitCommand(): void;
};

export function createFakePush(): FakePush {
  const commandEmitter = createEmitter();
  let token: PushToken | null = null;
  return {
    register: async () => token,
    onCommand: commandEmitter.subscribe,
    emitCommand: commandEmitter.emit,
    setToken(newToken) {
      token = newToken;
    },
  };
}
