import type { Random } from '~/services/random';

/** Returns sequential values, so that runs are repeatable. */
export function createFakeRandom(): Random {
  let counter = 0;
  return {
    createUuid: () =>
      `00000000-0000-4000-8000-${String(++counter).padStart(12, '0')}`,
    getUint16Values: (count) =>
      Array.from({ length: count }, () => ++counter % 2 ** 16),
  };
}
