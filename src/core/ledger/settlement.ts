import { sumBy } from '../collections';
import type { Ledger, SalaryRecord } from '../schema';
import { calculateBalances, type CurrencyAmount, sumByCurrency } from './balances';

/** One positive total per currency in each direction. */
export interface Settlement {
  owedToHelper: CurrencyAmount[];
  owedByHelper: CurrencyAmount[];
}

type SalaryTotals = Pick<SalaryRecord, 'net' | 'bonuses' | 'deductions' | 'advanceRecovered'>;

function sumPositiveAmounts(amounts: readonly CurrencyAmount[]): CurrencyAmount[] {
  return sumByCurrency(amounts.filter(({ amount }) => amount > 0));
}

/** Returns what would be owed either way if `openSalaries` were closed now and left unpaid. */
export function calculateSettlement(
  ledger: Ledger,
  openSalaries: readonly SalaryTotals[],
  currency: string,
): Settlement {
  const { dueAmounts, advanceBalance, deductionBalance, bonusBalance } = calculateBalances(ledger);
  // An open salary's net already includes adjustments, so only their remainder is added.
  const remainingBonus = bonusBalance - sumBy(openSalaries, (salary) => salary.bonuses);
  const remainingDebt =
    advanceBalance +
    deductionBalance -
    sumBy(openSalaries, (salary) => salary.advanceRecovered + salary.deductions);

  const openPay = sumBy(openSalaries, (salary) => salary.net) + remainingBonus;
  const unpaidAmounts = sumByCurrency([...dueAmounts, { currency, amount: openPay }]);
  const overpaidAmounts = unpaidAmounts.map((unpaid) => ({ ...unpaid, amount: -unpaid.amount }));
  return {
    owedToHelper: sumPositiveAmounts(unpaidAmounts),
    owedByHelper: sumPositiveAmounts([...overpaidAmounts, { currency, amount: remainingDebt }]),
  };
}
