import type { PayslipSource } from '../src/core/payslip/payslip';
import { calculateSalary, type SalaryInput } from '../src/core/salary/calculateSalary';
import type { Helper, Payment } from '../src/core/schema';
import { createEntries, createHelper, INDIAN_LOCALE, JUNE } from './builders';

export const DOCUMENT_OPTIONS = { employerName: '', locale: INDIAN_LOCALE };

interface SourceOptions extends Partial<Omit<SalaryInput, 'helper'>> {
  helper?: Partial<Helper>;
  currency?: string;
  isClosed?: boolean;
  payments?: Payment[];
}

/** Asha's open June, calculated from 30 present days at 500.00. */
export function createPayslipSource(options: SourceOptions = {}): PayslipSource {
  const { currency = 'INR', isClosed = false, payments = [], ...salaryInput } = options;
  const helper = createHelper(options.helper);
  const breakdown = calculateSalary({
    entries: createEntries('present', JUNE.startDate, JUNE.endDate, helper.id),
    adjustments: [],
    salaryRecords: [],
    periodStart: JUNE.startDate,
    periodEnd: JUNE.endDate,
    currentDate: '2026-08-01',
    ...salaryInput,
    helper,
  });
  const paidAmount = payments.reduce((total, payment) => total + payment.amount, 0);
  return {
    helper,
    breakdown,
    currency,
    salaryRecordId: isClosed ? 'record-1' : null,
    paymentStatus: {
      payments,
      paidAmount,
      creditAmount: 0,
      dueAmount: Math.max(0, breakdown.net - paidAmount),
      overpaidAmount: Math.max(0, paidAmount - breakdown.net),
    },
  };
}
