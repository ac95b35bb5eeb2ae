import { z } from 'zod';

import type { AmountTextSchema } from '../../core/money/amountTextSchema';
import {
  type Adjustment,
  ADJUSTMENT_KINDS,
  type AdjustmentInput,
  type AdjustmentKind,
  dateSchema,
  type IsoDate,
  type MinorUnits,
  noteSchema,
  positiveAmountSchema,
} from '../../core/schema';

/** `amount` and `instalment` are the typed text. */
export interface AdjustmentFormValues {
  kind: AdjustmentKind;
  amount: string;
  date: IsoDate;
  reason: string;
  recovery: 'full' | 'instalment';
  instalment: string;
}

export type AdjustmentFormOutput = Omit<AdjustmentInput, 'id' | 'helperId'>;

/** A saved adjustment, or the initial kind and date of a new one. */
export type AdjustmentDraft = Pick<Adjustment, 'kind' | 'date'> & Partial<Adjustment>;

export function hasInstalment({
  kind,
  recovery,
}: Pick<AdjustmentFormValues, 'kind' | 'recovery'>): boolean {
  return kind === 'advance' && recovery === 'instalment';
}

export function createAdjustmentFormSchema(
  amountTextSchema: AmountTextSchema,
): z.ZodType<AdjustmentFormOutput, AdjustmentFormValues> {
  const amountSchema = amountTextSchema.pipe(positiveAmountSchema);
  return z
    .custom<AdjustmentFormValues>()
    .transform((values) => ({
      ...values,
      instalment: hasInstalment(values) ? values.instalment : null,
    }))
    .pipe(
      z.object({
        kind: z.enum(ADJUSTMENT_KINDS),
        amount: amountSchema,
        date: dateSchema,
        reason: noteSchema,
        recovery: z.enum(['full', 'instalment']),
        instalment: amountSchema.nullable(),
      }),
    );
}

export function buildFormValues(
  { kind, amount, date, reason = '', recovery, instalment }: AdjustmentDraft,
  formatAmountText: (amount: MinorUnits) => string,
): AdjustmentFormValues {
  return {
    kind,
    amount: amount ? formatAmountText(amount) : '',
    date,
    reason,
    recovery: recovery ?? 'full',
    instalment: instalment ? formatAmountText(instalment) : '',
  };
}
