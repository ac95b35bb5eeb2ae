import type { AttendanceDay } from '../core/attendance/attendanceDay';
import { splitIntoChunks } from '../core/collections';
import { containsDate } from '../core/dates/ranges';
import { createSuccess, type Result } from '../core/result';
import type { DateRange, IsoDate } from '../core/schema';
import type { Runtime } from './runtime';

const DAYS_PER_READ = 60;

/**
 * Lists the helper's marked dates in `range`, in date order, and keeps no day in memory.
 * Call it only from a task of the command queue.
 */
export async function readMarkedDates(
  { services: { repository } }: Runtime,
  helperId: string,
  range: DateRange,
): Promise<Result<IsoDate[]>> {
  const storedDates = await repository.listAttendanceDates();
  if (!storedDates.ok) return storedDates;

  const isMarked = (day: AttendanceDay): boolean => day.entries.has(helperId);
  const dates = storedDates.value.filter((date) => containsDate(range, date));
  const markedDates: IsoDate[] = [];
  for (const chunk of splitIntoChunks(dates, DAYS_PER_READ)) {
    const days = await repository.readAttendanceDays(chunk);
    if (!days.ok) return days;
    markedDates.push(...days.value.filter(isMarked).map((day) => day.date));
  }
  return createSuccess(markedDates);
}
