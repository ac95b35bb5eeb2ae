// The only module that converts between IsoDate strings and the Date objects of date-fns.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';

import type { DateRange, IsoDate, IsoMonth, WeekStart } from '../schema';

export const SUNDAY = 0;
export const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  date: IsoDate;
  /** 0 is Sunday. */
  weekday: number;
}

/** Returns local noon, because a daylight saving change can skip midnight. */
export function convertToDate(date: IsoDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), 12);
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  const year = padNumber(instant.getFullYear(), 4);
  return `${year}-${padNumber(instant.getMonth() + 1, 2)}-${padNumber(instant.getDate(), 2)}`;
}

export function getStartOfDay(date: IsoDate): Date {
  return startOfDay(convertToDate(date));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return convertToDate(date).getDay();
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  // Indexing the cached month avoids Date arithmetic whenever the result is in the same month.
  const dayInSameMonth = listMonthDays(getMonth(date))[getDayOfMonth(date) - 1 + dayCount];
  return dayInSameMonth?.date ?? getLocalDate(addDays(convertToDate(date), dayCount));
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(getLocalDate(addMonths(convertToDate(`${month}-01`), monthCount)));
}

/** Counts both `startDate` and `endDate`. */
export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(convertToDate(endDate), convertToDate(startDate)) + 1;
}

// A report visits the same month once per helper, and Date arithmetic is slow without a JIT.
const monthDaysCache = new Map<IsoMonth, readonly CalendarDay[]>();

export function listMonthDays(month: IsoMonth): readonly CalendarDay[] {
  const cachedDays = monthDaysCache.get(month);
  if (cachedDays) return cachedDays;

  const firstDay = convertToDate(`${month}-01`);
  const days = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) => ({
    date: `${month}-${padNumber(index + 1, 2)}`,
    weekday: (firstDay.getDay() + index) % DAYS_PER_WEEK,
  }));
  monthDaysCache.set(month, days);
  return days;
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: `${month}-01`, endDate: `${month}-${listMonthDays(month).length}` };
}

export function getWeekRange(date: IsoDate, weekStart: WeekStart): DateRange {
  const dayIndex = (getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return {
    startDate: shiftDate(date, -dayIndex),
    endDate: shiftDate(date, DAYS_PER_WEEK - 1 - dayIndex),
  };
}

/** Lists every month that `range` touches. */
export function listMonths(range: DateRange): IsoMonth[] {
  if (range.endDate < range.startDate) return [];
  const lastMonth = getMonth(range.endDate);
  let month = getMonth(range.startDate);
  const months = [month];
  while (month < lastMonth) {
    month = shiftMonth(month, 1);
    months.push(month);
  }
  return months;
}

export function listDays(range: DateRange): CalendarDay[] {
  return listMonths(range).flatMap((month) =>
    listMonthDays(month).filter(({ date }) => range.startDate <= date && date <= range.endDate),
  );
}

export function listDates(range: DateRange): IsoDate[] {
  return listDays(range).map((day) => day.date);
}

/** Extends `range` to the first day of its first month and the last day of its last month. */
export function extendToWholeMonths(range: DateRange): DateRange {
  return {
    startDate: getMonthRange(getMonth(range.startDate)).startDate,
    endDate: getMonthRange(getMonth(range.endDate)).endDate,
  };
}
