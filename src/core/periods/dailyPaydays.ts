// Daily pay has no fixed period, so its paydays are inferred from the newest saved records.
import { groupBy } from '../collections';
import { countDays, DAYS_PER_WEEK, getMonth, getMonthRange, shiftDate } from '../dates/calendar';
import { getMaxDate } from '../dates/ranges';
import { memoizeByIdentity } from '../memoize';
import type { DateRange, Helper, IsoDate } from '../schema';
import type { PeriodContext } from './payPeriods';

const DAYS_PER_FORTNIGHT = 14;

/**
 * Returns the last date of the helper's daily pay that is due. A helper who is new, was paid early
 * or missed a payday joins the weekly or fortnightly payday of the majority.
 */
export function getDailyDueDate(helper: Helper, context: PeriodContext): IsoDate {
  const { closedRanges, currentDate } = context;
  const ownPeriod = closedRanges.get(helper.id)?.latestPeriod;
  const majorityPeriod = findMajorityPeriod(context);
  const ownPayday = ownPeriod && findLatestPayday(ownPeriod, currentDate);
  const majorityPayday = majorityPeriod && findLatestPayday(majorityPeriod, currentDate);

  if (ownPayday) return getMaxDate(ownPayday, majorityPayday ?? ownPayday);
  if (majorityPayday && (!ownPeriod || ownPeriod.endDate === majorityPeriod.endDate)) {
    return majorityPayday;
  }
  return shiftDate(getMonthRange(getMonth(currentDate)).startDate, -1);
}

/** Returns the `latestPeriod` that more than half of the active daily helpers share. */
const findMajorityPeriod = memoizeByIdentity(
  ({ helpers, closedRanges }: PeriodContext): DateRange | undefined => {
    const dailyHelpers = helpers.filter(
      ({ payType, archived }) => payType === 'daily' && !archived,
    );
    const periods = dailyHelpers.flatMap(({ id }) => closedRanges.get(id)?.latestPeriod ?? []);
    const groups = groupBy(periods, ({ startDate, endDate }) => `${startDate}/${endDate}`);
    return [...groups.values()].find((group) => group.length > dailyHelpers.length / 2)?.[0];
  },
);

/** Returns the last weekly or fortnightly payday up to `currentDate`, or null for a monthly one. */
function findLatestPayday(latestPeriod: DateRange, currentDate: IsoDate): IsoDate | null {
  const intervalDayCount = inferPaydayInterval(latestPeriod);
  if (intervalDayCount === null) return null;
  const elapsedDayCount = countDays({ startDate: latestPeriod.endDate, endDate: currentDate }) - 1;
  return shiftDate(currentDate, -(elapsedDayCount % intervalDayCount));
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
