import { groupBy, sumBy } from '../collections';
import { containsDate, getMaxDate, getPeriodRange } from '../dates/ranges';
import { memoizeByIdentity } from '../memoize';
import { rescaleAmount } from '../money/rescaleAmount';
import type { Helper, Ledger, MinorUnits, Payment, SalaryRecordSummary } from '../schema';
import { findRecordOnDate } from './ledger';

/** net = paidAmount + creditAmount + dueAmount − overpaidAmount, in the record's currency. */
export interface PaymentStatus {
  payments: Payment[];
  paidAmount: MinorUnits;
  /** Overpayment of other records that counts toward this one. */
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

/** Returns each saved record's status by id. An overpayment goes to the oldest record still due. */
function calculatePaymentStatuses(ledger: Ledger): Map<string, PaymentStatus> {
  const paymentsByRecord = groupPaymentsByRecord(ledger);
  const creditByCurrency = new Map<string, MinorUnits>();
  const paidRecords = ledger.salaryRecords.map((record) => {
    const payments = paymentsByRecord.get(record.id) ?? [];
    const paidAmount = sumBy(payments, (payment) => payment.amount);
    const overpaidAmount = Math.max(0, paidAmount - record.net);
    const credit = creditByCurrency.get(record.currency) ?? 0;
    creditByCurrency.set(record.currency, credit + overpaidAmount);
    return { record, payments, paidAmount, overpaidAmount };
  });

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

export function getPaymentStatus(ledger: Ledger, salaryRecordId: string): PaymentStatus {
  const status = getPaymentStatuses(ledger).get(salaryRecordId);
  if (!status) throw new Error(`ledger has no record with salaryRecordId ${salaryRecordId}`);
  return status;
}

// A ledger is immutable, and a list asks for the status of each of its records.
const getPaymentStatuses = memoizeByIdentity(calculatePaymentStatuses);

/** Returns the ledger's payments, with the kept ones that `newRecord` covers moved to its currency. */
export function assignKeptPayments(
  helper: Helper,
  ledger: Ledger,
  newRecord: SalaryRecordSummary,
): Payment[] {
  const keptPayments = new Set(listUnassignedPayments(ledger));
  return ledger.payments.map((payment) => {
    // The start date can have moved past the payment's first day while the period was open.
    const periodStart = getMaxDate(payment.periodStart, helper.startDate);
    if (!keptPayments.has(payment) || !containsDate(getPeriodRange(newRecord), periodStart)) {
      return payment;
    }
    return {
      ...payment,
      periodStart,
      periodEnd: getMaxDate(payment.periodEnd, periodStart),
      amount: rescaleAmount(payment.amount, payment.currency, newRecord.currency),
      currency: newRecord.currency,
    };
  });
}
