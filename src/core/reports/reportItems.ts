import { getPeriodRange } from '../dates/ranges';
import type { CurrencyAmount } from '../ledger/balances';
import { getPayPeriod, isDailyPeriod } from '../periods/payPeriods';
import type { Helper, IsoDate, WeekStart } from '../schema';
import type { OpenReportItem, ReportItem } from './calculateReport';

export interface UnmarkedDay {
  helper: Helper;
  date: IsoDate;
}

export function isOpenItem(item: ReportItem): item is OpenReportItem {
  return item.salaryRecordId === null;
}

/** Stays the same when the period is closed or reopened. */
export function getItemKey({ helper, breakdown }: ReportItem): string {
  return `${helper.id}/${breakdown.periodStart}`;
}

/** Lists the working days that go unpaid only because they have no status. */
export function listUnmarkedDays(items: readonly OpenReportItem[]): UnmarkedDay[] {
  return items.flatMap(({ helper, breakdown }) =>
    breakdown.unpaidDays
      .filter((day) => day.reason === 'unmarked')
      .map(({ date }) => ({ helper, date })),
  );
}

/** Lists the positive part of each item's net pay that payments and credit already cover. */
export function listPaidAmounts(items: readonly ReportItem[]): CurrencyAmount[] {
  return items
    .map(({ currency, breakdown, paymentStatus }) => ({
      currency,
      amount: breakdown.net - paymentStatus.dueAmount,
    }))
    .filter(({ amount }) => amount > 0);
}

/** True when the item's week or month has days left after `currentDate`. */
export function isRunningItem(
  { helper, breakdown }: OpenReportItem,
  { currentDate, weekStart }: { currentDate: IsoDate; weekStart: WeekStart },
): boolean {
  const { periodEnd, isFinalSettlement } = breakdown;
  if (isFinalSettlement || isDailyPeriod(helper, getPeriodRange(breakdown))) return false;
  return getPayPeriod(helper, periodEnd, weekStart).endDate > currentDate;
}
