// Key-value calls that respect the native limits and throw StorageFailure.
import { splitIntoChunks } from '../core/collections';
import { exceedsByteCount } from '../core/text';
import type { KeyValueStore } from './keyValueStore';
import { MAX_KEYS_PER_CALL } from './repository';
import { StorageFailure } from './storageFailure';

/** Android can store a row above its 2 MB cursor window, but cannot read it back. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;

/** The number of values that a pass over all history holds in memory at once. */
export const HISTORY_CHUNK_SIZE = 50;

export type StoredEntry = [key: string, value: unknown];

function throwReadFailure(cause: unknown): never {
  throw new StorageFailure({ code: 'storageReadFailed' }, cause);
}

function throwWriteFailure(cause: unknown): never {
  throw new StorageFailure({ code: 'storageWriteFailed' }, cause);
}

function isOversized(text: string): boolean {
  return exceedsByteCount(text, MAX_VALUE_BYTE_COUNT);
}

export function listKeys(store: KeyValueStore): Promise<string[]> {
  return store.getAllKeys().catch(throwReadFailure);
}

/** Returns one text per key, in the order of `keys`; null where the key is missing. */
export async function readTexts(
  store: KeyValueStore,
  keys: readonly string[],
): Promise<(string | null)[]> {
  const texts: (string | null)[] = [];
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    const textsByKey = await store.getMany(chunk).catch(throwReadFailure);
    texts.push(...chunk.map((key) => textsByKey[key] ?? null));
  }
  return texts;
}

/** Stores `entries` as JSON in one transaction. */
export async function writeEntries(
  store: KeyValueStore,
  entries: readonly StoredEntry[],
): Promise<void> {
  const textsByKey = Object.fromEntries(
    entries.map(([key, value]) => [key, JSON.stringify(value)]),
  );
  if (entries.length > MAX_KEYS_PER_CALL || Object.values(textsByKey).some(isOversized)) {
    throw new StorageFailure({ code: 'storageLimitExceeded' });
  }
  await store.setMany(textsByKey).catch(throwWriteFailure);
}

export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await store.removeMany(chunk).catch(throwWriteFailure);
  }
}
