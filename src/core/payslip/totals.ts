import { groupBy, sumBy } from '../collections';
import { sumByCurrency, type CurrencyAmount } from '../ledger/balances';
import type { DeviceLocale } from '../locale';
import { formatMoney } from '../money/formatMoney';
import type { MinorUnits } from '../schema';
import type { PayslipSource } from './payslip';

export interface CurrencyTotal {
  currency: string;
  net: MinorUnits;
  dueAmount: MinorUnits;
}

/** Returns one total per currency: a saved record keeps the currency that it was closed in. */
export function calculateTotals(sources: readonly PayslipSource[]): CurrencyTotal[] {
  const sourcesByCurrency = groupBy(sources, (source) => source.currency);
  return Array.from(sourcesByCurrency, ([currency, currencySources]) => ({
    currency,
    net: sumBy(currencySources, (source) => source.breakdown.net),
    dueAmount: sumBy(currencySources, (source) => source.paymentStatus.dueAmount),
  }));
}

/** Returns "₹9,000.00", or "₹9,000.00 + €40.00" when `amounts` has two currencies. */
export function formatSum(amounts: readonly CurrencyAmount[], locale: DeviceLocale): string {
  return sumByCurrency(amounts)
    .map(({ amount, currency }) => formatMoney(amount, currency, locale))
    .join(' + ');
}

export function formatNetTotal(sources: readonly PayslipSource[], locale: DeviceLocale): string {
  const amounts = sources.map(({ currency, breakdown }) => ({ currency, amount: breakdown.net }));
  return formatSum(amounts, locale);
}

export function formatPaymentTotal(
  sources: readonly PayslipSource[],
  field: 'paidAmount' | 'creditAmount' | 'dueAmount',
  locale: DeviceLocale,
): string {
  const amounts = sources.map(({ currency, paymentStatus }) => ({
    currency,
    amount: paymentStatus[field],
  }));
  return formatSum(amounts, locale);
}
