import { addPayment, type PaymentDetails } from '../../core/ledger/addPayment';
import { createSuccess, type Result } from '../../core/result';
import type { Ledger } from '../../core/schema';
import type { Runtime } from '../runtime';
import { updateLedger } from './updateLedger';

interface PaymentInput extends PaymentDetails {
  helperId: string;
  salaryRecordId: string;
}

function omitPayment(ledger: Ledger, paymentId: string): Ledger {
  return { ...ledger, payments: ledger.payments.filter(({ id }) => id !== paymentId) };
}

/** A form creates `input.id` once, so saving twice records one payment. */
export function recordPayment(runtime: Runtime, input: PaymentInput): Promise<Result> {
  return updateLedger(runtime, input.helperId, (ledger) =>
    addPayment(omitPayment(ledger, input.id), input.salaryRecordId, input),
  );
}

export function deletePayment(
  runtime: Runtime,
  { helperId, paymentId }: { helperId: string; paymentId: string },
): Promise<Result> {
  return updateLedger(runtime, helperId, (ledger) => createSuccess(omitPayment(ledger, paymentId)));
}
