import { getMaxDate, getMinDate } from '../../core/dates/ranges';
import { type IsoDate, MAX_DATE, MIN_DATE } from '../../core/schema';

/** Both limits are inclusive. */
export interface DateLimits {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

/** `period` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. Returns true if any of its days is allowed. */
export function isWithinLimits(period: string, limits: DateLimits): boolean {
  const { minDate = MIN_DATE, maxDate = MAX_DATE } = limits;
  return minDate.slice(0, period.length) <= period && period <= maxDate.slice(0, period.length);
}

export function clampDate(date: IsoDate, limits: DateLimits): IsoDate {
  const { minDate = MIN_DATE, maxDate = MAX_DATE } = limits;
  return getMinDate(getMaxDate(date, minDate), maxDate);
}
