/** @jest-environment ./test/timeZoneEnvironment.js */
import { createHelper, HELPER_ID } from '../../test/builders';
import { createTestRuntime, readStoredDataset } from '../../test/createTestRuntime';
import { getWeekday, listMonthDays, shiftDate } from '../core/dates/calendar';
import { cycleAttendanceStatus } from './commands/attendance';
import { refreshCurrentDate, selectDate, watchCurrentDate } from './currentDate';

declare function setTimeZone(name: string): void;

async function createZonedRuntime(timeZone: string, instant: string) {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(instant) });
  const runtime = await createTestRuntime({ helpers: [createHelper()] });
  runtime.services.clock.getNow = () => new Date();
  return runtime;
}

afterEach(() => jest.useRealTimers());

describe('time zones', () => {
  test('setTimeZone changes the offset of Date', () => {
    setTimeZone('Asia/Kolkata');
    expect(new Date().getTimezoneOffset()).toBe(-330);
  });

  test('a tap at 02:00 on 1 July in Kolkata marks 1 July', async () => {
    const runtime = await createZonedRuntime('Asia/Kolkata', '2026-07-01T02:00+05:30');
    await cycleAttendanceStatus(runtime, {
      helperId: HELPER_ID,
      date: refreshCurrentDate(runtime),
    });
    const { attendanceEntries } = await readStoredDataset(runtime.services);
    expect(attendanceEntries).toMatchObject([{ date: '2026-07-01' }]);
  });

  test('one day back from 00:30 on 30 March in Berlin is the 23-hour 29 March', async () => {
    const runtime = await createZonedRuntime('Europe/Berlin', '2026-03-30T00:30+02:00');
    expect(shiftDate(refreshCurrentDate(runtime), -1)).toBe('2026-03-29');
  });

  test('7 June 2026 is a Sunday in Mexico City', () => {
    setTimeZone('America/Mexico_City');
    expect(getWeekday('2026-06-07')).toBe(0);
  });

  test('November 2026 has 30 days in New York, where its first has 25 hours', () => {
    setTimeZone('America/New_York');
    expect(listMonthDays('2026-11')).toHaveLength(30);
  });
});

describe('watchCurrentDate', () => {
  test('moves to the new date at midnight', async () => {
    const runtime = await createZonedRuntime('Asia/Kolkata', '2026-06-30T23:59+05:30');
    watchCurrentDate(runtime);
    jest.advanceTimersByTime(60_000);
    expect(runtime.dateStore.getState()).toEqual({
      currentDate: '2026-07-01',
      selectedDate: '2026-07-01',
    });
  });

  test('moves to a date whose midnight is skipped by daylight saving', async () => {
    const runtime = await createZonedRuntime('America/Santiago', '2026-09-05T23:59-04:00');
    watchCurrentDate(runtime);
    jest.advanceTimersByTime(60_000);
    expect(runtime.dateStore.getState().currentDate).toBe('2026-09-06');
  });

  test('reads the clock on a return to the foreground', async () => {
    const runtime = await createZonedRuntime('UTC', '2026-06-30T10:00Z');
    watchCurrentDate(runtime);
    jest.setSystemTime(new Date('2026-07-04T10:00Z'));
    runtime.services.appLifecycle.enterForeground();
    expect(runtime.dateStore.getState().currentDate).toBe('2026-07-04');
  });
});

describe('selectDate', () => {
  test('goes back at most 60 days', async () => {
    const runtime = await createTestRuntime({ currentDate: '2026-06-30' });
    selectDate(runtime, '2026-04-30');
    expect(runtime.dateStore.getState().selectedDate).toBe('2026-05-01');
  });

  test('does not go past today', async () => {
    const runtime = await createTestRuntime({ currentDate: '2026-06-30' });
    selectDate(runtime, '2026-07-01');
    expect(runtime.dateStore.getState().selectedDate).toBe('2026-06-30');
  });
});
