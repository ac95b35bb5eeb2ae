import {
  createDataset,
  createEntries,
  createHelper,
  createSalaryRecord,
  HELPER_ID,
  TIMESTAMP,
} from '../../test/builders';
import {
  createTestRuntime,
  readStoredDataset,
  type TestOptions,
  type TestRuntime,
} from '../../test/createTestRuntime';
import { isWriteCall } from '../../test/fakes/createMemoryKeyValueStore';
import { setAttendanceStatus } from '../state/commands/attendance';
import { eraseAllData } from '../state/commands/eraseAllData';
import { importBackup } from '../state/commands/importBackup';
import { appendPendingAction } from './pendingActions';
import { syncWidgets } from './widgetSync';

const HELPER_DAY = { helperId: HELPER_ID, date: '2026-06-30' };

function createAction(overrides = {}) {
  const createdAt = new Date('2026-06-30T08:00').toISOString();
  return { id: 'action-1', ...HELPER_DAY, status: 'present', createdAt, ...overrides };
}

async function createRuntimeWithActions(actions: unknown[], options: TestOptions = {}) {
  const runtime = await createTestRuntime({ helpers: [createHelper()], ...options });
  runtime.services.widgetBridge.pendingActions = actions;
  return runtime;
}

/** Starts a new process. The storage and the taps that the widget holds survive. */
async function restartRuntime({ services }: TestRuntime) {
  const runtime = await createTestRuntime({ keyValueStore: services.keyValueStore });
  runtime.services.widgetBridge.pendingActions = services.widgetBridge.pendingActions;
  return runtime;
}

async function readStoredEntries({ services }: TestRuntime) {
  return (await readStoredDataset(services)).attendanceEntries;
}

describe('applying taps', () => {
  test('a tap made yesterday and drained today marks yesterday', async () => {
    const runtime = await createRuntimeWithActions([createAction()], { currentDate: '2026-07-01' });

    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([
      { date: '2026-06-30', status: 'present' },
    ]);
  });

  test('a tap keeps the note of its day', async () => {
    const runtime = await createRuntimeWithActions([createAction()], {
      dayNotes: [{ ...HELPER_DAY, note: 'Comes at noon' }],
    });

    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([{ note: 'Comes at noon' }]);
  });

  test('a tap replaces an entry that a wrong clock dated in the future', async () => {
    const [entry] = createEntries('absent', HELPER_DAY.date);
    const runtime = await createRuntimeWithActions([createAction()], {
      attendanceEntries: [{ ...entry, updatedAt: '2030-01-01T00:00:00.000Z' }],
    });

    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([{ status: 'present' }]);
  });

  test.each([
    ['that is not an object', null],
    ['with an impossible date', createAction({ id: 'invalid', date: '2026-06-31' })],
    ['with another status', createAction({ id: 'invalid', date: '2026-06-29', status: 'absent' })],
  ])('an action %s is dropped without blocking the others', async (_, malformedAction) => {
    const runtime = await createRuntimeWithActions([malformedAction, createAction()]);

    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([HELPER_DAY]);
  });
});

describe('skipped taps', () => {
  test('a tap on a closed day changes nothing', async () => {
    const runtime = await createRuntimeWithActions([createAction()], {
      salaryRecords: [createSalaryRecord()],
    });

    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toEqual([]);
  });

  test('a tap for a missing helper does not block the others', async () => {
    const runtime = await createRuntimeWithActions([
      createAction({ id: 'action-0', helperId: 'deleted' }),
      createAction(),
    ]);

    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([HELPER_DAY]);
  });

  test('a toast counts the skipped taps and names the causes', async () => {
    const actions = [createAction(), createAction({ id: 'action-2', helperId: 'deleted' })];
    const runtime = await createRuntimeWithActions(actions, {
      salaryRecords: [createSalaryRecord()],
    });

    await syncWidgets(runtime);

    expect(runtime.toastStore.getState().toast?.message).toBe(
      '2 widget taps were skipped because the pay period is closed or the helper was deleted.',
    );
  });
});

describe('failures', () => {
  test('a stored tap is applied after the process was killed before draining it', async () => {
    const killedRuntime = await createRuntimeWithActions([]);
    await appendPendingAction(killedRuntime, HELPER_ID);

    const runtime = await restartRuntime(killedRuntime);
    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([HELPER_DAY]);
  });

  test('a tap is not applied again after the process was killed before removing it', async () => {
    const killedRuntime = await createRuntimeWithActions([createAction()]);
    killedRuntime.services.widgetBridge.publishSnapshot.mockRejectedValue(new Error('killed'));
    await syncWidgets(killedRuntime);

    const runtime = await restartRuntime(killedRuntime);
    await setAttendanceStatus(runtime, { ...HELPER_DAY, status: 'unmarked' });
    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toEqual([]);
  });

  test('a tap stays in the widget when it cannot be stored', async () => {
    const runtime = await createRuntimeWithActions([createAction()]);
    runtime.services.keyValueStore.shouldFail = isWriteCall;

    await syncWidgets(runtime);

    expect(runtime.services.widgetBridge.pendingActions).toHaveLength(1);
  });

  test('a tap stays in the widget when it cannot be read', async () => {
    const runtime = await createRuntimeWithActions([createAction()]);
    runtime.services.widgetBridge.readPendingActions.mockRejectedValue(new Error('read failed'));

    await syncWidgets(runtime);

    expect(runtime.services.widgetBridge.pendingActions).toHaveLength(1);
  });

  test('a tap whose first drain failed does not overwrite a later edit', async () => {
    const runtime = await createRuntimeWithActions([createAction()]);
    runtime.services.widgetBridge.readPendingActions.mockRejectedValueOnce(
      new Error('read failed'),
    );
    await syncWidgets(runtime);

    await setAttendanceStatus(runtime, { ...HELPER_DAY, status: 'absent' });
    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toMatchObject([{ status: 'absent' }]);
  });
});

describe('replacing all data', () => {
  test('an import discards the pending taps', async () => {
    const runtime = await createRuntimeWithActions([createAction()]);
    await appendPendingAction(runtime, HELPER_ID);

    await importBackup(runtime, {
      ...createDataset({ helpers: [createHelper()] }),
      schemaVersion: 1,
      exportedAt: TIMESTAMP,
    });
    await syncWidgets(runtime);

    expect(await readStoredEntries(runtime)).toEqual([]);
  });

  test('an erase discards the pending taps without reporting them as skipped', async () => {
    const runtime = await createRuntimeWithActions([createAction()]);

    await eraseAllData(runtime);
    await syncWidgets(runtime);

    expect(runtime.toastStore.getState().toast).toBeNull();
  });
});
