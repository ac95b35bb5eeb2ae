import { getLoadedValue } from '../../core/appData';
import { groupBy } from '../../core/collections';
import { compareDates } from '../../core/dates/ranges';
import type { AppError } from '../../core/errors';
import { removeSalaryRecord } from '../../core/ledger/closing';
import { updateClosedRanges } from '../../core/periods/closedRanges';
import { listRequiredDates } from '../../core/reports/calculatePeriodSalary';
import { type ClosePlan, type CloseRequest, planClose } from '../../core/reports/planClose';
import { createFailure, createSuccess, type Result } from '../../core/result';
import type { SalaryRecord } from '../../core/schema';
import { MAX_KEYS_PER_CALL } from '../../storage/repository';
import { commitChanges } from '../commitChanges';
import { refreshCurrentDate } from '../currentDate';
import { findHelper, readLedger, readMissingData } from '../loadData';
import { runCommand } from '../runCommand';
import { getTimestamp, type Runtime } from '../runtime';

export interface CloseOutcome {
  salaryRecords: SalaryRecord[];
  /** The helpers of whom no period was closed. */
  failures: { helperId: string; error: AppError }[];
}

interface ReopenRequest {
  helperId: string;
  salaryRecordId: string;
  /** True when the record's payments were really made. They count toward the next close. */
  keepPayments: boolean;
}

export function closePeriod(
  runtime: Runtime,
  request: CloseRequest,
): Promise<Result<SalaryRecord>> {
  return runCommand(runtime, async () => {
    const outcome = await commitCloseRequests(runtime, [request]);
    if (!outcome.ok) return outcome;
    const [record] = outcome.value.salaryRecords;
    const [failure] = outcome.value.failures;
    return failure ? createFailure(failure.error) : createSuccess(record!);
  });
}

/** Closes each helper's periods in date order, all or none. One helper's failure stops no other. */
export function closePeriods(
  runtime: Runtime,
  requests: readonly CloseRequest[],
): Promise<Result<CloseOutcome>> {
  return runCommand(runtime, () => commitCloseRequests(runtime, requests));
}

export function reopenPeriod(runtime: Runtime, request: ReopenRequest): Promise<Result> {
  const { helperId, salaryRecordId, keepPayments } = request;
  return runCommand(runtime, async () => {
    const ledger = await readLedger(runtime, helperId);
    if (!ledger.ok) return ledger;
    if (!ledger.value.salaryRecords.some(({ id }) => id === salaryRecordId)) {
      return createFailure({ code: 'salaryRecordNotFound' });
    }
    const ledgers = [removeSalaryRecord(ledger.value, salaryRecordId, { keepPayments })];
    const closedRanges = updateClosedRanges(runtime.dataStore.getState().closedRanges, ledgers);
    return commitChanges(runtime, { ledgers, closedRanges, deletedSalaryRecordId: salaryRecordId });
  });
}

async function commitCloseRequests(
  runtime: Runtime,
  requests: readonly CloseRequest[],
): Promise<Result<CloseOutcome>> {
  const sortedRequests = [...requests].sort((left, right) =>
    compareDates(left.period.startDate, right.period.startDate),
  );
  const requestsByHelper = groupBy(sortedRequests, (request) => request.helperId);
  const helperIds = [...new Set(requests.map((request) => request.helperId))];
  const dates = listRequiredDates(requests.map((request) => request.period));
  const data = await readMissingData(runtime, { dates, ledgerHelperIds: helperIds });
  if (!data.ok) return data;

  const context = {
    data: { ...data.value, currentDate: refreshCurrentDate(runtime) },
    createId: runtime.services.createId,
    closedAt: getTimestamp(runtime),
  };
  const plans: ClosePlan[] = [];
  const planFailures: CloseOutcome['failures'] = [];
  for (const helperId of helperIds) {
    const helper = findHelper(runtime, helperId);
    const ledger = getLoadedValue(data.value.ledgers, helperId);
    const helperRequests = requestsByHelper.get(helperId) ?? [];
    const plan = helper.ok ? planClose(context, helper.value, ledger, helperRequests) : helper;
    if (plan.ok) plans.push(plan.value);
    else planFailures.push({ helperId, error: plan.error });
  }

  const { salaryRecords, failures } = await commitPlans(runtime, plans);
  return createSuccess({ salaryRecords, failures: [...planFailures, ...failures] });
}

/** Stores `plans` in batches. A failed write fails only the helpers of its batch. */
async function commitPlans(runtime: Runtime, plans: readonly ClosePlan[]): Promise<CloseOutcome> {
  const outcome: CloseOutcome = { salaryRecords: [], failures: [] };
  for (const batch of splitIntoBatches(plans)) {
    const ledgers = batch.map((plan) => plan.ledger);
    const salaryRecords = batch.flatMap((plan) => plan.salaryRecords);
    const closedRanges = updateClosedRanges(runtime.dataStore.getState().closedRanges, ledgers);
    const result = await commitChanges(runtime, { ledgers, salaryRecords, closedRanges });
    if (result.ok) {
      outcome.salaryRecords.push(...salaryRecords);
    } else {
      outcome.failures.push(...ledgers.map(({ helperId }) => ({ helperId, error: result.error })));
    }
  }
  return outcome;
}

/** Groups `plans` so that each batch and the `closedRanges` key fit one atomic write. */
function splitIntoBatches(plans: readonly ClosePlan[]): ClosePlan[][] {
  const batches: ClosePlan[][] = [];
  let freeKeyCount = 0;
  for (const plan of plans) {
    const keyCount = 1 + plan.salaryRecords.length;
    if (keyCount > freeKeyCount) {
      batches.push([]);
      freeKeyCount = MAX_KEYS_PER_CALL - 1;
    }
    batches.at(-1)?.push(plan);
    freeKeyCount -= keyCount;
  }
  return batches;
}
