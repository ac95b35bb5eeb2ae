import { createFailure, createSuccess, type Result } from '../result';
import { type Ledger, type Payment, paymentSchema, validateInput } from '../schema';
import { getPaymentStatus } from './payments';

export type PaymentDetails = Pick<Payment, 'id' | 'date' | 'amount' | 'paymentMethod'>;

/** Records a payment toward one saved record, up to the amount that is still due on it. */
export function addPayment(
  ledger: Ledger,
  salaryRecordId: string,
  details: PaymentDetails,
): Result<Ledger> {
  const record = ledger.salaryRecords.findLast(({ id }) => id === salaryRecordId);
  if (!record) return createFailure({ code: 'salaryRecordNotFound' });
  const { helperId, periodStart, periodEnd, currency } = record;
  const payment = validateInput(paymentSchema, {
    ...details,
    helperId,
    periodStart,
    periodEnd,
    currency,
  });
  if (!payment.ok) return payment;

  const { dueAmount } = getPaymentStatus(ledger, salaryRecordId);
  if (details.amount > dueAmount)
    return createFailure({ code: 'paymentAboveDue', dueAmount, currency });
  return createSuccess({ ...ledger, payments: [...ledger.payments, payment.value] });
}
