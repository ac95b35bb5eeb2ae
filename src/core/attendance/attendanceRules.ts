import { getWeekday, shiftDate } from '../dates/calendar';
import type { AttendanceError } from '../errors';
import { findGapOnDate, isEmployedOn } from '../helpers/employment';
import { getPayTermsOn } from '../helpers/payTerms';
import { type ClosedRanges, isDateClosed } from '../periods/closedRanges';
import type { DayStatus, Helper, IsoDate } from '../schema';

/** How far Today's date arrow goes back. Other screens edit any open past day. */
const BACKDATING_DAY_COUNT = 60;

/** Each date is one storage key, and one atomic write holds a limited number of keys. */
export const MAX_BULK_DAY_COUNT = 366;

const NEXT_STATUS: Record<DayStatus, DayStatus> = {
  unmarked: 'present',
  present: 'absent',
  absent: 'leave',
  leave: 'unmarked',
  halfDay: 'unmarked',
  holiday: 'unmarked',
};

interface DayLockContext {
  closedRanges: ClosedRanges;
  currentDate: IsoDate;
}

export type DayLock = Extract<
  AttendanceError,
  { code: 'futureDate' | 'beforeStartDate' | 'outsideEmployment' | 'periodClosed' }
>;

export type SkipReason = DayLock['code'] | 'weeklyOff';

export function getNextStatus(status: DayStatus): DayStatus {
  return NEXT_STATUS[status];
}

export function getEarliestBackdate(currentDate: IsoDate): IsoDate {
  return shiftDate(currentDate, -BACKDATING_DAY_COUNT);
}

export function isWeeklyOff(helper: Helper, date: IsoDate): boolean {
  return getPayTermsOn(helper, date).weeklyOff === getWeekday(date);
}

/** Returns why the helper's attendance on `date` cannot be edited, or null when it can. */
export function findDayLock(
  helper: Helper,
  date: IsoDate,
  { closedRanges, currentDate }: DayLockContext,
): DayLock | null {
  const { id: helperId, startDate } = helper;
  if (date > currentDate) return { code: 'futureDate' };
  if (date < startDate) return { code: 'beforeStartDate', helperId, date, startDate };
  // A record can span a gap in employment, and must be reopened before that gap is shortened.
  if (isDateClosed(closedRanges, helperId, date)) return { code: 'periodClosed', helperId, date };
  if (!isEmployedOn(helper, date)) {
    return { code: 'outsideEmployment', helperId, date, gap: findGapOnDate(helper, date) };
  }
  return null;
}

/** Returns why marking many days at once leaves this one out, or null when it is included. */
export function findSkipReason(
  helper: Helper,
  date: IsoDate,
  context: DayLockContext,
): SkipReason | null {
  return (
    findDayLock(helper, date, context)?.code ?? (isWeeklyOff(helper, date) ? 'weeklyOff' : null)
  );
}
