import type { StatusPresentation } from '../../constants/dayStatuses';
import { getRemainingBalance } from '../../core/ledger/adjustments';
import type { Adjustment, AdjustmentKind, PayType } from '../../core/schema';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';

export const ADJUSTMENT_PRESENTATIONS: Record<AdjustmentKind, Omit<StatusPresentation, 'icon'>> = {
  advance: { label: 'Advance', tone: 'secondary' },
  bonus: { label: 'Bonus', tone: 'success' },
  deduction: { label: 'Deduction', tone: 'danger' },
};

export const INSTALMENT_INTERVALS: Record<PayType, string> = {
  daily: 'each payday',
  weekly: 'each week',
  monthly: 'each month',
};

/** Returns "₹4,000.00 left", "Settled", or the state of a bonus. */
export function describeAdjustmentState(
  adjustment: Adjustment,
  formatMoney: MoneyFormatter,
): string {
  const isSettled = adjustment.state === 'settled';
  if (adjustment.kind === 'bonus') return isSettled ? 'Added to pay' : 'To be added to pay';
  return isSettled ? 'Settled' : `${formatMoney(getRemainingBalance(adjustment))} left`;
}

/** Returns "₹1,000.00 each month" or "all at once". */
export function describeRecovery(
  { instalment }: Adjustment,
  payType: PayType,
  formatMoney: MoneyFormatter,
): string {
  return instalment === null
    ? 'all at once'
    : `${formatMoney(instalment)} ${INSTALMENT_INTERVALS[payType]}`;
}
