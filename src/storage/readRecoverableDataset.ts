import { z } from 'zod';

import { groupBy } from '../core/collections';
import {
  helperSchema,
  ledgerSchema,
  type SalaryRecord,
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

/** An invalid helper parses as null, so that the valid helpers are still read. */
const recoverableHelpersSchema = storedHelpersSchema.extend({
  helpers: z.array(helperSchema.nullable().catch(null)),
});

interface ValidItems<T> {
  values: T[];
  invalidIds: string[];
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

/** Stored amounts depend on the currency's exponent, so the newest record's is the best estimate. */
function inferSettings(
  defaultSettings: Settings,
  salaryRecords: readonly SalaryRecord[],
): Settings {
  const [newestRecord] = [...salaryRecords].sort(
    (left, right) => Date.parse(right.closedAt) - Date.parse(left.closedAt),
  );
  return { ...defaultSettings, currency: newestRecord?.currency ?? defaultSettings.currency };
}

export async function readRecoverableDataset(
  store: KeyValueStore,
  defaultSettings: Settings,
): Promise<RecoverableDataset> {
  const keys = await listKeys(store);
  const metadata = await tryReadValue(store, METADATA_KEY, metadataSchema);
  const generation =
    metadata && keys.map(getKeyGeneration).includes(metadata.generation)
      ? metadata.generation
      : findCompleteGeneration(keys);

  async function readValidItems<T>(
    name: CollectionName,
    schema: z.ZodType<T>,
  ): Promise<ValidItems<T>> {
    const items: ValidItems<T> = { values: [], invalidIds: [] };
    for (const id of extractItemIds(keys, generation, name)) {
      const value = await tryReadValue(store, getItemKey(generation, name, id), schema);
      if (value === undefined) items.invalidIds.push(id);
      else items.values.push(value);
    }
    return items;
  }

  const settings = await tryReadValue(store, getRootKey(generation, 'settings'), settingsSchema);
  const helpersKey = getRootKey(generation, 'helpers');
  const storedHelpers = await tryReadValue(store, helpersKey, recoverableHelpersSchema);
  // An unreadable list counts as one unreadable helper.
  const { helpers, deletedHelperIds } = storedHelpers ?? { helpers: [null], deletedHelperIds: [] };
  const days = await readValidItems('attendance', storedAttendanceDaySchema);
  const ledgers = await readValidItems('ledger', ledgerSchema);
  const records = await readValidItems('salaryRecord', salaryRecordSchema);

  const deletedIds = new Set<string>(deletedHelperIds);
  const undeletedLedgers = ledgers.values.filter((ledger) => !deletedIds.has(ledger.helperId));
  const salaryRecords = records.values.filter((record) => !deletedIds.has(record.helperId));
  const salaryRecordIds = new Set(salaryRecords.map(({ id }) => id));
  return {
    dataset: {
      settings: settings ?? inferSettings(defaultSettings, salaryRecords),
      helpers: helpers.filter((helper) => helper !== null),
      ...flattenHistory(
        days.values.map((day) => excludeHelpers(day, deletedHelperIds)),
        undeletedLedgers,
      ),
      salaryRecords,
    },
    unreadableData: {
      includesSettings: settings === undefined,
      helperCount: helpers.filter((helper) => helper === null).length,
      attendanceDates: days.invalidIds,
      ledgerHelperIds: ledgers.invalidIds.filter((helperId) => !deletedIds.has(helperId)),
      salaryRecords: undeletedLedgers
        .flatMap((ledger) => ledger.salaryRecords)
        .filter(({ id }) => !salaryRecordIds.has(id)),
    },
  };
}
