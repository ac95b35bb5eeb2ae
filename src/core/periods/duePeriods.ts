import { countDays, DAYS_PER_WEEK, getMonth, getMonthRange, shiftDate } from '../dates/calendar';
import { intersectRanges } from '../dates/ranges';
import { getEmploymentRange } from '../helpers/employment';
import type { DateRange, Helper, IsoDate } from '../schema';
import {
  getPayPeriod,
  isDailyPeriod,
  listOpenParts,
  listOpenPeriods,
  type PeriodContext,
} from './payPeriods';

const DAYS_PER_FORTNIGHT = 14;

/** Lists every open period of the whole employment, oldest first. */
export function listAllOpenPeriods(helper: Helper, context: PeriodContext): DateRange[] {
  return listOpenParts(helper, getEmploymentRange(helper, context.currentDate), context).flatMap(
    (part) => listOpenPeriods(helper, part, context),
  );
}

/**
 * Lists what a payday today covers: every open day of daily pay, and each open week or month that
 * is complete at the end of today.
 */
export function listPeriodsSinceLastClose(helper: Helper, context: PeriodContext): DateRange[] {
  return listAllOpenPeriods(helper, context).filter(
    (period) =>
      isDailyPeriod(helper, period) ||
      period.endDate === helper.endDate ||
      getPayPeriod(helper, period.endDate, context.weekStart).endDate <= context.currentDate,
  );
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
