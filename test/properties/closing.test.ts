import { getPeriodContext } from '../../src/core/appData';
import { getPeriodRange } from '../../src/core/dates/ranges';
import { listRequiredDates } from '../../src/core/reports/calculatePeriodSalary';
import { calculateReport, type ReportItem } from '../../src/core/reports/calculateReport';
import { listCandidatePeriods } from '../../src/core/reports/reportPeriods';
import { type SalaryBreakdown, salaryBreakdownSchema } from '../../src/core/schema';
import { closePeriod, closePeriods } from '../../src/state/commands/closing';
import { loadData } from '../../src/state/loadData';
import type { Runtime } from '../../src/state/runtime';
import { unwrapResult } from '../builders';
import { createTestRuntime, readStoredDataset } from '../createTestRuntime';
import { reopenRecord } from '../ledgerSteps';
import { checkReachableStates, WHOLE_RANGE } from './commandSequences';

const currentDate = WHOLE_RANGE.endDate;

async function calculateUnclosedItems(runtime: Runtime) {
  const scope = { kind: 'unclosed' } as const;
  const rootData = runtime.dataStore.getState();
  const helperPeriods = listCandidatePeriods(
    rootData.helpers,
    scope,
    getPeriodContext(rootData, currentDate),
  );
  const data = await loadData(runtime, {
    dates: listRequiredDates(helperPeriods.flatMap(({ periods }) => periods)),
    ledgerHelperIds: rootData.helpers.map(({ id }) => id),
  });
  return calculateReport({ ...unwrapResult(data), currentDate }, helperPeriods, scope);
}

function createCloseRequest({ helper, breakdown }: ReportItem) {
  return { helperId: helper.id, period: getPeriodRange(breakdown) };
}

function extractBreakdowns(salaries: SalaryBreakdown[]) {
  return salaries.map((salary) => salaryBreakdownSchema.parse(salary));
}

test('close followed by reopen restores the earlier state', () =>
  checkReachableStates(async (runtime) => {
    // A kept payment takes the currency of the record that it counts toward, so it is compared by id.
    const readState = async () => {
      const dataset = await readStoredDataset(runtime.services);
      return { ...dataset, payments: dataset.payments.map(({ id }) => id) };
    };
    const expectedState = await readState();
    for (const item of await calculateUnclosedItems(runtime)) {
      const record = unwrapResult(
        await closePeriod(runtime, { ...createCloseRequest(item), payment: { amount: 0 } }),
      );
      await reopenRecord(runtime, record, { keepPayments: true });
    }
    expect(await readState()).toEqual(expectedState);
  }));

test('closing everyone together gives the same records as closing one by one', () =>
  checkReachableStates(async (runtime) => {
    const requests = (await calculateUnclosedItems(runtime)).map(createCloseRequest);
    const runtimeCopy = await createTestRuntime({
      currentDate,
      ...(await readStoredDataset(runtime.services)),
    });
    const expectedRecords = [];
    for (const request of requests)
      expectedRecords.push(unwrapResult(await closePeriod(runtimeCopy, request)));

    const { salaryRecords } = unwrapResult(await closePeriods(runtime, requests));
    expect(extractBreakdowns(salaryRecords)).toEqual(extractBreakdowns(expectedRecords));
  }));

test('closing everyone saves the breakdowns that the report showed', () =>
  checkReachableStates(async (runtime) => {
    const items = await calculateUnclosedItems(runtime);
    const { salaryRecords } = unwrapResult(
      await closePeriods(runtime, items.map(createCloseRequest)),
    );
    expect(extractBreakdowns(salaryRecords)).toEqual(
      extractBreakdowns(items.map((item) => item.breakdown)),
    );
  }));

test('closing everyone records the payments that the report showed as due', () =>
  checkReachableStates(async (runtime) => {
    const items = await calculateUnclosedItems(runtime);
    const earlierIds = (await readStoredDataset(runtime.services)).payments.map(({ id }) => id);
    await closePeriods(runtime, items.map(createCloseRequest));

    const { payments } = await readStoredDataset(runtime.services);
    expect(
      payments.filter(({ id }) => !earlierIds.includes(id)).map(({ amount }) => amount),
    ).toEqual(items.map((item) => item.paymentStatus.dueAmount).filter((amount) => amount > 0));
  }));
