// Intl.NumberFormat is not used: its exponents, symbols and grouping differ between platforms.
import type { DeviceLocale } from '../locale';
import type { MinorUnits } from '../schema';
import { getCurrencyExponent, getCurrencySymbol } from './currencies';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;
/** Matches a symbol that ends in a Latin or Cyrillic letter, a dot or a slash: "Rp", "S/". */
const ABBREVIATION_ENDING = /[a-z\u00c0-\u017f\u0400-\u04ff./]$/i;

interface AmountDigits {
  integerDigits: string;
  fractionDigits: string;
}

function splitDigits(amount: MinorUnits, currency: string): AmountDigits {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const integerLength = digits.length - exponent;
  return {
    integerDigits: digits.slice(0, integerLength),
    fractionDigits: digits.slice(integerLength),
  };
}

function getSign(amount: MinorUnits): string {
  return amount < 0 ? MINUS_SIGN : '';
}

/** Returns "1,00,000.00": grouped, signed, without a currency symbol. */
export function formatAmount(amount: MinorUnits, currency: string, locale: DeviceLocale): string {
  const { integerDigits, fractionDigits } = splitDigits(amount, currency);
  const usesLakhGrouping = currency === 'INR' || locale.regionCode === 'IN';
  const groupBoundary = usesLakhGrouping ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;
  const integerText = integerDigits.replace(groupBoundary, locale.groupSeparator);
  const fractionText = fractionDigits === '' ? '' : locale.decimalSeparator + fractionDigits;
  return getSign(amount) + integerText + fractionText;
}

/** Returns "₹500.00", "−€2.50" or "Rp 500.00". */
export function formatMoney(amount: MinorUnits, currency: string, locale: DeviceLocale): string {
  const symbol = getCurrencySymbol(currency);
  const spacing = ABBREVIATION_ENDING.test(symbol) ? NO_BREAK_SPACE : '';
  return getSign(amount) + symbol + spacing + formatAmount(Math.abs(amount), currency, locale);
}

/** Returns "500" or "500.50": the text that prefills an amount field. `amount` is non-negative. */
export function formatAmountInput(
  amount: MinorUnits,
  currency: string,
  locale: DeviceLocale,
): string {
  const { integerDigits, fractionDigits } = splitDigits(amount, currency);
  return Number(fractionDigits) === 0
    ? integerDigits
    : integerDigits + locale.decimalSeparator + fractionDigits;
}

/** Formats a multiplier, a day count or a percentage: "1.5" or "1,5". */
export function formatDecimal(value: number, locale: DeviceLocale): string {
  return String(value).replace('.', locale.decimalSeparator);
}
