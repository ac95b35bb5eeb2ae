import {
  createEntries,
  createHelper,
  createSalaryRecord,
  HELPER_ID,
  unwrapResult,
} from '../../../test/builders';
import {
  createTestRuntime,
  readStoredDataset,
  type TestOptions,
} from '../../../test/createTestRuntime';
import { failNthWrite, isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { getDayStatus } from '../../core/attendance/attendanceDay';
import type { Runtime } from '../runtime';
import { cycleAttendanceStatus, saveAttendanceDetails, setAttendanceStatus } from './attendance';
import { markAllPresent, markDateRange, undoStatusChanges } from './bulkAttendance';

/** A Tuesday. */
const TODAY = '2026-06-30';
const HELPER_DAY = { helperId: HELPER_ID, date: TODAY };

function createRuntime(options: TestOptions = {}) {
  return createTestRuntime({ currentDate: TODAY, helpers: [createHelper()], ...options });
}

function getStatus(runtime: Runtime, date = TODAY) {
  return getDayStatus(runtime.dataStore.getState().attendanceDays.get(date), HELPER_ID);
}

/** Starts all `tapCount` commands before the first one finishes. */
function cycleStatus(runtime: Runtime, tapCount: number) {
  return Promise.all(
    Array.from({ length: tapCount }, () => cycleAttendanceStatus(runtime, HELPER_DAY)),
  );
}

describe('one day', () => {
  test.each([
    [1, 'present'],
    [2, 'absent'],
    [3, 'leave'],
    [4, 'unmarked'],
  ])('%d rapid taps give %s', async (tapCount, expectedStatus) => {
    const runtime = await createRuntime();
    await cycleStatus(runtime, tapCount);
    expect(getStatus(runtime)).toBe(expectedStatus);
  });

  test('a tap is one write of one attendance key', async () => {
    const runtime = await createRuntime();
    runtime.services.keyValueStore.calls.length = 0;
    await cycleStatus(runtime, 1);
    expect(runtime.services.keyValueStore.calls).toEqual([
      { method: 'setMany', keys: [expect.stringMatching(/\/attendance\/2026-06-30$/)] },
    ]);
  });

  test('a failed write amid three rapid taps loses only that tap', async () => {
    const runtime = await createRuntime();
    failNthWrite(runtime.services.keyValueStore, 2);
    await cycleStatus(runtime, 3);
    expect(getStatus(runtime)).toBe('absent');
  });

  test('a failed write shows the error toast', async () => {
    const runtime = await createRuntime();
    runtime.services.keyValueStore.shouldFail = isWriteCall;
    await cycleStatus(runtime, 1);
    expect(runtime.toastStore.getState().toast?.message).toContain("Couldn't save");
  });

  test('a note survives a whole cycle', async () => {
    const runtime = await createRuntime();
    await saveAttendanceDetails(runtime, { ...HELPER_DAY, status: 'present', note: 'Came late' });
    await cycleStatus(runtime, 4);
    expect(await readStoredDataset(runtime.services)).toMatchObject({
      attendanceEntries: [{ status: 'present', note: 'Came late' }],
      dayNotes: [],
    });
  });

  test('the note of an unmarked day is stored without an entry', async () => {
    const runtime = await createRuntime();
    await saveAttendanceDetails(runtime, { ...HELPER_DAY, status: 'unmarked', note: 'Phoned' });
    expect(await readStoredDataset(runtime.services)).toMatchObject({
      attendanceEntries: [],
      dayNotes: [{ note: 'Phoned' }],
    });
  });

  test.each([
    ['2026-07-01', 'futureDate'],
    ['2026-05-31', 'beforeStartDate'],
    ['2026-06-05', 'periodClosed'],
    ['2026-06-21', 'outsideEmployment'],
  ])('marking %s is refused with %s', async (date, code) => {
    const runtime = await createRuntime({
      helpers: [createHelper({ endDate: '2026-06-20' })],
      salaryRecords: [createSalaryRecord({ periodEnd: '2026-06-07' })],
    });
    const result = await setAttendanceStatus(runtime, {
      helperId: HELPER_ID,
      date,
      status: 'present',
    });
    expect(result).toMatchObject({ error: { code } });
  });
});

describe('markAllPresent', () => {
  const request = { helperIds: [HELPER_ID], date: TODAY };

  test('leaves a marked helper as they are', async () => {
    const runtime = await createRuntime({ attendanceEntries: createEntries('absent', TODAY) });
    await markAllPresent(runtime, request);
    expect(getStatus(runtime)).toBe('absent');
  });

  test('reports a weekly off as skipped', async () => {
    const runtime = await createRuntime({ helpers: [createHelper({ weeklyOff: 2 })] });
    expect(unwrapResult(await markAllPresent(runtime, request))).toEqual({
      changes: [],
      skippedDays: [{ ...HELPER_DAY, reason: 'weeklyOff' }],
    });
  });

  test('undo leaves a day that was changed afterwards', async () => {
    const runtime = await createRuntime();
    const { changes } = unwrapResult(await markAllPresent(runtime, request));
    await setAttendanceStatus(runtime, { ...HELPER_DAY, status: 'leave' });
    await undoStatusChanges(runtime, changes);
    expect(getStatus(runtime)).toBe('leave');
  });
});

describe('markDateRange', () => {
  const request = {
    helperId: HELPER_ID,
    range: { startDate: '2026-06-03', endDate: '2026-06-12' },
    status: 'leave',
  } as const;

  test('skips closed days and weekly offs', async () => {
    const runtime = await createRuntime({
      helpers: [createHelper({ weeklyOff: 0 })],
      salaryRecords: [createSalaryRecord({ periodEnd: '2026-06-03' })],
    });
    expect(unwrapResult(await markDateRange(runtime, request)).skippedDays).toMatchObject([
      { date: '2026-06-03', reason: 'periodClosed' },
      { date: '2026-06-07', reason: 'weeklyOff' },
    ]);
  });

  test('undo restores an overwritten status', async () => {
    const runtime = await createRuntime({
      attendanceEntries: createEntries('halfDay', '2026-06-04'),
    });
    const { changes } = unwrapResult(await markDateRange(runtime, request));
    await undoStatusChanges(runtime, changes);
    expect(getStatus(runtime, '2026-06-04')).toBe('halfDay');
  });

  test('refuses a range of more than 366 days', async () => {
    const range = { startDate: '2025-01-01', endDate: TODAY };
    const result = await markDateRange(await createRuntime(), { ...request, range });
    expect(result).toMatchObject({ error: { code: 'dateRangeTooLong' } });
  });
});
