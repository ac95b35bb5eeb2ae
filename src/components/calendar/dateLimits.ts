import { getMaxDate, getMinDate } from '../../core/dates/ranges';
import type { IsoDate } from '../../core/schema';

/** Both limits are inclusive. */
export interface DateLimits {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

// The range that `dateSchema` accepts.
const DEFAULT_MIN_DATE = '1900-01-01';
const DEFAULT_MAX_DATE = '2199-12-31';

/** `period` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. Returns true if any of its days is allowed. */
export function isWithinLimits(period: string, limits: DateLimits): boolean {
  const { minDate = DEFAULT_MIN_DATE, maxDate = DEFAULT_MAX_DATE } = limits;
  return minDate.slice(0, period.length) <= period && period <= maxDate.slice(0, period.length);
}

export function clampDate(date: IsoDate, limits: DateLimits): IsoDate {
  const { minDate = DEFAULT_MIN_DATE, maxDate = DEFAULT_MAX_DATE } = limits;
  return getMinDate(getMaxDate(date, minDate), maxDate);
}
