import { replaceAllocations } from '../ledger/adjustments';
import type { Adjustment, Allocation, Helper, MinorUnits, PayTerms } from '../schema';

export type ConvertAmount = (amount: MinorUnits) => MinorUnits;

function rescalePayTerms<T extends PayTerms>(terms: T, convertAmount: ConvertAmount): T {
  const { rate, sundayPremiumType, sundayPremiumValue } = terms;
  return {
    ...terms,
    rate: convertAmount(rate),
    sundayPremiumValue:
      sundayPremiumType === 'fixedExtra' ? convertAmount(sundayPremiumValue) : sundayPremiumValue,
  };
}

export function rescaleHelper(helper: Helper, convertAmount: ConvertAmount): Helper {
  return {
    ...rescalePayTerms(helper, convertAmount),
    previousPayTerms: helper.previousPayTerms.map((terms) => rescalePayTerms(terms, convertAmount)),
  };
}

/**
 * Rounds the running total, not each allocation: 0.50 + 0.50 of 1.00 would otherwise become
 * 1 + 1 of 1. An open adjustment keeps a balance of at least one minor unit.
 */
function rescaleAllocations(adjustment: Adjustment, convertAmount: ConvertAmount): Allocation[] {
  const minBalance = adjustment.state === 'open' ? 1 : 0;
  const maxTotal = convertAmount(adjustment.amount) - minBalance;
  const convertTotal: ConvertAmount = (total) => Math.min(convertAmount(total), maxTotal);

  let runningTotal = 0;
  return adjustment.allocations.map((allocation) => {
    const previousTotal = runningTotal;
    runningTotal += allocation.amount;
    return { ...allocation, amount: convertTotal(runningTotal) - convertTotal(previousTotal) };
  });
}

export function rescaleAdjustment(
  adjustment: Adjustment,
  convertAmount: ConvertAmount,
): Adjustment {
  const amount = convertAmount(adjustment.amount);
  const instalment = adjustment.instalment === null ? null : convertAmount(adjustment.instalment);
  return replaceAllocations(
    { ...adjustment, amount, instalment },
    rescaleAllocations(adjustment, convertAmount),
  );
}
