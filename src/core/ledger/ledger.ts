import { groupBy } from '../collections';
import { compareDates, containsDate, getPeriodRange, intersectRanges } from '../dates/ranges';
import type {
  Adjustment,
  Dataset,
  DateRange,
  IsoDate,
  Ledger,
  SalaryRecordSummary,
} from '../schema';

export function createEmptyLedger(helperId: string): Ledger {
  return { helperId, adjustments: [], payments: [], salaryRecords: [] };
}

/** Returns the ledger form of `records`: only the summary fields, in `periodStart` order. */
function summarizeRecords(records: readonly SalaryRecordSummary[]): SalaryRecordSummary[] {
  return records
    .map(({ id, helperId, periodStart, periodEnd, currency, net, paidLeaveDates }) => ({
      id,
      helperId,
      periodStart,
      periodEnd,
      currency,
      net,
      paidLeaveDates,
    }))
    .sort((left, right) => compareDates(left.periodStart, right.periodStart));
}

/** Returns one ledger per helper of `dataset`. */
export function buildLedgers(dataset: Dataset): Ledger[] {
  const adjustments = groupBy(dataset.adjustments, (adjustment) => adjustment.helperId);
  const payments = groupBy(dataset.payments, (payment) => payment.helperId);
  const salaryRecords = groupBy(dataset.salaryRecords, (record) => record.helperId);
  return dataset.helpers.map(({ id }) => ({
    helperId: id,
    adjustments: adjustments.get(id) ?? [],
    payments: payments.get(id) ?? [],
    salaryRecords: summarizeRecords(salaryRecords.get(id) ?? []),
  }));
}

export function findRecordOnDate(ledger: Ledger, date: IsoDate): SalaryRecordSummary | undefined {
  return ledger.salaryRecords.findLast((record) => containsDate(getPeriodRange(record), date));
}

export function findOverlappingRecord(
  ledger: Ledger,
  range: DateRange,
): SalaryRecordSummary | undefined {
  return ledger.salaryRecords.find((record) => intersectRanges(getPeriodRange(record), range));
}

/** Returns the newest saved record that took a part of `adjustment`. */
export function findRecordUsingAdjustment(
  ledger: Ledger,
  adjustment: Adjustment,
): SalaryRecordSummary | undefined {
  const recordIds = new Set(adjustment.allocations.map((allocation) => allocation.salaryRecordId));
  return ledger.salaryRecords.findLast((record) => recordIds.has(record.id));
}
