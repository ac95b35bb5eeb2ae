import { calculateSalary, type SalaryInput } from '../src/core/salary/calculateSalary';
import type { Helper } from '../src/core/schema';
import { createHelper, JUNE } from './builders';

/** Calculates June 2026, long after its end, for a helper with `helperOverrides`. */
export function calculateTestSalary(
  helperOverrides: Partial<Helper>,
  input: Partial<SalaryInput> = {},
) {
  return calculateSalary({
    helper: createHelper({ startDate: '2026-01-01', ...helperOverrides }),
    entries: [],
    adjustments: [],
    salaryRecords: [],
    periodStart: JUNE.startDate,
    periodEnd: JUNE.endDate,
    currentDate: '2026-12-31',
    ...input,
  });
}
