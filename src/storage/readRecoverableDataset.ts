import { z } from 'zod';

import { groupBy } from '../core/collections';
import {
  helperSchema,
  ledgerSchema,
  salaryRecordSchema,
  type Settings,
  settingsSchema,
} from '../core/schema';
import {
  type CollectionName,
  extractItemIds,
  getItemKey,
  getKeyGeneration,
  getRootKey,
  METADATA_KEY,
} from './keys';
import type { KeyValueStore } from './keyValueStore';
import { flattenHistory } from './readHistory';
import type { RecoverableDataset } from './repository';
import { captureFailure } from './storageFailure';
import { listKeys, readTexts } from './storeAccess';
import {
  excludeHelpers,
  metadataSchema,
  storedAttendanceDaySchema,
  storedHelpersSchema,
  tryParseValue,
} from './storedValues';

/** An invalid helper becomes null, so that it does not take the others with it. */
const recoverableHelpersSchema = storedHelpersSchema.extend({
  helpers: z.array(helperSchema.nullable().catch(null)),
});

interface ValidItems<T> {
  values: T[];
  invalidCount: number;
}

/** Reads one key per call: a row that SQLite cannot read fails every key of its query. */
async function tryReadValue<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const texts = await captureFailure(() => readTexts(store, [key]));
  return texts.ok ? tryParseValue(schema, texts.value[0]) : undefined;
}

/** Without metadata, returns the largest generation whose last transaction was committed. */
function findCompleteGeneration(keys: readonly string[]): string {
  const [largestGroup] = [...groupBy(keys, getKeyGeneration)]
    .filter(([generation, groupKeys]) => groupKeys.includes(getRootKey(generation, 'helpers')))
    .sort(([, leftKeys], [, rightKeys]) => rightKeys.length - leftKeys.length);
  return largestGroup?.[0] ?? '';
}

export async function readRecoverableDataset(
  store: KeyValueStore,
  defaultSettings: Settings,
): Promise<RecoverableDataset> {
  const keys = await listKeys(store);
  const metadata = await tryReadValue(store, METADATA_KEY, metadataSchema);
  const generation =
    keys.map(getKeyGeneration).find((candidate) => candidate === metadata?.generation) ??
    findCompleteGeneration(keys);

  async function readValidItems<T>(
    name: CollectionName,
    schema: z.ZodType<T>,
  ): Promise<ValidItems<T>> {
    const ids = extractItemIds(keys, generation, name);
    const values: T[] = [];
    for (const id of ids) {
      const value = await tryReadValue(store, getItemKey(generation, name, id), schema);
      if (value !== undefined) values.push(value);
    }
    return { values, invalidCount: ids.length - values.length };
  }

  const settings = await tryReadValue(store, getRootKey(generation, 'settings'), settingsSchema);
  const helpersKey = getRootKey(generation, 'helpers');
  const storedHelpers = await tryReadValue(store, helpersKey, recoverableHelpersSchema);
  const { helpers, deletedHelperIds } = storedHelpers ?? { helpers: [null], deletedHelperIds: [] };
  const days = await readValidItems('attendance', storedAttendanceDaySchema);
  const ledgers = await readValidItems('ledger', ledgerSchema);
  const records = await readValidItems('salaryRecord', salaryRecordSchema);

  const deletedIds = new Set<string>(deletedHelperIds);
  return {
    dataset: {
      settings: settings ?? defaultSettings,
      helpers: helpers.filter((helper) => helper !== null),
      ...flattenHistory(
        days.values.map((day) => excludeHelpers(day, deletedHelperIds)),
        ledgers.values.filter((ledger) => !deletedIds.has(ledger.helperId)),
      ),
      salaryRecords: records.values.filter((record) => !deletedIds.has(record.helperId)),
    },
    unreadableCounts: {
      settings: settings ? 0 : 1,
      helpers: helpers.filter((helper) => helper === null).length,
      attendanceDays: days.invalidCount,
      ledgers: ledgers.invalidCount,
      salaryRecords: records.invalidCount,
    },
  };
}
