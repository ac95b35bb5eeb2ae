import { compareDates, containsRange, getMaxDate, getPeriodRange } from '../dates/ranges';
import type { ClosingError } from '../errors';
import { clipToEmployment } from '../helpers/employment';
import { getPayPeriod, type PeriodContext } from '../periods/payPeriods';
import type { AdvanceRecovery } from '../salary/allocateAdjustments';
import type { Salary } from '../salary/calculateSalary';
import type { DateRange, Helper, Ledger, MinorUnits, SalaryRecordSummary } from '../schema';
import { addAllocation, replaceAllocations } from './adjustments';
import { findOverlappingRecord } from './ledger';
import { assignKeptPayments, getPaymentStatus } from './payments';

/** Returns why `period` cannot be closed, or null when it can. */
export function findPeriodError(
  helper: Helper,
  ledger: Ledger,
  period: DateRange,
  { currentDate, weekStart }: Pick<PeriodContext, 'currentDate' | 'weekStart'>,
): ClosingError | null {
  const clippedPeriod = clipToEmployment(helper, period, currentDate);
  if (!clippedPeriod) return { code: 'emptyPeriod' };
  const record = findOverlappingRecord(ledger, clippedPeriod);
  if (record) return { code: 'periodOverlapsRecord', period: getPeriodRange(record) };
  const payPeriod = getPayPeriod(helper, clippedPeriod.startDate, weekStart, clippedPeriod);
  if (!containsRange(payPeriod, clippedPeriod)) return { code: 'periodSpansPayPeriods', payPeriod };
  return null;
}

/** Returns why the salary cannot recover `requestedAmount` of an advance, or null when it can. */
export function findRecoveryError(
  { maxAmount, limitCause }: AdvanceRecovery,
  requestedAmount: MinorUnits,
  currency: string,
): ClosingError | null {
  return requestedAmount > maxAmount
    ? { code: 'recoveryRefused', cause: limitCause, maxAmount, currency }
    : null;
}

/** Returns `ledger` with `salary` saved as a record and its adjustments allocated. */
export function addSalaryRecord(
  helper: Helper,
  ledger: Ledger,
  salary: Salary,
  { id, currency }: Pick<SalaryRecordSummary, 'id' | 'currency'>,
): Ledger {
  const { periodStart, periodEnd, net, paidLeaveDates, appliedAdjustments } = salary;
  const record = { id, helperId: helper.id, periodStart, periodEnd, currency, net, paidLeaveDates };
  const amounts = new Map(
    appliedAdjustments.map(({ adjustment, amount }) => [adjustment.id, amount]),
  );
  return {
    helperId: helper.id,
    adjustments: ledger.adjustments.map((adjustment) => {
      const amount = amounts.get(adjustment.id);
      if (amount === undefined) return adjustment;
      const date = getMaxDate(periodEnd, adjustment.date);
      return addAllocation(adjustment, { kind: 'salary', salaryRecordId: id, date, amount });
    }),
    payments: assignKeptPayments(helper, ledger, record),
    salaryRecords: [...ledger.salaryRecords, record].sort((left, right) =>
      compareDates(left.periodStart, right.periodStart),
    ),
  };
}

/** Reverses `addSalaryRecord` for one record, and leaves every other record as it is. */
export function removeSalaryRecord(
  ledger: Ledger,
  salaryRecordId: string,
  { keepPayments }: { keepPayments: boolean },
): Ledger {
  const removedPayments = keepPayments ? [] : getPaymentStatus(ledger, salaryRecordId).payments;
  return {
    helperId: ledger.helperId,
    adjustments: ledger.adjustments.map((adjustment) =>
      replaceAllocations(
        adjustment,
        adjustment.allocations.filter((allocation) => allocation.salaryRecordId !== salaryRecordId),
      ),
    ),
    payments: ledger.payments.filter((payment) => !removedPayments.includes(payment)),
    salaryRecords: ledger.salaryRecords.filter((record) => record.id !== salaryRecordId),
  };
}
