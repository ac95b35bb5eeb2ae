import type { DeviceLocale } from '../locale';
import { createFailure, createSuccess, type Result } from '../result';
import type { MinorUnits } from '../schema';
import { getCurrencyExponent } from './currencies';
import { isAnyCurrencyLabel, isCurrencyLabel } from './currencyLabels';
import { normalizeNumberText } from './normalizeNumberText';

type DecimalSeparator = DeviceLocale['decimalSeparator'];

interface AmountFormat {
  currency: string;
  decimalSeparator: DecimalSeparator;
}

/** The marks that close a handwritten amount: "500/-", "500/=", "500,-", "500 only". */
const CLOSING_MARK = /( ?\/ ?[-=]?|[.,]-{1,2})?( only)?$/i;
/** Captures the prefix, the number and the suffix. A dot after a letter is part of the prefix. */
const AMOUNT_PARTS = /^(\D*?[a-z\u0400-\u0dff₨₹/]\.|\D*?) ?([.,]?\d(?:[\d.,' ]*\d)?[.,]?) ?(\D*)$/i;
/** After a number these mean thousand, lakh and million, although each is also a currency symbol. */
const MAGNITUDE_SUFFIX = /^[klm]$/i;
/** Captures the digits of "RM.50", where the dot may end the label or start the decimals. */
const LABEL_DOT_DIGITS = /^(?!rs\.|re\.)[a-z]+\.(\d+)$/i;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const LAKH_GROUPING = /^[1-9]\d?([.,' ])(\d{2}\1)+\d{3}$/;

/** Returns the digits and separators of `text`, without its currency label. */
function extractNumberText(text: string, currency: string): Result<string> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return createFailure({ code: 'amountEmpty' });

  const match = AMOUNT_PARTS.exec(normalizedText.replace(CLOSING_MARK, ''));
  if (!match) return createFailure({ code: 'amountNotNumeric' });
  const [, prefix = '', numberText = '', suffix = ''] = match;
  if (prefix.includes('-')) return createFailure({ code: 'amountNegative' });
  if (MAGNITUDE_SUFFIX.test(suffix)) return createFailure({ code: 'amountNotNumeric' });

  const dottedDigits = LABEL_DOT_DIGITS.exec(normalizedText)?.[1];
  if (dottedDigits && dottedDigits.length <= getCurrencyExponent(currency)) {
    return createFailure({ code: 'amountGroupingInvalid' });
  }

  for (const label of [prefix, suffix]) {
    if (label === '' || isCurrencyLabel(label, currency)) continue;
    return isAnyCurrencyLabel(label)
      ? createFailure({ code: 'amountInOtherCurrency', currency })
      : createFailure({ code: 'amountNotNumeric' });
  }
  return createSuccess(numberText);
}

/** Returns the index of the decimal separator, or `numberText.length` when there is none. */
function findDecimalIndex(numberText: string, decimalSeparator: DecimalSeparator): number {
  const lastIndex = numberText.search(/[.,]\d*$/);
  if (lastIndex === -1) return numberText.length;

  const separator = numberText.charAt(lastIndex);
  const isRepeated = numberText.indexOf(separator) < lastIndex;
  // Only the form "25,000" or "25.000" can be read both ways, so only it depends on the device.
  const isSingleGroup = /^0*[1-9]\d*[.,]\d{3}$/.test(numberText) && separator !== decimalSeparator;
  return isRepeated || isSingleGroup ? numberText.length : lastIndex;
}

function hasValidGrouping(integerText: string): boolean {
  return [/^\d*$/, THOUSANDS_GROUPING, LAKH_GROUPING].some((pattern) => pattern.test(integerText));
}

/** Converts typed major units to non-negative minor units. It never rounds. */
export function parseAmount(
  text: string,
  { currency, decimalSeparator }: AmountFormat,
): Result<MinorUnits> {
  const extracted = extractNumberText(text, currency);
  if (!extracted.ok) return extracted;

  const decimalIndex = findDecimalIndex(extracted.value, decimalSeparator);
  const integerText = extracted.value.slice(0, decimalIndex);
  if (!hasValidGrouping(integerText)) return createFailure({ code: 'amountGroupingInvalid' });

  // ".00" is exact in every currency. ".000" may be a digit group, so it is not dropped.
  const fractionDigits = extracted.value.slice(decimalIndex + 1).replace(/^00?$/, '');
  const exponent = getCurrencyExponent(currency);
  if (fractionDigits.length > exponent) {
    return createFailure({ code: 'tooManyDecimals', maxDecimalCount: exponent });
  }

  const amount = Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(exponent, '0'));
  return Number.isSafeInteger(amount)
    ? createSuccess(amount)
    : createFailure({ code: 'amountTooLarge' });
}
