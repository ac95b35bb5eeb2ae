import { doPeriodsOverlap } from '../dates/ranges';
import { memoizeByIdentity } from '../memoize';
import type { IsoDate, Ledger, SalaryRecordSummary } from '../schema';
import { getPaymentStatus, listUnassignedPayments } from './payments';

/** The open adjustments, the kept payments, and the records that can give or take credit. */
const getUnsettledItems = memoizeByIdentity((ledger: Ledger): Ledger => {
  const keptPayments = listUnassignedPayments(ledger);
  return {
    helperId: ledger.helperId,
    adjustments: ledger.adjustments.filter((adjustment) => adjustment.state === 'open'),
    payments: keptPayments,
    salaryRecords: ledger.salaryRecords.filter(
      (record) =>
        getPaymentStatus(ledger, record.id).paidAmount !== record.net ||
        keptPayments.some((payment) => doPeriodsOverlap(payment, record)),
    ),
  };
});

/** When false, a period that ends on `date` can take no adjustment and no credit. */
export function hasUnsettledItemsOn(ledger: Ledger, date: IsoDate): boolean {
  const { adjustments, payments, salaryRecords } = getUnsettledItems(ledger);
  return (
    payments.length > 0 ||
    salaryRecords.length > 0 ||
    adjustments.some((adjustment) => adjustment.date <= date)
  );
}

/** Lists the records that end on or after `date`, in time proportional to their number. */
export function listRecordsSince(ledger: Ledger, date: IsoDate): SalaryRecordSummary[] {
  const { salaryRecords } = ledger;
  return salaryRecords.slice(salaryRecords.findLastIndex((record) => record.periodEnd < date) + 1);
}

/**
 * Returns `ledger` without the settled history before `date`, which cannot affect a later salary
 * or amount due. This keeps the cost of a report independent of the length of the history.
 */
export function trimLedger(ledger: Ledger, date: IsoDate): Ledger {
  const unsettled = getUnsettledItems(ledger);
  const salaryRecords = [
    ...unsettled.salaryRecords.filter((record) => record.periodEnd < date),
    ...listRecordsSince(ledger, date),
  ];
  const payments = salaryRecords.flatMap((record) => getPaymentStatus(ledger, record.id).payments);
  return { ...unsettled, salaryRecords, payments: [...payments, ...unsettled.payments] };
}
