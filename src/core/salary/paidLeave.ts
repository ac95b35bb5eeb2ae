import { groupBy } from '../collections';
import { getMonth } from '../dates/calendar';
import { containsDate, getPeriodRange } from '../dates/ranges';
import { isEmployedOn } from '../helpers/employment';
import { extractPayTerms, getPayTermsOn } from '../helpers/payTerms';
import type { AttendanceEntry, Helper, IsoDate, SalaryRecordSummary } from '../schema';

/**
 * Returns the leave dates that their calendar month's allowance covers. Leave that a saved record
 * has paid counts first, then open leave in date order. Leave that was closed unpaid uses none.
 */
export function findPaidLeaveDates(
  helper: Helper,
  entries: readonly AttendanceEntry[],
  salaryRecords: readonly SalaryRecordSummary[],
): Set<IsoDate> {
  const closedPeriods = salaryRecords.map(getPeriodRange);
  const openLeaveDates = entries
    .filter((entry) => entry.status === 'leave' && isEmployedOn(helper, entry.date))
    .map((entry) => entry.date)
    .filter((date) => !closedPeriods.some((period) => containsDate(period, date)))
    .sort();

  const recordedDates = salaryRecords.flatMap((record) => record.paidLeaveDates);
  const paidDatesByMonth = groupBy(recordedDates, getMonth);
  for (const date of openLeaveDates) {
    const paidDates = paidDatesByMonth.get(getMonth(date)) ?? [];
    const { paidLeavePerMonth } = extractPayTerms(getPayTermsOn(helper, date));
    if (paidDates.length < paidLeavePerMonth) {
      paidDatesByMonth.set(getMonth(date), [...paidDates, date]);
    }
  }
  return new Set([...paidDatesByMonth.values()].flat());
}
