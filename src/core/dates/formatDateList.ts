import type { Locale } from 'date-fns';

import { groupBy } from '../collections';
import type { DateRange, IsoDate } from '../schema';
import { getDayOfMonth, getMonth } from './calendar';
import { formatDate } from './formatDate';
import { mergeAdjacentRanges } from './ranges';

function formatDaySpan({ startDate, endDate }: DateRange): string {
  const firstDay = String(getDayOfMonth(startDate));
  return startDate === endDate ? firstDay : `${firstDay}–${getDayOfMonth(endDate)}`;
}

/** Returns "3, 9–11 Jun; 2 Jul". `dates` must be distinct and in date order. */
export function formatDateList(dates: readonly IsoDate[], locale?: Locale): string {
  return Array.from(groupBy(dates, getMonth), ([month, monthDates]) => {
    const spans = mergeAdjacentRanges(
      monthDates.map((date) => ({ startDate: date, endDate: date })),
    );
    return `${spans.map(formatDaySpan).join(', ')} ${formatDate(`${month}-01`, 'shortMonth', locale)}`;
  }).join('; ');
}
