import type { MinorUnits } from '../schema';
import { scaleAmount } from './arithmetic';
import { getCurrencyExponent } from './currencies';

/**
 * Returns the minor units of `toCurrency` with the face value of the non-negative `amount`:
 * INR 500.00 becomes JPY 500. It rounds half up, but never a positive amount to zero.
 */
export function rescaleAmount(
  amount: MinorUnits,
  fromCurrency: string,
  toCurrency: string,
): MinorUnits {
  const fromExponent = getCurrencyExponent(fromCurrency);
  const toExponent = getCurrencyExponent(toCurrency);
  if (amount === 0 || fromExponent === toExponent) return amount;
  return Math.max(1, scaleAmount(amount, 10 ** toExponent, 10 ** fromExponent));
}
