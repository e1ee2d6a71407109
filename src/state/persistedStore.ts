import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '~/services';

export type PersistenceServices = Pick<
  Services,
  'clock' | 'crashReporter' | 'storage'
>;

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Throws, and leaves the state unchanged, if the write fails. */
  setState(changes: Partial<State>): void;
};

export type StoreDefinition<State> = {
  key: string;
  version: number;
  initialState: State;
  /** Replaces `initialState` when the stored value is unreadable. */
  recoveryState?: State;
  isValid(state: unknown): state is State;
};

const BACKUP_KEY_PREFIX = 'unreadable.';

function parseState<State>(
  json: string,
  definition: StoreDefinition<State>,
): State | null {
  try {
    const { version, state } = JSON.parse(json);
    return version === definition.version && definition.isValid(state)
      ? state
      : null;
  } catch {
    // The caller reports its own error, because a SyntaxError can quote a label.
    return null;
  }
}

/**
 * Creates a store that writes to storage before it publishes a change. The
 * `persist` middleware of zustand publishes first, so after a failed write the
 * app could confirm an alarm that the next launch does not know.
 */
export function createPersistedStore<State>(
  { clock, crashReporter, storage }: PersistenceServices,
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const {
    key,
    version,
    initialState,
    recoveryState = initialState,
  } = definition;

  const storedJson = storage.getString(key);
  const storedState =
    storedJson === undefined
      ? initialState
      : parseState(storedJson, definition);
  let unreadableJson = storedState === null ? storedJson : undefined;
  if (unreadableJson !== undefined) {
    crashReporter.reportError(
      new Error(`storage key "${key}" is not valid version ${version} state`),
    );
  }

  const store = createStore<State>(() => storedState ?? recoveryState);

  return {
    ...store,
    setState(changes) {
      if (unreadableJson !== undefined) {
        storage.set(
          `${BACKUP_KEY_PREFIX}${key}.${clock.getNow().instant}`,
          unreadableJson,
        );
        unreadableJson = undefined;
      }
      const state = { ...store.getState(), ...changes };
      storage.set(key, JSON.stringify({ version, state }));
      store.setState(state);
    },
  };
}

export function removeUnreadableBackups({
  storage,
}: PersistenceServices): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(BACKUP_KEY_PREFIX)) storage.remove(key);
  }
}
