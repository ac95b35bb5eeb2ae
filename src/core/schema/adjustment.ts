import { z } from 'zod';

import { dateSchema, idSchema, noteSchema, positiveAmountSchema } from './primitives';

export const ADJUSTMENT_KINDS = ['advance', 'bonus', 'deduction'] as const;

export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

const allocationSchema = z
  .object({
    kind: z.enum(['salary', 'repayment', 'writeOff']),
    salaryRecordId: idSchema.nullable().default(null),
    date: dateSchema,
    // Zero results only from rescaling to a currency with a smaller exponent.
    amount: z.int().min(0),
  })
  .refine((allocation) => (allocation.kind === 'salary') === (allocation.salaryRecordId !== null), {
    path: ['salaryRecordId'],
    error: 'An amount names a saved record exactly when it was taken from a salary.',
  });

const adjustmentFieldsSchema = z.object({
  id: idSchema,
  helperId: idSchema,
  kind: z.enum(ADJUSTMENT_KINDS),
  amount: positiveAmountSchema,
  date: dateSchema,
  reason: noteSchema,
  recovery: z.enum(['full', 'instalment']).nullable(),
  instalment: positiveAmountSchema.nullable(),
});

export type AdjustmentInput = z.infer<typeof adjustmentFieldsSchema>;

function checkInstalment(adjustment: AdjustmentInput, context: z.RefinementCtx): void {
  if (adjustment.recovery === 'instalment' && adjustment.instalment === null) {
    context.addIssue({ code: 'custom', path: ['instalment'], message: 'Enter the instalment.' });
  }
}

/** The fields that Adjustment Form edits. */
export const adjustmentInputSchema = adjustmentFieldsSchema.superRefine(checkInstalment);

export const adjustmentSchema = adjustmentFieldsSchema
  .extend({
    /** The sum of `allocations` for an advance, otherwise 0. Derived by `replaceAllocations`. */
    recovered: z.int().min(0),
    state: z.enum(['open', 'settled']),
    allocations: z.array(allocationSchema).default([]),
  })
  .superRefine(checkInstalment);

export type Allocation = z.infer<typeof allocationSchema>;
export type Adjustment = z.infer<typeof adjustmentSchema>;
