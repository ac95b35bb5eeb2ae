import { createHelper, HELPER_ID } from '../../test/builders';
import { createSeededServices, type TestRuntime } from '../../test/createTestRuntime';
import { isWriteCall } from '../../test/fakes/createMemoryKeyValueStore';
import { cycleAttendanceStatus } from '../state/commands/attendance';
import { changeCurrency } from '../state/commands/currency';
import { eraseAllData } from '../state/commands/eraseAllData';
import { commitChanges } from '../state/commitChanges';
import { refreshCurrentDate } from '../state/currentDate';
import { getRuntime } from '../state/runtime';
import { loadApp } from '../state/startup';
import { startWidgetSync } from './widgetSync';

const HELPER_DAY = { helperId: HELPER_ID, date: '2026-06-30' };
const ACTION = { id: 'action-1', ...HELPER_DAY, status: 'present' };

let runtime: TestRuntime;
let widgetBridge: TestRuntime['services']['widgetBridge'];

function waitForSync() {
  return jest.advanceTimersByTimeAsync(1000);
}

async function startApp() {
  void loadApp(runtime);
  const stopWidgetSync = startWidgetSync(runtime);
  await waitForSync();
  widgetBridge.publishSnapshot.mockClear();
  return stopWidgetSync;
}

beforeEach(async () => {
  jest.useFakeTimers().clearAllTimers();
  runtime = getRuntime(await createSeededServices({ helpers: [createHelper()] })) as TestRuntime;
  widgetBridge = runtime.services.widgetBridge;
});

describe('draining', () => {
  test('a pending tap is applied at start, before the first command', async () => {
    widgetBridge.pendingActions = [ACTION];

    await Promise.all([startApp(), cycleAttendanceStatus(runtime, HELPER_DAY)]);

    expect(widgetBridge.lastSnapshot?.helpers).toMatchObject([{ status: 'absent' }]);
  });

  test('a pending tap is applied on return to the foreground, before the next command', async () => {
    await startApp();
    widgetBridge.pendingActions = [ACTION];

    runtime.services.appLifecycle.enterForeground();
    await cycleAttendanceStatus(runtime, HELPER_DAY);
    await waitForSync();

    expect(widgetBridge.lastSnapshot?.helpers).toMatchObject([{ status: 'absent' }]);
  });

  test('a pending tap is applied once a failed start has been retried', async () => {
    widgetBridge.pendingActions = [ACTION];
    runtime.services.keyValueStore.shouldFail = () => true;
    await startApp();

    runtime.services.keyValueStore.shouldFail = () => false;
    await loadApp(runtime);
    await waitForSync();

    expect(widgetBridge.lastSnapshot?.helpers).toMatchObject([{ status: 'present' }]);
  });

  test('a drain whose write fails is not retried in a loop', async () => {
    widgetBridge.pendingActions = [ACTION];
    runtime.services.keyValueStore.shouldFail = isWriteCall;

    await startApp();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('publishing', () => {
  test.each([
    [
      'an attendance change',
      () => cycleAttendanceStatus(runtime, HELPER_DAY),
      { helpers: [{ status: 'present' }] },
    ],
    [
      'a helper change',
      () => commitChanges(runtime, { helpers: [createHelper({ name: 'Usha' })] }),
      { helpers: [{ name: 'Usha' }] },
    ],
    ['a currency change', () => changeCurrency(runtime, 'EUR'), { currencySymbol: '€' }],
    ['an erase', () => eraseAllData(runtime), { helpers: [] }],
  ])('the snapshot is published after %s', async (_, applyChange, expectedSnapshot) => {
    await startApp();

    await applyChange();
    await waitForSync();

    expect(widgetBridge.lastSnapshot).toMatchObject(expectedSnapshot);
  });

  test('the snapshot moves to the new date at midnight', async () => {
    await startApp();

    runtime.services.clock.setDate('2026-07-01', '00:00');
    refreshCurrentDate(runtime);
    await waitForSync();

    expect(widgetBridge.lastSnapshot?.date).toBe('2026-07-01');
  });

  test('a change made just before leaving the app is published without a timer', async () => {
    await startApp();

    void cycleAttendanceStatus(runtime, HELPER_DAY);
    runtime.services.appLifecycle.enterBackground();
    await jest.advanceTimersByTimeAsync(0);

    expect(widgetBridge.lastSnapshot?.helpers).toMatchObject([{ status: 'present' }]);
  });

  test('rapid changes are published once', async () => {
    await startApp();

    await cycleAttendanceStatus(runtime, HELPER_DAY);
    await cycleAttendanceStatus(runtime, HELPER_DAY);
    await waitForSync();

    expect(widgetBridge.publishSnapshot).toHaveBeenCalledTimes(1);
  });

  test('a command does not wait for an unfinished publish', async () => {
    widgetBridge.publishSnapshot.mockReturnValue(new Promise(() => {}));
    await startApp();

    expect(await cycleAttendanceStatus(runtime, HELPER_DAY)).toMatchObject({ ok: true });
  });

  test('a failed publish is retried on the next change', async () => {
    widgetBridge.publishSnapshot.mockRejectedValueOnce(new Error('publish failed'));
    await startApp();

    await cycleAttendanceStatus(runtime, HELPER_DAY);
    await waitForSync();

    expect(widgetBridge.lastSnapshot?.helpers).toMatchObject([{ status: 'present' }]);
  });

  test('nothing is published while the stored data is unreadable', async () => {
    runtime.services.keyValueStore.shouldFail = () => true;

    await startApp();

    expect(widgetBridge.lastSnapshot).toBeNull();
  });

  test('nothing is published after the sync is stopped', async () => {
    const stopWidgetSync = await startApp();
    await cycleAttendanceStatus(runtime, HELPER_DAY);

    stopWidgetSync();
    await waitForSync();

    expect(widgetBridge.publishSnapshot).not.toHaveBeenCalled();
  });
});
