import { z } from 'zod';

import type { DeviceLocale } from '../locale';
import { describeError } from '../messages/describeError';
import type { MinorUnits } from '../schema';
import { parseAmount } from './parseAmount';

export type AmountTextSchema = z.ZodType<MinorUnits, string>;

/** Parses a form's typed amount. Pipe it into the schema that bounds the amount. */
export function createAmountTextSchema(currency: string, locale: DeviceLocale): AmountTextSchema {
  return z.string().transform((text, context) => {
    const amount = parseAmount(text, { currency, decimalSeparator: locale.decimalSeparator });
    if (amount.ok) return amount.value;
    context.addIssue({ code: 'custom', message: describeError(amount.error, locale) });
    return z.NEVER;
  });
}
