import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '~/services/storage';

export function createDeviceStorage(id = 'bellwren'): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error.
  const storage = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  // Before the first unlock the file reads as empty, and reconciliation would
  // cancel every system alarm as unknown. A write throws, which ends that launch.
  if (storage.getAllKeys().length === 0) storage.set('isAccessible', true);
  return storage;
}
