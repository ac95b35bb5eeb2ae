import { getLoadedValue } from '../../core/appData';
import { splitIntoChunks } from '../../core/collections';
import { addPayment, type PaymentDetails } from '../../core/ledger/addPayment';
import { getPaymentStatus } from '../../core/ledger/payments';
import { createSuccess, SUCCESS, type Result } from '../../core/result';
import type { Ledger } from '../../core/schema';
import { MAX_KEYS_PER_CALL } from '../../storage/repository';
import { commitChanges } from '../commitChanges';
import { readMissingData } from '../loadData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';

export type BatchPayment = Pick<PaymentDetails, 'date' | 'paymentMethod'>;

function addDuePayments(
  ledger: Ledger,
  payment: BatchPayment,
  createId: () => string,
): Result<Ledger> {
  let paidLedger = ledger;
  for (const record of ledger.salaryRecords) {
    const amount = getPaymentStatus(paidLedger, record.id).dueAmount;
    if (amount === 0) continue;
    const result = addPayment(paidLedger, record.id, { ...payment, id: createId(), amount });
    if (!result.ok) return result;
    paidLedger = result.value;
  }
  return createSuccess(paidLedger);
}

/** Pays what is still due on each saved record of `helperIds`, so a repeated call pays nothing. */
export function recordDuePayments(
  runtime: Runtime,
  helperIds: readonly string[],
  payment: BatchPayment,
): Promise<Result> {
  return runCommand(runtime, async () => {
    const data = await readMissingData(runtime, { ledgerHelperIds: helperIds });
    if (!data.ok) return data;

    const paidLedgers: Ledger[] = [];
    for (const helperId of new Set(helperIds)) {
      const ledger = getLoadedValue(data.value.ledgers, helperId);
      const paidLedger = addDuePayments(ledger, payment, runtime.services.createId);
      if (!paidLedger.ok) return paidLedger;
      paidLedgers.push(paidLedger.value);
    }

    for (const ledgers of splitIntoChunks(paidLedgers, MAX_KEYS_PER_CALL)) {
      const result = await commitChanges(runtime, { ledgers });
      if (!result.ok) return result;
    }
    return SUCCESS;
  });
}
