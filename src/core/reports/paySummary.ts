import { sumBy, upsertById } from '../collections';
import { compareDates, containsDate, mergeAdjacentRanges, subtractRanges } from '../dates/ranges';
import { calculateBalances, type CurrencyAmount } from '../ledger/balances';
import type { DateRange, Helper, IsoDate, Ledger, MinorUnits, Settings } from '../schema';
import type { OpenReportItem } from './calculateReport';

/** What one helper and the employer owe each other. */
export interface PaySummary {
  /** The open period that runs to today or to the last working day. */
  currentItem: OpenReportItem | null;
  /** The open periods before `currentItem` that need closing, oldest first. */
  earlierItems: OpenReportItem[];
  /** The first of `earlierItems`, or `currentItem` when there is none. */
  itemToClose: OpenReportItem | null;
  /** Saved net pay less payments, per currency. Negative means paid ahead. */
  dueAmounts: CurrencyAmount[];
  advanceBalance: MinorUnits;
  /** Each carried amount is the balance that remains after closing every open period. */
  carriedAdvances: MinorUnits;
  carriedDeductions: MinorUnits;
  carriedBonuses: MinorUnits;
}

/** Under daily pay one open period spans every unclosed day, of which only a part may be due. */
export function splitAtDuePeriods(
  openPeriods: readonly DateRange[],
  duePeriods: readonly DateRange[],
): DateRange[] {
  const dueRanges = mergeAdjacentRanges(duePeriods);
  const remainingPeriods = openPeriods.flatMap((period) => subtractRanges(period, dueRanges));
  return [...duePeriods, ...remainingPeriods].sort((left, right) =>
    compareDates(left.startDate, right.startDate),
  );
}

/** A gap between two daily paydays needs no close unless something was earned or paid in it. */
function needsClose(
  { breakdown, paymentStatus }: OpenReportItem,
  duePeriods: readonly DateRange[],
): boolean {
  return (
    breakdown.gross + breakdown.bonuses + paymentStatus.paidAmount > 0 ||
    duePeriods.some((period) => containsDate(period, breakdown.periodStart))
  );
}

/** `openItems` are all of the helper's open periods, oldest first. */
export function summarizePay(
  ledger: Ledger,
  openItems: readonly OpenReportItem[],
  duePeriods: readonly DateRange[],
  currentDate: IsoDate,
): PaySummary {
  const currentItem =
    openItems.find(
      ({ breakdown }) => breakdown.periodEnd === currentDate || breakdown.isFinalSettlement,
    ) ?? null;
  const earlierItems = openItems.filter(
    (item) => item !== currentItem && needsClose(item, duePeriods),
  );
  const salaries = openItems.map((item) => item.breakdown);
  // An open item holds its kept payments in the currency in which they will count.
  const payments = openItems
    .flatMap((item) => item.paymentStatus.payments)
    .reduce(upsertById, ledger.payments);
  const { dueAmounts, advanceBalance, deductionBalance, bonusBalance } = calculateBalances({
    ...ledger,
    payments,
  });
  return {
    currentItem,
    earlierItems,
    itemToClose: earlierItems[0] ?? currentItem,
    dueAmounts,
    advanceBalance,
    carriedAdvances: advanceBalance - sumBy(salaries, (salary) => salary.advanceRecovered),
    carriedDeductions: deductionBalance - sumBy(salaries, (salary) => salary.deductions),
    carriedBonuses: bonusBalance - sumBy(salaries, (salary) => salary.bonuses),
  };
}

/** Only an overpayment in this currency counts toward later pay. Null when no close will follow. */
export function getNextCloseCurrency(
  helper: Helper,
  summary: PaySummary,
  settings: Settings,
): string | null {
  return helper.archived && summary.itemToClose === null ? null : settings.currency;
}
