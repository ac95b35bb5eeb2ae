import { groupBy } from '../collections';
import { getMinDate } from '../dates/ranges';
import { getNextColor } from '../helpers/helperColors';
import { replaceAllocations } from '../ledger/adjustments';
import { helperSchema, type Adjustment, type Dataset, type Helper, type IsoDate } from '../schema';

/** The rate is the smallest valid one, so that it cannot be mistaken for the real rate. */
const PLACEHOLDER_FIELDS = {
  category: '',
  location: null,
  phone: null,
  notes: "This helper's name and pay couldn't be read. Enter them again before closing a period.",
  payType: 'daily',
  rate: 1,
  sundayPremiumType: 'none',
  sundayPremiumValue: 0,
  paidLeavePerMonth: 0,
  weeklyOff: null,
  archived: false,
} satisfies Partial<Helper>;

/** Returns each helper id that has records but no helper, with the date of its oldest record. */
function listMissingHelpers(dataset: Dataset): { id: string; startDate: IsoDate }[] {
  const { helpers, attendanceEntries, dayNotes, adjustments, salaryRecords, payments } = dataset;
  const helperIds = new Set(helpers.map(({ id }) => id));
  const orphanedRecords = [attendanceEntries, dayNotes, adjustments, salaryRecords, payments]
    .flat()
    .filter(({ helperId }) => !helperIds.has(helperId));

  return [...groupBy(orphanedRecords, ({ helperId }) => helperId)].map(([id, records]) => ({
    id,
    startDate: records
      .map((record) => ('periodStart' in record ? record.periodStart : record.date))
      .reduce(getMinDate),
  }));
}

function addPlaceholderHelpers(dataset: Dataset, timestamp: string): Helper[] {
  const helpers = [...dataset.helpers];
  for (const [index, { id, startDate }] of listMissingHelpers(dataset).entries()) {
    const placeholder = helperSchema.parse({
      ...PLACEHOLDER_FIELDS,
      id,
      name: `Recovered helper ${index + 1}`,
      color: getNextColor(helpers),
      startDate,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    helpers.push(placeholder);
  }
  return helpers;
}

/** Has the effect of reopening each period whose saved record is missing. */
function removeDanglingAllocations({ adjustments, salaryRecords }: Dataset): Adjustment[] {
  const recordIds = new Set(salaryRecords.map(({ id }) => id));
  return adjustments.map((adjustment) =>
    replaceAllocations(
      adjustment,
      adjustment.allocations.filter(
        ({ salaryRecordId }) => salaryRecordId === null || recordIds.has(salaryRecordId),
      ),
    ),
  );
}

/** Makes the readable part of a damaged store importable without dropping any of its records. */
export function repairReferences(dataset: Dataset, timestamp: string): Dataset {
  return {
    ...dataset,
    helpers: addPlaceholderHelpers(dataset, timestamp),
    adjustments: removeDanglingAllocations(dataset),
  };
}
