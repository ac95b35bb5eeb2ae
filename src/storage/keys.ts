export const METADATA_KEY = 'metadata';

export type RootName = 'settings' | 'helpers' | 'closedRanges' | 'pendingActions';
export type CollectionName = 'attendance' | 'ledger' | 'salaryRecord';

export function getRootKey(generation: string, name: RootName): string {
  return `${generation}/${name}`;
}

/** `id` is a date for `attendance`, a helper id for `ledger` and a record id for `salaryRecord`. */
export function getItemKey(generation: string, collection: CollectionName, id: string): string {
  return `${generation}/${collection}/${id}`;
}

export function getKeyGeneration(key: string): string {
  return key.slice(0, key.indexOf('/'));
}

/** Returns the sorted ids of the `keys` that belong to `collection`. */
export function extractItemIds(
  keys: readonly string[],
  generation: string,
  collection: CollectionName,
): string[] {
  const prefix = getItemKey(generation, collection, '');
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .sort();
}

export function filterUnreferencedKeys(keys: readonly string[], generation: string): string[] {
  return keys.filter((key) => key !== METADATA_KEY && getKeyGeneration(key) !== generation);
}
