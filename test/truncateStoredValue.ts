import type { MemoryKeyValueStore } from './fakes/createMemoryKeyValueStore';

/** Makes the value whose key ends with `keySuffix` invalid JSON. */
export function truncateStoredValue({ values }: MemoryKeyValueStore, keySuffix: string) {
  const entry = [...values].find(([key]) => key.endsWith(keySuffix));
  if (!entry) throw new Error(`no stored key ends with ${keySuffix}`);
  const [key, text] = entry;
  values.set(key, text.slice(0, -1));
}
