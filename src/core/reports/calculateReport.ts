import { getLoadedValue } from '../appData';
import { DAYS_PER_WEEK, extendToWholeMonths, shiftDate } from '../dates/calendar';
import { compareDates } from '../dates/ranges';
import type { CurrencyAmount } from '../ledger/balances';
import { addSalaryRecord } from '../ledger/closing';
import { getPaymentStatus, type PaymentStatus } from '../ledger/payments';
import { hasUnsettledItemsOn, listRecordsSince, trimLedger } from '../ledger/trimLedger';
import type { RecoveryChoices } from '../salary/allocateAdjustments';
import type { Salary } from '../salary/calculateSalary';
import type {
  DateRange,
  Helper,
  Ledger,
  Payment,
  SalaryRecord,
  SalaryRecordSummary,
} from '../schema';
import { calculatePeriodSalary, type ReportData } from './calculatePeriodSalary';
import type { HelperPeriods, ReportScope } from './reportPeriods';

interface ReportItemBase {
  helper: Helper;
  currency: string;
  paymentStatus: PaymentStatus;
}

export interface OpenReportItem extends ReportItemBase {
  salaryRecordId: null;
  breakdown: Salary;
}

export interface ClosedReportItem extends ReportItemBase {
  salaryRecordId: string;
  breakdown: SalaryRecord;
}

/** One helper's pay for one period. */
export type ReportItem = OpenReportItem | ClosedReportItem;

/**
 * Calculates `periods` as if they were closed and paid in order, so that an adjustment or a credit
 * counts once and closing them all gives exactly these amounts. `choices` apply to each period.
 * `precedingPeriods` are closed first, but return no item.
 */
export function calculateOpenItems(
  data: ReportData,
  helper: Helper,
  periods: readonly DateRange[],
  choices?: RecoveryChoices,
  precedingPeriods: readonly DateRange[] = [],
): OpenReportItem[] {
  if (periods.length === 0) return [];
  const { currency } = data.settings;
  let ledger = getLoadedValue(data.ledgers, helper.id);

  function closeProvisionally(period: DateRange): OpenReportItem {
    // Records of one month share a leave allowance, and records of one week share an instalment.
    const cutoffDate = shiftDate(extendToWholeMonths(period).startDate, -DAYS_PER_WEEK);
    ledger = trimLedger(ledger, cutoffDate);
    const breakdown = calculatePeriodSalary(data, helper, ledger, period, choices);
    const id = `provisional/${period.startDate}`;
    ledger = addSalaryRecord(helper, ledger, breakdown, { id, currency });
    const paymentStatus = getPaymentStatus(ledger, id);
    ledger = addProvisionalPayment(ledger, breakdown, {
      currency,
      amount: paymentStatus.dueAmount,
    });
    return { helper, currency, paymentStatus, salaryRecordId: null, breakdown };
  }

  for (const period of precedingPeriods) {
    if (hasUnsettledItemsOn(ledger, period.endDate)) closeProvisionally(period);
  }
  return periods.map(closeProvisionally);
}

function addProvisionalPayment(
  ledger: Ledger,
  { periodStart, periodEnd }: Salary,
  { currency, amount }: CurrencyAmount,
): Ledger {
  const payment: Payment = {
    id: `provisional/${periodStart}`,
    helperId: ledger.helperId,
    periodStart,
    periodEnd,
    date: periodEnd,
    amount,
    currency,
    paymentMethod: 'cash',
  };
  return { ...ledger, payments: [...ledger.payments, payment] };
}

export function createClosedItem(
  helper: Helper,
  ledger: Ledger,
  record: SalaryRecord,
): ClosedReportItem {
  const { id, currency } = record;
  const paymentStatus = getPaymentStatus(ledger, id);
  return { helper, currency, paymentStatus, salaryRecordId: id, breakdown: record };
}

/** Lists the saved records that a report with `scope` shows. */
export function listScopeRecords(ledger: Ledger, scope: ReportScope): SalaryRecordSummary[] {
  if (scope.kind !== 'range') return [];
  const { startDate, endDate } = scope.range;
  return listRecordsSince(ledger, startDate).filter((record) => record.periodEnd <= endDate);
}

/**
 * Returns the items in the order of `helperPeriods`, and each helper's in date order.
 * `precedingPeriods` have no items but take their adjustments first, so that the reports of two open
 * months do not both count one.
 */
export function calculateReport(
  data: ReportData,
  helperPeriods: readonly HelperPeriods[],
  scope: ReportScope,
  precedingPeriods: readonly HelperPeriods[] = [],
): ReportItem[] {
  const precedingPeriodsByHelperId = new Map(
    precedingPeriods.map(({ helper, periods }) => [helper.id, periods]),
  );
  return helperPeriods.flatMap(({ helper, periods }) => {
    const ledger = getLoadedValue(data.ledgers, helper.id);
    const closedItems = listScopeRecords(ledger, scope).map(({ id }) =>
      createClosedItem(helper, ledger, getLoadedValue(data.salaryRecords, id)),
    );
    const hiddenPeriods = precedingPeriodsByHelperId.get(helper.id) ?? [];
    const openItems = calculateOpenItems(data, helper, periods, undefined, hiddenPeriods);
    return [...closedItems, ...openItems].sort((left, right) =>
      compareDates(left.breakdown.periodStart, right.breakdown.periodStart),
    );
  });
}
