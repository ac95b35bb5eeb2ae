import {
  addRepayment,
  removeAdjustment,
  removeRepayment,
  type RepaymentInput,
  upsertAdjustment,
} from '../../core/ledger/editAdjustments';
import type { Result } from '../../core/result';
import type { AdjustmentInput } from '../../core/schema';
import type { Runtime } from '../runtime';
import { updateLedger } from './updateLedger';

interface AdjustmentReference {
  helperId: string;
  adjustmentId: string;
}

/** A form creates `input.id` once, so saving twice updates one adjustment. */
export function saveAdjustment(runtime: Runtime, input: AdjustmentInput): Promise<Result> {
  return updateLedger(runtime, input.helperId, (ledger) => upsertAdjustment(ledger, input));
}

export function deleteAdjustment(
  runtime: Runtime,
  { helperId, adjustmentId }: AdjustmentReference,
): Promise<Result> {
  return updateLedger(runtime, helperId, (ledger) => removeAdjustment(ledger, adjustmentId));
}

/** Records a cash repayment or a write-off. */
export function recordRepayment(
  runtime: Runtime,
  input: AdjustmentReference & RepaymentInput,
): Promise<Result> {
  return updateLedger(runtime, input.helperId, (ledger) =>
    addRepayment(ledger, input, runtime.dataStore.getState().settings.currency),
  );
}

export function deleteRepayment(
  runtime: Runtime,
  { helperId, adjustmentId, allocationIndex }: AdjustmentReference & { allocationIndex: number },
): Promise<Result> {
  return updateLedger(runtime, helperId, (ledger) =>
    removeRepayment(ledger, adjustmentId, allocationIndex),
  );
}
