import { getMonth, getMonthRange, getWeekRange, shiftDate } from '../dates/calendar';
import {
  containsDate,
  getMaxDate,
  getMinDate,
  intersectRanges,
  subtractRanges,
} from '../dates/ranges';
import { clipToEmployment, getCreationDate, getEmploymentRange } from '../helpers/employment';
import { getPayTermsOn } from '../helpers/payTerms';
import type { DateRange, Helper, IsoDate, WeekStart } from '../schema';
import { type ClosedRanges, getLastClosedDate, listClosedRanges } from './closedRanges';

export interface PeriodContext {
  helpers: readonly Helper[];
  closedRanges: ClosedRanges;
  weekStart: WeekStart;
  currentDate: IsoDate;
  /** Merges consecutive weeks or months into one range. Valid for dates, not for salaries. */
  shouldMergePeriods?: boolean;
}

/** Narrows `range` to the consecutive days around `date` that share its pay type. */
function clipToPayType(helper: Helper, range: DateRange, date: IsoDate): DateRange {
  const { previousPayTerms } = helper;
  let { startDate, endDate } = range;
  previousPayTerms.forEach((terms, index) => {
    const nextTerms = previousPayTerms[index + 1] ?? helper;
    if (terms.payType === nextTerms.payType) return;
    if (terms.endDate < date) startDate = getMaxDate(startDate, shiftDate(terms.endDate, 1));
    else endDate = getMinDate(endDate, terms.endDate);
  });
  return { startDate, endDate };
}

/**
 * Returns the pay period that contains `date`, cut at any change of pay type: a week, a calendar
 * month, or `dailyRange` under daily pay, which defaults to the calendar month.
 */
export function getPayPeriod(
  helper: Helper,
  date: IsoDate,
  weekStart: WeekStart,
  dailyRange?: DateRange,
): DateRange {
  const { payType } = getPayTermsOn(helper, date);
  if (payType === 'weekly') return clipToPayType(helper, getWeekRange(date, weekStart), date);
  if (payType === 'daily' && dailyRange) return clipToPayType(helper, dailyRange, date);
  return clipToPayType(helper, getMonthRange(getMonth(date)), date);
}

export function isDailyPeriod(helper: Helper, period: DateRange): boolean {
  return getPayTermsOn(helper, period.endDate).payType === 'daily';
}

/**
 * As `getPayPeriod`, extended over the following periods of the same pay type in `range`. The last
 * period can be unfinished and those before the creation date can be untracked, so neither merges.
 */
function getMergedPayPeriod(
  helper: Helper,
  date: IsoDate,
  weekStart: WeekStart,
  range: DateRange,
): DateRange {
  const period = getPayPeriod(helper, date, weekStart, range);
  if (period.endDate >= range.endDate || period.startDate < getCreationDate(helper)) return period;
  const lastDate = clipToPayType(helper, range, date).endDate;
  const lastPeriod = getPayPeriod(helper, lastDate, weekStart, range);
  return { ...period, endDate: getMaxDate(period.endDate, shiftDate(lastPeriod.startDate, -1)) };
}

/** Lists the pay periods that share a day with `range`. Daily pay uses `range` itself. */
function listPayPeriods(
  helper: Helper,
  range: DateRange,
  { weekStart, shouldMergePeriods }: PeriodContext,
): DateRange[] {
  const getPeriod = shouldMergePeriods ? getMergedPayPeriod : getPayPeriod;
  let period = getPeriod(helper, range.startDate, weekStart, range);
  const periods = [period];
  while (period.endDate < range.endDate) {
    period = getPeriod(helper, shiftDate(period.endDate, 1), weekStart, range);
    periods.push(period);
  }
  return periods;
}

/** Lists the parts of `range` that no saved record covers, clipped to employment and today. */
export function listOpenParts(
  helper: Helper,
  range: DateRange,
  { closedRanges, currentDate }: PeriodContext,
): DateRange[] {
  return subtractRanges(range, listClosedRanges(closedRanges, helper.id))
    .map((part) => clipToEmployment(helper, part, currentDate))
    .filter((part) => part !== null);
}

/** Lists the open parts of the helper's pay periods that end in `range`, oldest first. */
export function listOpenPeriods(
  helper: Helper,
  range: DateRange,
  context: PeriodContext,
): DateRange[] {
  const employedRange = intersectRanges(range, getEmploymentRange(helper, context.currentDate));
  if (!employedRange) return [];
  return listPayPeriods(helper, employedRange, context)
    .flatMap((period) => listOpenParts(helper, period, context))
    .filter((period) => containsDate(range, period.endDate));
}

/** Returns the day after the newest saved record, or the start date when there is none. */
export function getDateAfterLastClose(helper: Helper, closedRanges: ClosedRanges): IsoDate {
  const lastClosedDate = getLastClosedDate(closedRanges, helper.id);
  return lastClosedDate === null ? helper.startDate : shiftDate(lastClosedDate, 1);
}

/**
 * Returns the date from which new pay terms apply by default: the current period's first open day.
 * It is never before the newest terms began, so editing them does not reprice the days before a raise.
 */
export function getDefaultEffectiveDate(helper: Helper, context: PeriodContext): IsoDate {
  const { startDate } = getPayPeriod(helper, context.currentDate, context.weekStart);
  const firstOpenDate = getMaxDate(startDate, getDateAfterLastClose(helper, context.closedRanges));
  const previousTerms = helper.previousPayTerms.at(-1);
  return previousTerms
    ? getMaxDate(firstOpenDate, shiftDate(previousTerms.endDate, 1))
    : firstOpenDate;
}
