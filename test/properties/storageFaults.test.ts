import { parseBackup } from '../../src/core/backup/parseBackup';
import { listDates } from '../../src/core/dates/calendar';
import type { Result } from '../../src/core/result';
import { cleanUpStorage } from '../../src/state/cleanUpStorage';
import {
  deleteAdjustment,
  deleteRepayment,
  recordRepayment,
  saveAdjustment,
} from '../../src/state/commands/adjustments';
import {
  cycleAttendanceStatus,
  saveAttendanceDetails,
  setAttendanceStatus,
} from '../../src/state/commands/attendance';
import {
  markAllPresent,
  markDateRange,
  markDaysPresent,
  undoStatusChanges,
} from '../../src/state/commands/bulkAttendance';
import { closePeriod, closePeriods, reopenPeriod } from '../../src/state/commands/closing';
import { changeCurrency } from '../../src/state/commands/currency';
import { eraseAllData } from '../../src/state/commands/eraseAllData';
import { confirmExport } from '../../src/state/commands/exportBackup';
import {
  archiveHelper,
  deleteHelper,
  moveReturnDate,
  moveStartDate,
  restoreHelper,
  saveHelper,
} from '../../src/state/commands/helpers';
import { importBackup } from '../../src/state/commands/importBackup';
import { deletePayment, recordPayment } from '../../src/state/commands/payments';
import { dismissBackupReminder, updateSettings } from '../../src/state/commands/settings';
import { loadData } from '../../src/state/loadData';
import { runCommand } from '../../src/state/runCommand';
import { appendPendingAction, drainPendingActions } from '../../src/widgets/pendingActions';
import { createBackupText, encodeText } from '../backupFiles';
import {
  createAdjustment,
  createEntries,
  createHelper,
  HELPER_ID as helperId,
  JUNE,
  TIMESTAMP,
  unwrapResult,
} from '../builders';
import { ARCHIVED_HELPER_ID, createFullDataset, OTHER_HELPER_ID } from '../createFullDataset';
import { createTestRuntime, readStoredDataset, type TestRuntime } from '../createTestRuntime';
import { copyKeyValueStore } from '../fakes/createMemoryKeyValueStore';

const date = '2026-06-04';
const openPeriod = { startDate: '2026-06-03', endDate: '2026-06-30' };

/** More days than one write holds, so that an import takes several. */
function createBackup() {
  const text = createBackupText({
    helpers: [createHelper({ startDate: '2026-01-01' })],
    attendanceEntries: createEntries('present', '2026-01-01', '2026-03-15'),
  });
  return unwrapResult(parseBackup(encodeText(text)));
}

const COMMANDS: Record<string, (runtime: TestRuntime) => Promise<Result<unknown>>> = {
  setAttendanceStatus: (runtime) =>
    setAttendanceStatus(runtime, { helperId, date, status: 'holiday' }),
  cycleAttendanceStatus: (runtime) => cycleAttendanceStatus(runtime, { helperId, date }),
  saveAttendanceDetails: (runtime) =>
    saveAttendanceDetails(runtime, { helperId, date, status: 'halfDay', note: 'Left early' }),
  markAllPresent: (runtime) =>
    markAllPresent(runtime, { helperIds: [helperId, OTHER_HELPER_ID], date: '2026-06-20' }),
  markDaysPresent: (runtime) =>
    markDaysPresent(
      runtime,
      listDates(openPeriod).map((day) => ({ helperId, date: day })),
    ),
  markDateRange: (runtime) =>
    markDateRange(runtime, { helperId, range: openPeriod, status: 'leave' }),
  undoStatusChanges: (runtime) =>
    undoStatusChanges(runtime, [{ helperId, date, status: 'present', previousStatus: 'unmarked' }]),
  'saveHelper (new)': (runtime) =>
    saveHelper(runtime, { input: createHelper({ id: 'new', color: '#000002' }) }),
  'saveHelper (raise)': (runtime) => saveHelper(runtime, { input: createHelper({ rate: 600_00 }) }),
  moveStartDate: (runtime) =>
    moveStartDate(runtime, { helperId: OTHER_HELPER_ID, startDate: date }),
  archiveHelper: (runtime) => archiveHelper(runtime, { helperId, lastWorkingDay: date }),
  restoreHelper: (runtime) =>
    restoreHelper(runtime, { helperId: ARCHIVED_HELPER_ID, returnDate: '2026-06-20' }),
  moveReturnDate: (runtime) =>
    moveReturnDate(runtime, { helperId: ARCHIVED_HELPER_ID, returnDate: date }),
  deleteHelper: (runtime) => deleteHelper(runtime, helperId),
  saveAdjustment: (runtime) => saveAdjustment(runtime, createAdjustment({ kind: 'deduction' })),
  deleteAdjustment: (runtime) => deleteAdjustment(runtime, { helperId, adjustmentId: 'bonus-1' }),
  recordRepayment: (runtime) =>
    recordRepayment(runtime, {
      helperId,
      adjustmentId: 'advance-1',
      kind: 'writeOff',
      amount: 1_00,
      date,
    }),
  deleteRepayment: (runtime) =>
    deleteRepayment(runtime, { helperId, adjustmentId: 'advance-1', allocationIndex: 1 }),
  closePeriod: (runtime) => closePeriod(runtime, { helperId, period: openPeriod }),
  closePeriods: (runtime) =>
    closePeriods(runtime, [
      { helperId, period: openPeriod },
      { helperId: OTHER_HELPER_ID, period: JUNE },
    ]),
  reopenPeriod: (runtime) =>
    reopenPeriod(runtime, { helperId, salaryRecordId: 'record-1', keepPayments: false }),
  recordPayment: (runtime) =>
    recordPayment(runtime, {
      id: 'new',
      helperId,
      salaryRecordId: 'record-1',
      date,
      amount: 100_00,
      paymentMethod: 'cash',
    }),
  deletePayment: (runtime) => deletePayment(runtime, { helperId, paymentId: 'payment-1' }),
  updateSettings: (runtime) => updateSettings(runtime, { weekStart: 0 }),
  dismissBackupReminder,
  confirmExport: (runtime) => confirmExport(runtime, { exportedAt: TIMESTAMP }),
  'changeCurrency (same exponent)': (runtime) => changeCurrency(runtime, 'EUR'),
  'changeCurrency (rescaling)': (runtime) => changeCurrency(runtime, 'JPY'),
  importBackup: (runtime) => importBackup(runtime, createBackup()),
  eraseAllData,
  appendPendingAction: (runtime) => appendPendingAction(runtime, helperId),
  drainPendingActions: (runtime) => {
    runtime.services.widgetBridge.pendingActions = [
      { id: 'tap', helperId, date: '2026-06-20', status: 'present' },
    ];
    return runCommand(runtime, () => drainPendingActions(runtime));
  },
};

