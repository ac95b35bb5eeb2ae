import { sumBy } from '../collections';
import { memoizeByIdentity } from '../memoize';
import type { AdjustmentKind, Ledger, MinorUnits } from '../schema';
import { getRemainingBalance } from './adjustments';

export interface CurrencyAmount {
  currency: string;
  amount: MinorUnits;
}

/** Excludes the pay of open periods. The adjustment balances are in `settings.currency`. */
interface Balances {
  /** Saved net pay less payments, per currency. Negative means paid ahead; zero is left out. */
  dueAmounts: CurrencyAmount[];
  advanceBalance: MinorUnits;
  deductionBalance: MinorUnits;
  bonusBalance: MinorUnits;
}

/** Returns one total per currency, in order of first appearance. */
export function sumByCurrency(items: readonly CurrencyAmount[]): CurrencyAmount[] {
  const totals = new Map<string, MinorUnits>();
  for (const { currency, amount } of items)
    totals.set(currency, (totals.get(currency) ?? 0) + amount);
  return Array.from(totals, ([currency, amount]) => ({ currency, amount }));
}

function sumOpenAdjustments(ledger: Ledger, kind: AdjustmentKind): MinorUnits {
  const adjustments = ledger.adjustments.filter((adjustment) => adjustment.kind === kind);
  return sumBy(adjustments, getRemainingBalance);
}

export const calculateBalances = memoizeByIdentity((ledger: Ledger): Balances => ({
  dueAmounts: sumByCurrency([
    ...ledger.salaryRecords.map(({ currency, net }) => ({ currency, amount: net })),
    ...ledger.payments.map(({ currency, amount }) => ({ currency, amount: -amount })),
  ]).filter(({ amount }) => amount !== 0),
  advanceBalance: sumOpenAdjustments(ledger, 'advance'),
  deductionBalance: sumOpenAdjustments(ledger, 'deduction'),
  bonusBalance: sumOpenAdjustments(ledger, 'bonus'),
}));

export function hasOpenBalance(ledger: Ledger): boolean {
  const { dueAmounts, advanceBalance, deductionBalance, bonusBalance } = calculateBalances(ledger);
  return dueAmounts.length > 0 || advanceBalance + deductionBalance + bonusBalance > 0;
}
