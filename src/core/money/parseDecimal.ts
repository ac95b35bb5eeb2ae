import { createFailure, createSuccess, type Result } from '../result';
import { normalizeNumberText } from './normalizeNumberText';

const MAX_DECIMAL_COUNT = 2;
const UNIT_LABEL = /^[x×] ?| ?([x×%\u066a]|days?)$/gi;
const DECIMAL_PARTS = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/**
 * Parses a typed multiplier, day count or percentage: "1,5", "1.5x", "2 days", "20%". These values
 * are too small for digit groups, so a dot and a comma are both decimal separators.
 */
export function parseDecimal(text: string): Result<number> {
  const numberText = normalizeNumberText(text).replace(UNIT_LABEL, '');
  if (/^- ?\d/.test(numberText)) return createFailure({ code: 'amountNegative' });

  const match = DECIMAL_PARTS.exec(numberText);
  if (!match) return createFailure({ code: 'decimalNotNumeric' });
  const [, integerDigits = '', fractionDigits = ''] = match;
  if (fractionDigits.length > MAX_DECIMAL_COUNT) {
    return createFailure({ code: 'tooManyDecimals', maxDecimalCount: MAX_DECIMAL_COUNT });
  }
  return createSuccess(Number(`${integerDigits}.${fractionDigits}`));
}
