import { addPayment } from '../ledger/addPayment';
import { addSalaryRecord, findPeriodError, findRecoveryError } from '../ledger/closing';
import { getPaymentStatus } from '../ledger/payments';
import { createFailure, createSuccess, type Result } from '../result';
import type { RecoveryChoices } from '../salary/allocateAdjustments';
import {
  type DateRange,
  type Helper,
  type IsoDate,
  type Ledger,
  type MinorUnits,
  type PaymentMethod,
  type SalaryRecord,
  salaryRecordSchema,
  validateInput,
} from '../schema';
import { calculatePeriodSalary, type ReportData } from './calculatePeriodSalary';

/** The payment that a close records. The default is all that is due, in cash, today. */
export interface ClosePayment {
  /** Zero means "pay later". */
  amount?: MinorUnits;
  paymentMethod?: PaymentMethod;
  date?: IsoDate;
}

export interface CloseRequest extends RecoveryChoices {
  helperId: string;
  period: DateRange;
  payment?: ClosePayment;
}

interface CloseContext {
  data: ReportData;
  createId: () => string;
  closedAt: string;
}

/** One helper's ledger after closing, and the new records in date order. */
export interface ClosePlan {
  ledger: Ledger;
  salaryRecords: SalaryRecord[];
}

/** Closes all of one helper's `requests` in the given order, or none of them. */
export function planClose(
  context: CloseContext,
  helper: Helper,
  ledger: Ledger,
  requests: readonly CloseRequest[],
): Result<ClosePlan> {
  let plan: ClosePlan = { ledger, salaryRecords: [] };
  for (const request of requests) {
    const extendedPlan = addPeriodToPlan(context, helper, plan, request);
    if (!extendedPlan.ok) return extendedPlan;
    plan = extendedPlan.value;
  }
  return createSuccess(plan);
}

function addPeriodToPlan(
  context: CloseContext,
  helper: Helper,
  { ledger, salaryRecords }: ClosePlan,
  request: CloseRequest,
): Result<ClosePlan> {
  const { data, createId, closedAt } = context;
  const { currency, weekStart } = data.settings;
  const { currentDate } = data;
  const periodError = findPeriodError(helper, ledger, request.period, { currentDate, weekStart });
  if (periodError) return createFailure(periodError);

  const salary = calculatePeriodSalary(data, helper, ledger, request.period, request);
  for (const recovery of salary.recoveries) {
    const requestedAmount = request.recoveryOverrides?.get(recovery.adjustment.id) ?? 0;
    const recoveryError = findRecoveryError(recovery, requestedAmount, currency);
    if (recoveryError) return createFailure(recoveryError);
  }

  // Parsing drops the fields of a Salary that a record does not store.
  const recordFields = { ...salary, id: createId(), helperId: helper.id, currency, closedAt };
  const record = validateInput(salaryRecordSchema, recordFields);
  if (!record.ok) return record;
  const closedLedger = addSalaryRecord(helper, ledger, salary, record.value);
  const paidLedger = addClosePayment(context, closedLedger, record.value.id, request.payment);
  if (!paidLedger.ok) return paidLedger;
  return createSuccess({
    ledger: paidLedger.value,
    salaryRecords: [...salaryRecords, record.value],
  });
}

function addClosePayment(
  { data, createId }: CloseContext,
  ledger: Ledger,
  salaryRecordId: string,
  payment: ClosePayment = {},
): Result<Ledger> {
  const amount = payment.amount ?? getPaymentStatus(ledger, salaryRecordId).dueAmount;
  if (amount === 0) return createSuccess(ledger);
  const { paymentMethod = 'cash', date = data.currentDate } = payment;
  return addPayment(ledger, salaryRecordId, { id: createId(), amount, paymentMethod, date });
}
