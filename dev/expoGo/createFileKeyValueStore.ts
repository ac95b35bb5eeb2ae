import { File, Paths } from 'expo-file-system';

import type { KeyValueStore } from '../../src/storage/keyValueStore';

const FILE_NAME = 'wagenest-dev.json';

/** Stands in for AsyncStorage 3, which Expo Go lacks. Every write replaces one JSON file. */
export function createFileKeyValueStore(): KeyValueStore {
  const file = new File(Paths.document, FILE_NAME);
  let values = new Map<string, string>(file.exists ? JSON.parse(file.textSync()) : []);

  function replaceValues(entries: [string, string][]): void {
    const newValues = new Map(entries);
    const temporaryFile = new File(Paths.document, `${FILE_NAME}.tmp`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.writeSync(JSON.stringify([...newValues]));
    temporaryFile.moveSync(file, { overwrite: true });
    values = newValues;
  }

  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => replaceValues([...values, ...Object.entries(entries)]),
    removeMany: async (keys) => replaceValues([...values].filter(([key]) => !keys.includes(key))),
  };
}
