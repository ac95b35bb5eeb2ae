import { sumBy } from '../collections';
import type { CalendarDay } from '../dates/calendar';
import { clipToEmployment, isEmployedOn } from '../helpers/employment';
import { getPayTermsOn } from '../helpers/payTerms';
import { type ClosedRanges, isDateClosed } from '../periods/closedRanges';
import type { AttendanceStatus, DateRange, DayStatus, Helper } from '../schema';
import { type AttendanceDay, getDayStatus } from './attendanceDay';

/** A status, with `unmarked` narrowed to the days that need marking. */
export type DisplayStatus = DayStatus | 'weeklyOff' | 'notEmployed';

/** The statuses of a helper who came to work. */
export const PRESENT_STATUSES: readonly DayStatus[] = ['present', 'halfDay'];

/** The helpers that a screen lists for one day. */
export interface Roster {
  calendarDay: CalendarDay;
  helpers: readonly Helper[];
}

export interface RosterSummary {
  statusCounts: Record<DisplayStatus, number>;
  /** Half days included. */
  presentCount: number;
  employedCount: number;
  /** The helpers whose pay is closed for the day. */
  closedCount: number;
  /** The helpers that "Mark all present" would change. */
  markableCount: number;
}

/** Returns the active helpers, and the archived ones who were employed during `range`. */
export function listHelpersInRange(helpers: readonly Helper[], range: DateRange): Helper[] {
  return helpers.filter(
    (helper) => !helper.archived || clipToEmployment(helper, range, range.endDate) !== null,
  );
}

/** Returns the `helpers` who worked a whole or a half day. */
export function listPresentHelpers(
  helpers: readonly Helper[],
  attendanceDay: AttendanceDay | undefined,
): Helper[] {
  return helpers.filter((helper) =>
    PRESENT_STATUSES.includes(getDayStatus(attendanceDay, helper.id)),
  );
}

/** Takes a precomputed `weekday`, because a grid calls it for every helper on every day. */
export function getDisplayStatus(
  helper: Helper,
  { date, weekday }: CalendarDay,
  attendanceDay: AttendanceDay | undefined,
): DisplayStatus {
  const status = getDayStatus(attendanceDay, helper.id);
  if (status !== 'unmarked') return status;
  if (!isEmployedOn(helper, date)) return 'notEmployed';
  return getPayTermsOn(helper, date).weeklyOff === weekday ? 'weeklyOff' : 'unmarked';
}

export function countStatuses(statuses: readonly DisplayStatus[]): Record<DisplayStatus, number> {
  const counts = {
    present: 0,
    absent: 0,
    leave: 0,
    halfDay: 0,
    holiday: 0,
    unmarked: 0,
    weeklyOff: 0,
    notEmployed: 0,
  };
  for (const status of statuses) counts[status] += 1;
  return counts;
}

export function summarizeRoster(
  { calendarDay, helpers }: Roster,
  attendanceDay: AttendanceDay | undefined,
  closedRanges: ClosedRanges,
): RosterSummary {
  const rows = helpers.map((helper) => ({
    status: getDisplayStatus(helper, calendarDay, attendanceDay),
    isClosed: isDateClosed(closedRanges, helper.id, calendarDay.date),
  }));
  const statusCounts = countStatuses(rows.map((row) => row.status));
  return {
    statusCounts,
    presentCount: sumBy(PRESENT_STATUSES, (status) => statusCounts[status]),
    employedCount: helpers.length - statusCounts.notEmployed,
    closedCount: rows.filter((row) => row.isClosed).length,
    markableCount: rows.filter((row) => row.status === 'unmarked' && !row.isClosed).length,
  };
}

/** Returns the one status of every marked helper, or null when they differ or nobody is marked. */
export function findSharedStatus(
  helpers: readonly Helper[],
  attendanceDay: AttendanceDay,
): AttendanceStatus | null {
  const [firstStatus = null, ...otherStatuses] = helpers.flatMap(
    (helper) => attendanceDay.entries.get(helper.id)?.status ?? [],
  );
  return otherStatuses.every((status) => status === firstStatus) ? firstStatus : null;
}
