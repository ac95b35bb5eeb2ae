import { groupBy, sumBy } from '../collections';
import { doPeriodsOverlap, getMaxDate, getMinDate, getPeriodRange } from '../dates/ranges';
import { getCreationDate } from '../helpers/employment';
import { memoizeByIdentity } from '../memoize';
import { rescaleAmount } from '../money/rescaleAmount';
import type { Helper, Ledger, MinorUnits, Payment, SalaryRecordSummary } from '../schema';
import { sumByCurrency } from './balances';
import { findOverlappingRecord, findRecordOnDate } from './ledger';

/** net = paidAmount + creditAmount + dueAmount − overpaidAmount, in the record's currency. */
export interface PaymentStatus {
  payments: Payment[];
  paidAmount: MinorUnits;
  /** What was paid for other periods beyond their net pay, and counts toward this record. */
  creditAmount: MinorUnits;
  dueAmount: MinorUnits;
  overpaidAmount: MinorUnits;
}

/**
 * Groups the payments by the id of the record in their currency that covers their period's first
 * day. The key is null for a payment that was kept when its record was reopened.
 */
function groupPaymentsByRecord(ledger: Ledger): Map<string | null, Payment[]> {
  const recordsByStart = new Map(
    ledger.salaryRecords.map((record) => [record.periodStart, record]),
  );
  return groupBy(ledger.payments, ({ periodStart, currency }) => {
    const record = recordsByStart.get(periodStart) ?? findRecordOnDate(ledger, periodStart);
    return record?.currency === currency ? record.id : null;
  });
}

export function listUnassignedPayments(ledger: Ledger): Payment[] {
  return groupPaymentsByRecord(ledger).get(null) ?? [];
}

/** Returns each saved record's status by id. Credit goes to the oldest record that is still due. */
function calculatePaymentStatuses(ledger: Ledger): Map<string, PaymentStatus> {
  const paymentsByRecord = groupPaymentsByRecord(ledger);
  const paidRecords = ledger.salaryRecords.map((record) => {
    const payments = paymentsByRecord.get(record.id) ?? [];
    const paidAmount = sumBy(payments, (payment) => payment.amount);
    return { record, payments, paidAmount, overpaidAmount: Math.max(0, paidAmount - record.net) };
  });

  const credits = sumByCurrency([
    ...paidRecords.map(({ record, overpaidAmount }) => ({
      currency: record.currency,
      amount: overpaidAmount,
    })),
    // An unassigned payment that overlaps a record is credit too. Otherwise, closing a reopened
    // period from its second day on would pay it again.
    ...(paymentsByRecord.get(null) ?? []).filter((payment) =>
      findOverlappingRecord(ledger, getPeriodRange(payment)),
    ),
  ]);
  const creditByCurrency = new Map(credits.map(({ currency, amount }) => [currency, amount]));

  const statuses = new Map<string, PaymentStatus>();
  for (const { record, payments, paidAmount, overpaidAmount } of paidRecords) {
    const credit = creditByCurrency.get(record.currency) ?? 0;
    const unpaidAmount = Math.max(0, record.net - paidAmount);
    const creditAmount = Math.min(unpaidAmount, credit);
    const dueAmount = unpaidAmount - creditAmount;
    creditByCurrency.set(record.currency, credit - creditAmount);
    statuses.set(record.id, { payments, paidAmount, creditAmount, dueAmount, overpaidAmount });
  }
  return statuses;
}

// Memoised, because a list calls `getPaymentStatus` once per record of the same ledger.
const getPaymentStatuses = memoizeByIdentity(calculatePaymentStatuses);

export function getPaymentStatus(ledger: Ledger, salaryRecordId: string): PaymentStatus {
  const status = getPaymentStatuses(ledger).get(salaryRecordId);
  if (!status) throw new Error(`ledger has no record with salaryRecordId ${salaryRecordId}`);
  return status;
}

/** Returns the ledger's payments, with the kept ones that overlap `newRecord` in its currency. */
export function assignKeptPayments(
  helper: Helper,
  ledger: Ledger,
  newRecord: SalaryRecordSummary,
): Payment[] {
  const keptPayments = new Set(listUnassignedPayments(ledger));
  // A payment's first day stays without a record if it is before the start date, which can have
  // moved, or before the helper was added, where a close leaves out the unmarked days.
  const minPeriodStart = getMaxDate(
    helper.startDate,
    getMinDate(newRecord.periodStart, getCreationDate(helper)),
  );
  return ledger.payments.map((payment) => {
    if (!keptPayments.has(payment) || !doPeriodsOverlap(payment, newRecord)) return payment;
    return {
      ...payment,
      periodStart: getMaxDate(payment.periodStart, minPeriodStart),
      amount: rescaleAmount(payment.amount, payment.currency, newRecord.currency),
      currency: newRecord.currency,
    };
  });
}
