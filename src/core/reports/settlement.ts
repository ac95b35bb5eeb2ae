import { sumBy } from '../collections';
import { type CurrencyAmount, sumByCurrency } from '../ledger/balances';
import type { PaySummary } from './paySummary';

/** One positive total per currency in each direction. */
interface Settlement {
  owedToHelper: CurrencyAmount[];
  owedByHelper: CurrencyAmount[];
}

function sumPositiveAmounts(amounts: readonly CurrencyAmount[]): CurrencyAmount[] {
  return sumByCurrency(amounts.filter(({ amount }) => amount > 0));
}

/** Returns the totals that would be owed if every open period were closed now and left unpaid. */
export function calculateSettlement(summary: PaySummary, currency: string): Settlement {
  const openItems = [...summary.earlierItems, summary.currentItem];
  const openPay = sumBy(openItems, (item) => item?.breakdown.net ?? 0) + summary.carriedBonuses;
  const carriedDebt = summary.carriedAdvances + summary.carriedDeductions;

  const unpaidAmounts = sumByCurrency([...summary.dueAmounts, { currency, amount: openPay }]);
  const overpaidAmounts = unpaidAmounts.map((unpaid) => ({ ...unpaid, amount: -unpaid.amount }));
  return {
    owedToHelper: sumPositiveAmounts(unpaidAmounts),
    owedByHelper: sumPositiveAmounts([...overpaidAmounts, { currency, amount: carriedDebt }]),
  };
}
