import { z } from 'zod';

import { currencySchema, dateSchema, idSchema, timestampSchema } from './primitives';

const countSchema = z.int().min(0).default(0);
const totalSchema = z.int().min(0);

/**
 * One step of a salary: |total| = rate ÷ divisor × qty × (multiplier − 1), rounded half up once,
 * where the last factor applies only when `multiplier` is set. `total` is negative for a deduction
 * and an advance recovery, so the totals of all lines add up to the net pay.
 */
const salaryLineSchema = z.object({
  label: z.string(),
  qty: z.number().min(0),
  /** Rounded for display; never an operand of `total`. */
  unitAmount: z.int(),
  total: z.int(),
  /** `other` is an imported line without operands, shown as `label` and `qty` × `unitAmount`. */
  kind: z
    .enum(['base', 'sundayPremium', 'bonus', 'deduction', 'advanceRecovery', 'other'])
    .default('other'),
  rate: z.int().min(0).default(0),
  divisor: z.int().min(1).default(1),
  multiplier: z.number().nullable().default(null),
  /** The days under this line's pay terms. For an adjustment, both are the adjustment's date. */
  startDate: dateSchema.nullable().default(null),
  endDate: dateSchema.nullable().default(null),
  /** The adjustment's reason. */
  reason: z.string().default(''),
});

/** Each employed day of a period is counted under exactly one key. */
const dayCountsSchema = z.object({
  present: countSchema,
  halfDay: countSchema,
  /** A half day worked on a paid weekly off, which stays one whole payable day. */
  halfDayOnWeeklyOff: countSchema,
  holiday: countSchema,
  weeklyOff: countSchema,
  paidLeave: countSchema,
  unpaidLeave: countSchema,
  /** An unmarked weekly off under daily pay. */
  unpaidWeeklyOff: countSchema,
  absent: countSchema,
  unmarked: countSchema,
});

/** A `halfDay` is 0.5 unpaid days; every other reason is 1. */
const unpaidDaySchema = z.object({
  date: dateSchema,
  reason: z.enum(['halfDay', 'unpaidLeave', 'unpaidWeeklyOff', 'absent', 'unmarked']),
});

/** What a calculated salary and a saved record share: everything that a payslip shows. */
export const salaryBreakdownSchema = z.object({
  periodStart: dateSchema,
  periodEnd: dateSchema,
  lines: z.array(salaryLineSchema),
  gross: totalSchema,
  bonuses: totalSchema,
  deductions: totalSchema,
  advanceRecovered: totalSchema,
  net: totalSchema,
  payableDayCount: z.number().min(0).default(0),
  unpaidDayCount: z.number().min(0).default(0),
  dayCounts: dayCountsSchema.prefault({}),
  unpaidDays: z.array(unpaidDaySchema).default([]),
  paidLeaveDates: z.array(dateSchema).default([]),
  /** What remains, after this salary, of the advances that it could recover from. */
  advanceBalance: totalSchema.default(0),
  /** The deductions that exceeded this salary and carry forward. */
  carriedDeductions: totalSchema.default(0),
  isFinalSettlement: z.boolean().default(false),
});

export const salaryRecordSchema = z.object({
  id: idSchema,
  helperId: idSchema,
  currency: currencySchema,
  ...salaryBreakdownSchema.shape,
  closedAt: timestampSchema,
});

/** The part of a saved record that its helper's ledger holds. */
export const salaryRecordSummarySchema = salaryRecordSchema.pick({
  id: true,
  helperId: true,
  periodStart: true,
  periodEnd: true,
  currency: true,
  net: true,
  paidLeaveDates: true,
});

export type SalaryLine = z.infer<typeof salaryLineSchema>;
export type DayCounts = z.infer<typeof dayCountsSchema>;
export type DayKind = keyof DayCounts;
export type UnpaidDay = z.infer<typeof unpaidDaySchema>;
export type SalaryBreakdown = z.infer<typeof salaryBreakdownSchema>;
export type SalaryRecord = z.infer<typeof salaryRecordSchema>;
export type SalaryRecordSummary = z.infer<typeof salaryRecordSummarySchema>;
