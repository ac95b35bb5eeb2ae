import { listMonthDays, SUNDAY } from '../dates/calendar';
import type { Helper, IsoDate, IsoMonth } from '../schema';
import { type AttendanceDays, getDayNote } from './attendanceDay';
import { countStatuses, type DisplayStatus, getDisplayStatus } from './roster';

export interface MonthSummary {
  statusCounts: Record<DisplayStatus, number>;
  /** A half day counts 0.5, as it does for the Sunday premium. */
  workedSundayCount: number;
  notes: { date: IsoDate; note: string }[];
}

/** Summarises one helper's days of `month` up to `currentDate`. */
export function summarizeMonth(
  helper: Helper,
  month: IsoMonth,
  attendanceDays: AttendanceDays,
  currentDate: IsoDate,
): MonthSummary {
  const days = listMonthDays(month)
    .filter(({ date }) => date <= currentDate)
    .map((day) => {
      const attendanceDay = attendanceDays.get(day.date);
      const status = getDisplayStatus(helper, day, attendanceDay);
      return { ...day, status, note: getDayNote(attendanceDay, helper.id) };
    });
  const sundays = days.filter(({ weekday }) => weekday === SUNDAY);
  const sundayCounts = countStatuses(sundays.map(({ status }) => status));
  return {
    statusCounts: countStatuses(days.map(({ status }) => status)),
    workedSundayCount: sundayCounts.present + sundayCounts.halfDay / 2,
    notes: days.flatMap(({ date, note }) => (note ? { date, note } : [])),
  };
}
