import { groupBy } from '../collections';
import { compareDates, getPeriodRange } from '../dates/ranges';
import { getRemainingBalance, replaceAllocations } from '../ledger/adjustments';
import type { Adjustment, Dataset } from '../schema';
import type { BackupError, RecordReference } from './backupErrors';
import { createRecordReference } from './recordReference';

type CollectionName = Exclude<keyof Dataset, 'settings'>;

function findRecord<C extends CollectionName>(
  dataset: Dataset,
  collections: readonly C[],
  isMatch: (record: Dataset[C][number]) => boolean,
): RecordReference | null {
  for (const collection of collections) {
    const index = dataset[collection].findIndex(isMatch);
    if (index !== -1) return createRecordReference(dataset, collection, index);
  }
  return null;
}

/** Adds `key` to `keys`. Returns false when it was there already. */
function tryAddKey(keys: Set<string>, key: string): boolean {
  const previousSize = keys.size;
  return keys.add(key).size > previousSize;
}

function findDuplicateId(dataset: Dataset): BackupError | null {
  const collections = [
    'helpers',
    'attendanceEntries',
    'adjustments',
    'salaryRecords',
    'payments',
  ] as const;
  for (const collection of collections) {
    const ids = new Set<string>();
    const record = findRecord(dataset, [collection], ({ id }) => !tryAddKey(ids, id));
    if (record) return { code: 'backupDuplicateId', record };
  }
  return null;
}

/** Requires that every record's helper exists. */
function findDuplicateDay(dataset: Dataset): BackupError | null {
  const datesByHelperId = new Map(dataset.helpers.map(({ id }) => [id, new Set<string>()]));
  const record = findRecord(
    dataset,
    ['attendanceEntries', 'dayNotes'],
    ({ date, helperId }) => !tryAddKey(datesByHelperId.get(helperId)!, date),
  );
  return record && { code: 'backupDuplicateDay', record };
}

function findMissingHelper(dataset: Dataset): BackupError | null {
  const helperIds = new Set(dataset.helpers.map(({ id }) => id));
  const record = findRecord(
    dataset,
    ['attendanceEntries', 'dayNotes', 'adjustments', 'salaryRecords', 'payments'],
    ({ helperId }) => !helperIds.has(helperId),
  );
  return record && { code: 'backupHelperMissing', record };
}

/** Checks allocations only: a payment is kept without a record after its period is reopened. */
function findMissingSalaryRecord(dataset: Dataset): BackupError | null {
  const helperIdByRecordId = new Map(
    dataset.salaryRecords.map(({ id, helperId }) => [id, helperId]),
  );
  const record = findRecord(dataset, ['adjustments'], ({ helperId, allocations }) =>
    allocations.some(
      ({ salaryRecordId }) =>
        salaryRecordId !== null && helperIdByRecordId.get(salaryRecordId) !== helperId,
    ),
  );
  return record && { code: 'backupSalaryRecordMissing', record };
}

function findReversedPeriod(dataset: Dataset): BackupError | null {
  const record = findRecord(
    dataset,
    ['salaryRecords', 'payments'],
    ({ periodStart, periodEnd }) => periodEnd < periodStart,
  );
  return record && { code: 'backupPeriodReversed', record };
}

function findOverlappingRecords({ helpers, salaryRecords }: Dataset): BackupError | null {
  const recordsByHelperId = groupBy(salaryRecords, ({ helperId }) => helperId);
  for (const helper of helpers) {
    const periods = (recordsByHelperId.get(helper.id) ?? [])
      .map(getPeriodRange)
      .sort((left, right) => compareDates(left.startDate, right.startDate));
    for (const [index, period] of periods.entries()) {
      const nextPeriod = periods[index + 1];
      if (nextPeriod && nextPeriod.startDate <= period.endDate) {
        return {
          code: 'backupRecordsOverlap',
          helperName: helper.name,
          periods: [period, nextPeriod],
        };
      }
    }
  }
  return null;
}

function matchesAllocations(adjustment: Adjustment): boolean {
  const expected = replaceAllocations(adjustment, adjustment.allocations);
  return (
    getRemainingBalance(adjustment) >= 0 &&
    adjustment.recovered === expected.recovered &&
    adjustment.state === expected.state
  );
}

function findRecoveredMismatch(dataset: Dataset): BackupError | null {
  const record = findRecord(dataset, ['adjustments'], (item) => !matchesAllocations(item));
  return record && { code: 'backupRecoveredMismatch', record };
}

function findNetMismatch(dataset: Dataset): BackupError | null {
  const record = findRecord(
    dataset,
    ['salaryRecords'],
    ({ gross, bonuses, deductions, advanceRecovered, net }) =>
      net !== Math.max(0, gross + bonuses - deductions - advanceRecovered),
  );
  return record && { code: 'backupNetMismatch', record };
}

/** Returns the first violation of a rule that spans fields or records, or null. */
export function findIntegrityError(dataset: Dataset): BackupError | null {
  return (
    findDuplicateId(dataset) ??
    findMissingHelper(dataset) ??
    findDuplicateDay(dataset) ??
    findMissingSalaryRecord(dataset) ??
    findReversedPeriod(dataset) ??
    findOverlappingRecords(dataset) ??
    findRecoveredMismatch(dataset) ??
    findNetMismatch(dataset)
  );
}
