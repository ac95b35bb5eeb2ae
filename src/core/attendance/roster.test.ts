import { createEntries, createHelper, JUNE } from '../../../test/builders';
import type { AttendanceStatus } from '../schema';
import { createAttendanceDay } from './attendanceDay';
import {
  findSharedStatus,
  getDisplayStatus,
  listHelpersInRange,
  listPresentHelpers,
  summarizeRoster,
} from './roster';

const SUNDAY = { date: '2026-06-07', weekday: 0 };
const HELPERS = ['0', '1', '2'].map((id) => createHelper({ id }));

/** Gives the helper with each index the status with that index. */
function createDay(...statuses: AttendanceStatus[]) {
  const { date } = SUNDAY;
  return createAttendanceDay(
    date,
    statuses.flatMap((status, index) => createEntries(status, date, date, String(index))),
  );
}

describe('getDisplayStatus', () => {
  test('an unmarked weekly off is weeklyOff', () => {
    expect(getDisplayStatus(createHelper({ weeklyOff: 0 }), SUNDAY, createDay())).toBe('weeklyOff');
  });

  test('a marked weekly off keeps its status', () => {
    expect(
      getDisplayStatus(createHelper({ id: '0', weeklyOff: 0 }), SUNDAY, createDay('absent')),
    ).toBe('absent');
  });

  test('a day before the start date is notEmployed', () => {
    expect(getDisplayStatus(createHelper({ startDate: '2026-06-08' }), SUNDAY, createDay())).toBe(
      'notEmployed',
    );
  });
});

describe('summarizeRoster', () => {
  const roster = { calendarDay: SUNDAY, helpers: HELPERS };

  test('presentCount includes a half day and excludes a holiday', () => {
    expect(
      summarizeRoster(roster, createDay('present', 'halfDay', 'holiday'), new Map()).presentCount,
    ).toBe(2);
  });

  test('employedCount excludes a helper who has not started', () => {
    const helpers = [...HELPERS, createHelper({ startDate: '2026-06-08' })];
    expect(summarizeRoster({ ...roster, helpers }, createDay(), new Map()).employedCount).toBe(3);
  });

  test('markableCount excludes a helper whose day is closed', () => {
    const closedRanges = new Map([['0', { helperId: '0', ranges: [JUNE], latestPeriod: JUNE }]]);
    expect(summarizeRoster(roster, createDay(), closedRanges).markableCount).toBe(2);
  });
});

describe('listHelpersInRange', () => {
  test('includes an archived helper who worked in the range', () => {
    expect(
      listHelpersInRange([createHelper({ archived: true, endDate: '2026-06-01' })], JUNE),
    ).toHaveLength(1);
  });

  test('excludes an archived helper who left before the range', () => {
    const helper = createHelper({ archived: true, startDate: '2026-05-01', endDate: '2026-05-31' });
    expect(listHelpersInRange([helper], JUNE)).toEqual([]);
  });
});

test('listPresentHelpers returns the helpers with a whole or a half day', () => {
  const helpers = listPresentHelpers(HELPERS, createDay('present', 'leave', 'halfDay'));
  expect(helpers.map((helper) => helper.id)).toEqual(['0', '2']);
});

describe('findSharedStatus', () => {
  test('ignores unmarked helpers', () => {
    expect(findSharedStatus(HELPERS, createDay('holiday', 'holiday'))).toBe('holiday');
  });

  test('returns null when statuses differ', () => {
    expect(findSharedStatus(HELPERS, createDay('holiday', 'absent'))).toBeNull();
  });

  test('returns null when nobody is marked', () => {
    expect(findSharedStatus(HELPERS, createDay())).toBeNull();
  });
});
