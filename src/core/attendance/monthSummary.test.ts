import { createEntries, createHelper } from '../../../test/builders';
import type { AttendanceEntry } from '../schema';
import { createAttendanceDay } from './attendanceDay';
import { summarizeMonth } from './monthSummary';

function summarizeJune(entries: AttendanceEntry[], helper = createHelper()) {
  const days = new Map(
    entries.map((entry) => [entry.date, createAttendanceDay(entry.date, [entry])]),
  );
  return summarizeMonth(helper, '2026-06', days, '2026-06-21');
}

test('a half day on a Sunday counts as half a Sunday worked', () => {
  const entries = [
    ...createEntries('present', '2026-06-06', '2026-06-07'),
    ...createEntries('halfDay', '2026-06-14'),
    ...createEntries('holiday', '2026-06-21'),
  ];

  expect(summarizeJune(entries).workedSundayCount).toBe(1.5);
});

test('only the working days from the start date to the current date count as unmarked', () => {
  const helper = createHelper({ startDate: '2026-06-15', weeklyOff: 0 });

  expect(summarizeJune([], helper).statusCounts.unmarked).toBe(6);
});
