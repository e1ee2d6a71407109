import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from '~/services/random';

export function createDeviceRandom(): Random {
  return {
    createUuid: randomUUID,
    getUint16Values: (count) =>
      Array.from(getRandomValues(new Uint16Array(count))),
  };
}
