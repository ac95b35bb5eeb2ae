import { z } from 'zod';

import {
  dateRangeSchema,
  dateSchema,
  idSchema,
  MAX_AMOUNT,
  noteSchema,
  positiveAmountSchema,
  shortTextSchema,
  timestampSchema,
} from './primitives';

export const PAY_TYPES = ['daily', 'weekly', 'monthly'] as const;
const SUNDAY_PREMIUM_TYPES = ['none', 'multiplier', 'fixedExtra'] as const;
export const PAYSLIP_LANGUAGES = ['en', 'hi', 'es', 'pt', 'id', 'fil'] as const;

export const UNLIMITED_RECOVERY_PERCENT = 100;

export type PayType = (typeof PAY_TYPES)[number];
export type SundayPremiumType = (typeof SUNDAY_PREMIUM_TYPES)[number];
export type PayslipLanguage = (typeof PAYSLIP_LANGUAGES)[number];

const payTermsSchema = z.object({
  payType: z.enum(PAY_TYPES),
  rate: positiveAmountSchema,
  sundayPremiumType: z.enum(SUNDAY_PREMIUM_TYPES),
  /** A factor for `multiplier`, minor units for `fixedExtra`, unused for `none`. */
  sundayPremiumValue: z.number(),
  paidLeavePerMonth: z.int('Enter a whole number from 0 to 10.').min(0).max(10),
  /** 0 is Sunday. */
  weeklyOff: z.int().min(0).max(6).nullable(),
});

export type PayTerms = z.infer<typeof payTermsSchema>;

function findMultiplierError(multiplier: number): string | null {
  if (multiplier < 1 || multiplier > 5) return 'Enter a number from 1 to 5.';
  return Number(multiplier.toFixed(2)) === multiplier ? null : 'Use at most 2 decimals.';
}

function findFixedExtraError(amount: number): string | null {
  if (!Number.isInteger(amount) || amount < 0) return 'Enter zero or more.';
  return amount <= MAX_AMOUNT ? null : 'This amount is too large.';
}

function checkSundayPremium({ value, issues }: z.core.ParsePayload<PayTerms>): void {
  const { sundayPremiumType, sundayPremiumValue: input } = value;
  if (sundayPremiumType === 'none') return;
  const findError = sundayPremiumType === 'multiplier' ? findMultiplierError : findFixedExtraError;
  const message = findError(input);
  if (message)
    issues.push({ code: 'custom', path: ['sundayPremiumValue'], message, input, continue: true });
}

function isOrderedByEndDate(items: readonly { endDate: string }[]): boolean {
  return items.every((item, index) => (items[index - 1]?.endDate ?? '') < item.endDate);
}

const helperInputShape = {
  id: idSchema,
  name: shortTextSchema.min(1, 'Enter a name.'),
  category: shortTextSchema,
  location: shortTextSchema.nullable(),
  phone: z
    .string()
    .regex(/^(?=.{5,20}$)\+?\d+$/, 'Use 5 to 20 digits, with an optional + in front.')
    .nullable(),
  notes: noteSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Choose a colour.'),
  ...payTermsSchema.shape,
  startDate: dateSchema,
  recoveryLimitPercent: z
    .int('Enter a whole number from 0 to 100.')
    .min(0)
    .max(100)
    .default(UNLIMITED_RECOVERY_PERCENT),
  payslipLanguage: z.enum(PAYSLIP_LANGUAGES).default('en'),
  pinnedToWidget: z.boolean().default(false),
};

/** The fields that Helper Form edits. */
export const helperInputSchema = z.object(helperInputShape).check(checkSundayPremium);

export const helperSchema = z
  .object({
    ...helperInputShape,
    archived: z.boolean(),
    /** The last working day. */
    endDate: dateSchema.nullable().default(null),
    /** The gaps between a last working day and a return, oldest first. */
    inactiveRanges: z
      .array(dateRangeSchema)
      .refine(isOrderedByEndDate, 'The breaks in employment are out of order.')
      .default([]),
    /** Oldest first. The top-level pay terms apply after the last `endDate`. */
    previousPayTerms: z
      .array(payTermsSchema.extend({ endDate: dateSchema }).check(checkSundayPremium))
      .refine(isOrderedByEndDate, 'The earlier pay terms are out of order.')
      .default([]),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .check(checkSundayPremium)
  .refine((helper) => helper.endDate === null || helper.startDate <= helper.endDate, {
    path: ['endDate'],
    error: 'The last working day cannot be before the start date.',
  });

export type HelperInput = z.infer<typeof helperInputSchema>;
export type Helper = z.infer<typeof helperSchema>;
