import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';

import type { DateRange, IsoDate, IsoMonth } from '../schema';
import { convertToDate, getLocalDate, getMonth, getMonthRange } from './calendar';
import { containsRange } from './ranges';

const DATE_PATTERNS = {
  day: 'd',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  full: 'EEEE, d MMMM yyyy',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

/** Indexed by weekday: 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** `locale` defaults to English, the language of the app's screens. */
export function formatDate(
  date: IsoDate,
  style: DateStyle = 'dayMonthYear',
  locale?: Locale,
): string {
  return format(convertToDate(date), DATE_PATTERNS[style], { locale });
}

/** Returns the local date of `timestamp`, as "30 Jun 2026". */
export function formatTimestampDate(timestamp: string): string {
  return formatDate(getLocalDate(new Date(timestamp)));
}

export function formatMonth(month: IsoMonth, locale?: Locale): string {
  return formatDate(`${month}-01`, 'monthYear', locale);
}

/** Returns the shortest exact form: "June 2026", "1–7 Jun 2026" or "29 Jun – 5 Jul 2026". */
export function formatDateRange(range: DateRange, locale?: Locale): string {
  const { startDate, endDate } = range;
  const month = getMonth(startDate);
  const endText = formatDate(endDate, 'dayMonthYear', locale);
  if (startDate === endDate) return endText;
  if (month === getMonth(endDate)) {
    return containsRange(range, getMonthRange(month))
      ? formatMonth(month, locale)
      : `${formatDate(startDate, 'day', locale)}–${endText}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'dayMonth' : 'dayMonthYear', locale)} – ${endText}`;
}
