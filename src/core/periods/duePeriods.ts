import { type AttendanceDays, listHelperEntries } from '../attendance/attendanceDay';
import {
  countDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getMonth,
  getMonthRange,
  shiftDate,
} from '../dates/calendar';
import { getMinDate, intersectRanges } from '../dates/ranges';
import { getEmploymentRange } from '../helpers/employment';
import { getPayTermsOn } from '../helpers/payTerms';
import type { DateRange, Helper, IsoDate } from '../schema';
import {
  getDateAfterLastClose,
  getPayPeriod,
  listOpenParts,
  listOpenPeriods,
  type PeriodContext,
} from './payPeriods';

const DAYS_PER_FORTNIGHT = 14;

function isDailyPeriod(helper: Helper, period: DateRange): boolean {
  return getPayTermsOn(helper, period.endDate).payType === 'daily';
}

/** Lists every open period of the whole employment, oldest first. */
export function listAllOpenPeriods(helper: Helper, context: PeriodContext): DateRange[] {
  return listOpenParts(helper, getEmploymentRange(helper, context.currentDate), context).flatMap(
    (part) => listOpenPeriods(helper, part, context),
  );
}

/**
 * Lists what a payday today covers: under daily pay every day since the last close, otherwise
 * each open week or month that is complete at the end of today.
 */
export function listPeriodsSinceLastClose(helper: Helper, context: PeriodContext): DateRange[] {
  const dateAfterLastClose = getDateAfterLastClose(helper, context.closedRanges);
  return listAllOpenPeriods(helper, context).filter((period) => {
    if (isDailyPeriod(helper, period)) return period.startDate >= dateAfterLastClose;
    const { endDate } = getPayPeriod(helper, period.endDate, context.weekStart);
    return endDate <= context.currentDate || period.endDate === helper.endDate;
  });
}

/** Lists the periods that have ended and are still open. */
export function listDuePeriods(helper: Helper, context: PeriodContext): DateRange[] {
  return listPeriodsSinceLastClose(helper, context).flatMap((period) => {
    if (period.endDate < context.currentDate || period.endDate === helper.endDate) return period;
    if (!isDailyPeriod(helper, period)) return [];
    return intersectRanges(period, { ...period, endDate: getDailyDueDate(helper, context) }) ?? [];
  });
}

/**
 * Returns the last date of daily pay that is due. That is the end of the previous month, unless
 * the newest record shows that the helper is paid every week or fortnight.
 */
function getDailyDueDate(helper: Helper, { closedRanges, currentDate }: PeriodContext): IsoDate {
  const latestPeriod = closedRanges.get(helper.id)?.latestPeriod;
  const intervalDayCount = latestPeriod ? inferPaydayInterval(latestPeriod) : null;
  if (!latestPeriod || intervalDayCount === null) {
    return shiftDate(getMonthRange(getMonth(currentDate)).startDate, -1);
  }
  const nextPayday = shiftDate(latestPeriod.endDate, intervalDayCount);
  return nextPayday <= currentDate ? currentDate : latestPeriod.endDate;
}

/** Returns 7 or 14 days, or null for a monthly payday. */
function inferPaydayInterval(latestPeriod: DateRange): number | null {
  const dayCount = countDays(latestPeriod);
  const { endDate } = latestPeriod;
  const isRestOfMonth =
    endDate === getMonthRange(getMonth(endDate)).endDate && dayCount % DAYS_PER_WEEK !== 0;
  if (dayCount > DAYS_PER_FORTNIGHT || isRestOfMonth) return null;
  return dayCount > DAYS_PER_WEEK ? DAYS_PER_FORTNIGHT : DAYS_PER_WEEK;
}

function getCreationDate(helper: Helper): IsoDate {
  return getLocalDate(new Date(helper.createdAt));
}

/** Lists the parts of `periods` whose attendance `excludeUntrackedDays` reads. */
export function listRangesBeforeCreation(
  helper: Helper,
  periods: readonly DateRange[],
): DateRange[] {
  const creationDate = getCreationDate(helper);
  return periods
    .filter((period) => period.startDate < creationDate)
    .map((period) => ({ ...period, endDate: getMinDate(period.endDate, creationDate) }));
}

/**
 * A start date can lie years before the helper was added to the app. Those periods were paid
 * elsewhere, so they count only when they have attendance, and a daily one only from its first entry.
 */
export function excludeUntrackedDays(
  helper: Helper,
  periods: readonly DateRange[],
  attendanceDays: AttendanceDays,
): DateRange[] {
  const creationDate = getCreationDate(helper);
  return periods.flatMap((period) => {
    if (period.startDate >= creationDate) return period;
    const [firstEntry] = listHelperEntries(attendanceDays, helper.id, period);
    const firstTrackedDate = getMinDate(firstEntry?.date ?? creationDate, creationDate);
    if (firstTrackedDate > period.endDate) return [];
    return isDailyPeriod(helper, period) ? { ...period, startDate: firstTrackedDate } : period;
  });
}
