import { splitIntoChunks } from '../../core/collections';
import { DAYS_PER_WEEK, getWeekday, listMonthDays } from '../../core/dates/calendar';
import { WEEKDAY_NAMES } from '../../core/dates/formatDate';
import type { IsoDate, IsoMonth, WeekStart } from '../../core/schema';

export function listWeekdayNames(weekStart: WeekStart): string[] {
  return [...WEEKDAY_NAMES.slice(weekStart), ...WEEKDAY_NAMES.slice(0, weekStart)];
}

/** Returns rows of seven cells. A cell outside `month` is null. */
export function listMonthWeeks(month: IsoMonth, weekStart: WeekStart): (IsoDate | null)[][] {
  const days = listMonthDays(month);
  const leadingCellCount = (getWeekday(`${month}-01`) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  const cells = Array.from(
    { length: weekCount * DAYS_PER_WEEK },
    (_, index) => days[index - leadingCellCount]?.date ?? null,
  );
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}
