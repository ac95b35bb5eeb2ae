export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Equivalent to Map.groupBy, which Node 20 lacks. */
export function groupBy<T, K>(items: Iterable<T>, getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  const chunks: T[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** A stable partition: the items that satisfy `isMatch`, then the others. */
export function moveMatchesToFront<T>(items: readonly T[], isMatch: (item: T) => boolean): T[] {
  return [...items.filter(isMatch), ...items.filter((item) => !isMatch(item))];
}

/** Returns `items` with the item that has `newItem.id` replaced, or with `newItem` appended. */
export function upsertById<T extends { id: string }>(items: readonly T[], newItem: T): T[] {
  return items.some((item) => item.id === newItem.id)
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

/** Returns a copy of `map` with `items` set, or `map` itself when `items` is empty. */
export function mergeIntoMap<K, T>(
  map: ReadonlyMap<K, T>,
  items: readonly T[],
  getKey: (item: T) => K,
): ReadonlyMap<K, T> {
  if (items.length === 0) return map;
  const mergedMap = new Map(map);
  for (const item of items) mergedMap.set(getKey(item), item);
  return mergedMap;
}

export function omitKey<K, T>(map: ReadonlyMap<K, T>, key: K): ReadonlyMap<K, T> {
  const remainingMap = new Map(map);
  remainingMap.delete(key);
  return remainingMap;
}
