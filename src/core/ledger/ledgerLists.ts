import { moveMatchesToFront } from '../collections';
import { compareDates } from '../dates/ranges';
import type { Adjustment, Ledger, PaymentMethod, SalaryRecordSummary } from '../schema';
import { getPaymentStatus } from './payments';

/** Lists the open adjustments and then the settled ones, each newest first. */
export function listAdjustmentsOpenFirst(ledger: Ledger): Adjustment[] {
  const adjustments = [...ledger.adjustments]
    .sort((left, right) => compareDates(left.date, right.date))
    .reverse();
  return moveMatchesToFront(adjustments, ({ state }) => state === 'open');
}

/** Lists the saved records with an amount due and then the paid ones, each newest first. */
export function listRecordsDueFirst(ledger: Ledger): SalaryRecordSummary[] {
  const records = [...ledger.salaryRecords].reverse();
  return moveMatchesToFront(records, ({ id }) => getPaymentStatus(ledger, id).dueAmount > 0);
}

/** Returns the method of the latest payment, or cash before the first one. */
export function getDefaultPaymentMethod(ledger: Ledger): PaymentMethod {
  return ledger.payments.at(-1)?.paymentMethod ?? 'cash';
}
