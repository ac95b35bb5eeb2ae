import { sumBy } from '../collections';
import { compareDates } from '../dates/ranges';
import type { RecoveryLimitCause } from '../errors';
import { getRemainingBalance, sumAllocations } from '../ledger/adjustments';
import type { Adjustment, AdjustmentKind, MinorUnits } from '../schema';

/** The part of one adjustment that a salary takes. */
export interface AppliedAdjustment {
  adjustment: Adjustment;
  amount: MinorUnits;
}

export interface AdvanceRecovery extends AppliedAdjustment {
  /** The most that this salary can recover of the advance, after the older advances. */
  maxAmount: MinorUnits;
  limitCause: RecoveryLimitCause;
}

/** The user's decisions about advances for one payday. */
export interface RecoveryChoices {
  /** Replaces the proposed recovery, by advance id. Zero skips the advance. */
  recoveryOverrides?: ReadonlyMap<string, MinorUnits>;
  /** Advances dated after the period that it recovers too. */
  includedAdvanceIds?: readonly string[];
}

interface RecoveryOptions extends Pick<RecoveryChoices, 'recoveryOverrides'> {
  availablePay: MinorUnits;
  /** The cap on all recoveries together; Infinity when the helper has none. */
  recoveryLimit: number;
  isFinalSettlement: boolean;
  /** The saved records of the same week or month, which share one instalment with this salary. */
  siblingRecordIds: readonly string[];
}

export function sumAppliedAmounts(items: readonly AppliedAdjustment[]): MinorUnits {
  return sumBy(items, (item) => item.amount);
}

export function sumRemainingBalances(items: readonly AppliedAdjustment[]): MinorUnits {
  return sumBy(items, ({ adjustment, amount }) => getRemainingBalance(adjustment) - amount);
}

/** Returns the adjustments of `kind`, oldest first. Equal dates keep their creation order. */
export function listAdjustmentsByKind(
  adjustments: readonly Adjustment[],
  kind: AdjustmentKind,
): Adjustment[] {
  return adjustments
    .filter((adjustment) => adjustment.kind === kind)
    .sort((left, right) => compareDates(left.date, right.date));
}

export function allocateBonuses(adjustments: readonly Adjustment[]): AppliedAdjustment[] {
  return listAdjustmentsByKind(adjustments, 'bonus').map((adjustment) => ({
    adjustment,
    amount: getRemainingBalance(adjustment),
  }));
}

export function allocateDeductions(
  adjustments: readonly Adjustment[],
  availablePay: MinorUnits,
): AppliedAdjustment[] {
  let remainingPay = availablePay;
  return listAdjustmentsByKind(adjustments, 'deduction').map((adjustment) => {
    const amount = Math.min(getRemainingBalance(adjustment), remainingPay);
    remainingPay -= amount;
    return { adjustment, amount };
  });
}

export function allocateAdvances(
  adjustments: readonly Adjustment[],
  options: RecoveryOptions,
): AdvanceRecovery[] {
  let recoveredAmount = 0;
  return listAdjustmentsByKind(adjustments, 'advance').map((adjustment) => {
    const balance = getRemainingBalance(adjustment);
    const remainingPay = options.availablePay - recoveredAmount;
    const maxAmount = Math.min(balance, remainingPay, options.recoveryLimit - recoveredAmount);
    const requestedAmount =
      options.recoveryOverrides?.get(adjustment.id) ?? proposeRecovery(adjustment, options);
    const amount = Math.min(requestedAmount, maxAmount);
    recoveredAmount += amount;
    const limitCause = getLimitCause(maxAmount, balance, remainingPay);
    return { adjustment, amount, maxAmount, limitCause };
  });
}

function proposeRecovery(
  advance: Adjustment,
  { isFinalSettlement, siblingRecordIds }: RecoveryOptions,
): MinorUnits {
  if (isFinalSettlement || advance.recovery !== 'instalment' || advance.instalment === null) {
    return getRemainingBalance(advance);
  }
  const siblingAllocations = advance.allocations.filter(
    ({ salaryRecordId }) => salaryRecordId !== null && siblingRecordIds.includes(salaryRecordId),
  );
  return Math.max(0, advance.instalment - sumAllocations(siblingAllocations));
}

function getLimitCause(
  maxAmount: MinorUnits,
  balance: MinorUnits,
  remainingPay: MinorUnits,
): RecoveryLimitCause {
  if (maxAmount === balance) return 'balance';
  return maxAmount === remainingPay ? 'netPay' : 'recoveryLimit';
}
