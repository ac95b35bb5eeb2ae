import { intersectRanges } from '../dates/ranges';
import { getEmploymentRange } from '../helpers/employment';
import type { DateRange, Helper } from '../schema';
import { getDailyDueDate } from './dailyPaydays';
import {
  getPayPeriod,
  isDailyPeriod,
  listOpenParts,
  listOpenPeriods,
  type PeriodContext,
} from './payPeriods';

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
