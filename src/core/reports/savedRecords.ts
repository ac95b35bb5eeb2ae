import { getLoadedValue } from '../appData';
import { compareDates } from '../dates/ranges';
import type { CurrencyAmount } from '../ledger/balances';
import { getPaymentStatus, type PaymentStatus } from '../ledger/payments';
import { memoizeByIdentity } from '../memoize';
import type { Helper, Ledger, SalaryRecordSummary } from '../schema';

export interface SavedRecordItem {
  helper: Helper;
  record: SalaryRecordSummary;
  paymentStatus: PaymentStatus;
}

/** Lists the saved records of `helpers`, newest first, and in the order of `helpers` within a date. */
export function listSavedRecords(
  helpers: readonly Helper[],
  ledgers: ReadonlyMap<string, Ledger>,
): SavedRecordItem[] {
  return helpers
    .flatMap((helper) => {
      const ledger = getLoadedValue(ledgers, helper.id);
      return ledger.salaryRecords.map((record) => ({
        helper,
        record,
        paymentStatus: getPaymentStatus(ledger, record.id),
      }));
    })
    .sort((left, right) => compareDates(right.record.periodEnd, left.record.periodEnd));
}

/** Lists the positive amount due of each saved record. Memoised: it visits the whole history. */
export const listAmountsDue = memoizeByIdentity((ledger: Ledger): CurrencyAmount[] =>
  ledger.salaryRecords
    .map(({ id, currency }) => ({ currency, amount: getPaymentStatus(ledger, id).dueAmount }))
    .filter(({ amount }) => amount > 0),
);
