import { sumBy } from '../src/core/collections';
import type { PayslipSource } from '../src/core/payslip/payslip';
import type { SalaryInput } from '../src/core/salary/calculateSalary';
import type { Helper, Payment } from '../src/core/schema';
import { createEntries, createHelper, INDIAN_LOCALE, JUNE } from './builders';
import { calculateTestSalary } from './calculateTestSalary';

export const DOCUMENT_OPTIONS = { employerName: '', locale: INDIAN_LOCALE };

interface SourceOptions extends Partial<Omit<SalaryInput, 'helper'>> {
  helper?: Partial<Helper>;
  currency?: string;
  isClosed?: boolean;
  payments?: Payment[];
}

/** Asha's open June, calculated from 30 present days at 500.00. */
export function createPayslipSource(options: SourceOptions = {}): PayslipSource {
  const {
    helper: helperOverrides,
    currency = 'INR',
    isClosed = false,
    payments = [],
    ...salaryInput
  } = options;
  const helper = createHelper(helperOverrides);
  const breakdown = calculateTestSalary(helper, {
    entries: createEntries('present', JUNE.startDate, JUNE.endDate, helper.id),
    ...salaryInput,
  });
  const paidAmount = sumBy(payments, (payment) => payment.amount);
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
