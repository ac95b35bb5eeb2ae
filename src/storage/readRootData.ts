import type { z } from 'zod';

import { SCHEMA_VERSION, settingsSchema } from '../core/schema';
import type { OpenedGeneration } from './connection';
import { getRootKey, METADATA_KEY, type RootName } from './keys';
import type { KeyValueStore } from './keyValueStore';
import { StorageFailure } from './storageFailure';
import { listKeys, readTexts } from './storeAccess';
import {
  metadataSchema,
  parseValue,
  storedClosedRangesSchema,
  storedHelpersSchema,
  storedPendingActionsSchema,
  versionSchema,
} from './storedValues';

const ROOT_NAMES: RootName[] = ['settings', 'helpers', 'closedRanges', 'pendingActions'];

/** Returns null only for a store with no keys: data without metadata is invalid, not empty. */
export async function readCurrentGeneration(store: KeyValueStore): Promise<string | null> {
  const [text] = await readTexts(store, [METADATA_KEY]);
  if (text === null && (await listKeys(store)).length === 0) return null;

  const { schemaVersion } = parseValue(versionSchema, METADATA_KEY, text);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new StorageFailure({ code: 'storedDataNewer', schemaVersion });
  }
  return parseValue(metadataSchema, METADATA_KEY, text).generation;
}

export async function openGeneration(
  store: KeyValueStore,
  generation: string,
): Promise<OpenedGeneration> {
  const keys = ROOT_NAMES.map((name) => getRootKey(generation, name));
  const texts = await readTexts(store, keys);

  function parseRootValue<T>(name: RootName, schema: z.ZodType<T>): T {
    const text = texts[ROOT_NAMES.indexOf(name)];
    return parseValue(schema, getRootKey(generation, name), text);
  }

  const { helpers, deletedHelperIds } = parseRootValue('helpers', storedHelpersSchema);
  const closedRanges = parseRootValue('closedRanges', storedClosedRangesSchema);
  return {
    connection: { store, generation, deletedHelperIds },
    rootData: {
      settings: parseRootValue('settings', settingsSchema),
      helpers,
      closedRanges: new Map(closedRanges.map((item) => [item.helperId, item])),
      pendingActions: parseRootValue('pendingActions', storedPendingActionsSchema),
    },
  };
}
