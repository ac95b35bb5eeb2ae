import { exceedsByteCount } from '../../src/core/text';
import type { KeyValueStore } from '../../src/storage/keyValueStore';

// The limits of SQLite on Android 11.
const MAX_KEY_COUNT = 999;
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

export interface StoreCall {
  method: keyof KeyValueStore;
  keys: string[];
}

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  calls: StoreCall[];
  /** A call for which this returns true rejects and changes nothing. */
  shouldFail: (call: StoreCall) => boolean;
}

export function isWriteCall({ method }: StoreCall) {
  return method === 'setMany';
}

/** Makes only one of the following writes fail. `writeNumber` starts at 1. */
export function failNthWrite(store: MemoryKeyValueStore, writeNumber: number) {
  let writeCount = 0;
  store.shouldFail = (call) => isWriteCall(call) && ++writeCount === writeNumber;
}

/** Copies the values, but not the recorded calls or `shouldFail`. */
export function copyKeyValueStore({ values }: MemoryKeyValueStore) {
  return createMemoryKeyValueStore(Object.fromEntries(values));
}

export function createMemoryKeyValueStore(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));

  function recordCall(method: StoreCall['method'], keys: string[]) {
    store.calls.push({ method, keys });
    if (keys.length > MAX_KEY_COUNT) {
      throw new Error(`${method} accepts at most ${MAX_KEY_COUNT} keys, received ${keys.length}`);
    }
    if (store.shouldFail({ method, keys })) throw new Error(`injected failure in ${method}`);
  }

  const store: MemoryKeyValueStore = {
    values,
    calls: [],
    shouldFail: () => false,
    async getMany(keys) {
      recordCall('getMany', keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      recordCall('setMany', Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) {
        if (exceedsByteCount(value, MAX_VALUE_BYTE_COUNT)) {
          throw new Error(`the value of ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
        }
      }
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      recordCall('removeMany', keys);
      for (const key of keys) values.delete(key);
    },
    async getAllKeys() {
      recordCall('getAllKeys', []);
      return [...values.keys()];
    },
  };
  return store;
}
