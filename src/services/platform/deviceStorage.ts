import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '~/services/storage';

export function createDeviceStorage(id = 'bellwren'): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error.
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}
