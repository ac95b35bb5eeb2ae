import { upsertById } from '../collections';
import { getPeriodRange } from '../dates/ranges';
import { createFailure, createSuccess, type Result, SUCCESS } from '../result';
import {
  type Adjustment,
  type AdjustmentInput,
  adjustmentInputSchema,
  type IsoDate,
  type Ledger,
  type MinorUnits,
  positiveAmountSchema,
  validateInput,
} from '../schema';
import {
  addAllocation,
  getRemainingBalance,
  replaceAllocations,
  sumAllocations,
} from './adjustments';
import { findRecordUsingAdjustment } from './ledger';

/** A cash repayment or a write-off of an advance or a deduction. */
export interface RepaymentInput {
  adjustmentId: string;
  kind: 'repayment' | 'writeOff';
  amount: MinorUnits;
  date: IsoDate;
}

function findAdjustment(ledger: Ledger, adjustmentId: string): Adjustment | undefined {
  return ledger.adjustments.find(({ id }) => id === adjustmentId);
}

function setAdjustment(ledger: Ledger, adjustment: Adjustment): Result<Ledger> {
  return createSuccess({ ...ledger, adjustments: upsertById(ledger.adjustments, adjustment) });
}

function checkAdjustmentUnused(ledger: Ledger, adjustment: Adjustment | undefined): Result {
  const record = adjustment && findRecordUsingAdjustment(ledger, adjustment);
  if (!record) return SUCCESS;
  const period = getPeriodRange(record);
  return createFailure({ code: 'adjustmentInSalaryRecord', helperId: ledger.helperId, period });
}

/** Clears the fields that the kind and the recovery mode do not use. */
function normalizeInput(input: AdjustmentInput): AdjustmentInput {
  const recovery = input.kind === 'advance' ? (input.recovery ?? 'full') : null;
  const instalment = recovery === 'instalment' ? input.instalment : null;
  return { ...input, reason: input.reason.trim(), recovery, instalment };
}

export function upsertAdjustment(ledger: Ledger, input: AdjustmentInput): Result<Ledger> {
  const fields = validateInput(adjustmentInputSchema, normalizeInput(input));
  if (!fields.ok) return fields;
  const oldAdjustment = findAdjustment(ledger, input.id);
  const usageCheck = checkAdjustmentUnused(ledger, oldAdjustment);
  if (!usageCheck.ok) return usageCheck;

  const allocations = oldAdjustment?.allocations ?? [];
  const changesRepaidKind = allocations.length > 0 && input.kind !== oldAdjustment?.kind;
  if (changesRepaidKind || input.amount < sumAllocations(allocations)) {
    return createFailure({ code: 'adjustmentHasRepayments' });
  }
  return setAdjustment(ledger, replaceAllocations(fields.value, allocations));
}

export function removeAdjustment(ledger: Ledger, adjustmentId: string): Result<Ledger> {
  const usageCheck = checkAdjustmentUnused(ledger, findAdjustment(ledger, adjustmentId));
  if (!usageCheck.ok) return usageCheck;
  const adjustments = ledger.adjustments.filter(({ id }) => id !== adjustmentId);
  return createSuccess({ ...ledger, adjustments });
}

/** `currency` is used only to state the balance in an error. */
export function addRepayment(
  ledger: Ledger,
  input: RepaymentInput,
  currency: string,
): Result<Ledger> {
  const { adjustmentId, kind, amount, date } = input;
  const adjustment = findAdjustment(ledger, adjustmentId);
  if (!adjustment || adjustment.kind === 'bonus')
    return createFailure({ code: 'adjustmentNotFound' });
  const balance = getRemainingBalance(adjustment);
  if (amount > balance) return createFailure({ code: 'amountAboveBalance', balance, currency });
  const validAmount = validateInput(positiveAmountSchema, amount);
  if (!validAmount.ok) return validAmount;
  return setAdjustment(
    ledger,
    addAllocation(adjustment, { kind, salaryRecordId: null, date, amount }),
  );
}

/** `allocationIndex` must point at a repayment or write-off in the adjustment's `allocations`. */
export function removeRepayment(
  ledger: Ledger,
  adjustmentId: string,
  allocationIndex: number,
): Result<Ledger> {
  const adjustment = findAdjustment(ledger, adjustmentId);
  const allocation = adjustment?.allocations[allocationIndex];
  if (!adjustment || !allocation || allocation.kind === 'salary') {
    return createFailure({ code: 'adjustmentNotFound' });
  }
  const allocations = adjustment.allocations.filter((_, index) => index !== allocationIndex);
  return setAdjustment(ledger, replaceAllocations(adjustment, allocations));
}
