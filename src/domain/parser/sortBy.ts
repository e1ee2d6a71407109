import type { Span } from './tokens/token';

function compareKeys(firstKeys: number[], secondKeys: number[]): number {
  return firstKeys.reduce(
    (difference, key, index) => difference || key - (secondKeys[index] ?? 0),
    0,
  );
}

/** Sorts in ascending order of the first key that differs. */
export function sortBy<T>(items: T[], getKeys: (item: T) => number[]): T[] {
  // Most lists have one item, and a call to sort() is slow even then.
  if (items.length < 2) return items;
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item);
}

export function sortByStart<T extends Span>(spans: T[]): T[] {
  return sortBy(spans, ({ start }) => [start]);
}