type FailureRule = (callNumber: number) => boolean;

async function loadVisibleState(runtime: TestRuntime) {
  const ledgerHelperIds = runtime.dataStore.getState().helpers.map(({ id }) => id);
  const dates = listDates(JUNE);
  const data = unwrapResult(await loadData(runtime, { dates, ledgerHelperIds }));
  return {
    ...data,
    attendanceDays: dates.map((day) => data.attendanceDays.get(day)),
    ledgers: ledgerHelperIds.map((id) => data.ledgers.get(id)),
    salaryRecords: (await readStoredDataset(runtime.services)).salaryRecords,
  };
}

/** Runs one command under `shouldFail`, and returns the state in that process and after a restart. */
async function runCommandWithFailures(
  commandName: string | null,
  shouldFail: FailureRule = () => false,
) {
  const runtime = await createTestRuntime(createFullDataset());
  const { keyValueStore } = runtime.services;
  let idCount = 0;
  let callCount = 0;
  runtime.services.createId = () => `new-${++idCount}`;
  keyValueStore.shouldFail = () => shouldFail(++callCount);
  if (commandName) await COMMANDS[commandName]!(runtime);
  // A clean-up continues after its command has returned.
  await new Promise(setImmediate);
  keyValueStore.shouldFail = () => false;

  const restartedRuntime = await createTestRuntime({
    keyValueStore: copyKeyValueStore(keyValueStore),
  });
  await cleanUpStorage(restartedRuntime);
  return {
    callCount,
    liveState: await loadVisibleState(runtime),
    restartedState: await loadVisibleState(restartedRuntime),
    dataset: await readStoredDataset(restartedRuntime.services),
  };
}

/** Runs the command once per storage call, with the rule that `createRule` returns for that call. */
async function listFailureOutcomes(
  commandName: string,
  createRule: (failingCall: number) => FailureRule,
) {
  const { callCount } = await runCommandWithFailures(commandName);
  const outcomes = [];
  for (let failingCall = 1; failingCall <= callCount; failingCall++) {
    outcomes.push(await runCommandWithFailures(commandName, createRule(failingCall)));
  }
  return outcomes;
}

function getStoredState({
  restartedState,
  dataset,
}: Awaited<ReturnType<typeof runCommandWithFailures>>) {
  return { restartedState, dataset };
}

function createSingleFailureRule(failingCall: number): FailureRule {
  return (callNumber) => callNumber === failingCall;
}

/** A killed process completes no call from `failingCall` on. */
function createProcessKillRule(failingCall: number): FailureRule {
  return (callNumber) => callNumber >= failingCall;
}

describe.each(Object.keys(COMMANDS))('%s', (commandName) => {
  test('changes the stored state when no call fails', async () => {
    const oldState = getStoredState(await runCommandWithFailures(null));
    expect(getStoredState(await runCommandWithFailures(commandName))).not.toEqual(oldState);
  });

  test.each([
    ['one failed call', createSingleFailureRule],
    ['a killed process', createProcessKillRule],
  ])('a restart after %s finds the whole old or the whole new state', async (_name, createRule) => {
    const wholeStates = [
      await runCommandWithFailures(null),
      await runCommandWithFailures(commandName),
    ].map(getStoredState);
    for (const outcome of await listFailureOutcomes(commandName, createRule)) {
      expect(wholeStates).toContainEqual(getStoredState(outcome));
    }
  });

  test('after one failed call, the app shows what is stored', async () => {
    const outcomes = await listFailureOutcomes(commandName, createSingleFailureRule);
    for (const { liveState, restartedState } of outcomes) {
      expect(liveState).toEqual(restartedState);
    }
  });
});
