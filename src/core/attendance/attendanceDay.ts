import { groupBy, omitKey } from '../collections';
import { listDays } from '../dates/calendar';
import type { AttendanceEntry, Dataset, DateRange, DayNote, DayStatus, IsoDate } from '../schema';

/** One date's entries and notes for all helpers, keyed by helper id. */
export interface AttendanceDay {
  date: IsoDate;
  entries: ReadonlyMap<string, AttendanceEntry>;
  dayNotes: ReadonlyMap<string, DayNote>;
}

export type AttendanceDays = ReadonlyMap<IsoDate, AttendanceDay>;

export function createAttendanceDay(
  date: IsoDate,
  entries: readonly AttendanceEntry[] = [],
  dayNotes: readonly DayNote[] = [],
): AttendanceDay {
  return {
    date,
    entries: new Map(entries.map((entry) => [entry.helperId, entry])),
    dayNotes: new Map(dayNotes.map((dayNote) => [dayNote.helperId, dayNote])),
  };
}

export function groupAttendanceByDate(
  dataset: Dataset,
): { date: IsoDate; entries: AttendanceEntry[]; dayNotes: DayNote[] }[] {
  const entries = groupBy(dataset.attendanceEntries, (entry) => entry.date);
  const dayNotes = groupBy(dataset.dayNotes, (dayNote) => dayNote.date);
  const dates = new Set([...entries.keys(), ...dayNotes.keys()]);
  return Array.from(dates, (date) => ({
    date,
    entries: entries.get(date) ?? [],
    dayNotes: dayNotes.get(date) ?? [],
  }));
}

export function getDayStatus(day: AttendanceDay | undefined, helperId: string): DayStatus {
  return day?.entries.get(helperId)?.status ?? 'unmarked';
}

export function getDayNote(day: AttendanceDay | undefined, helperId: string): string | null {
  return day?.entries.get(helperId)?.note ?? day?.dayNotes.get(helperId)?.note ?? null;
}

/** Returns the helper's entries on the loaded days of `range`, in date order. */
export function listHelperEntries(
  attendanceDays: AttendanceDays,
  helperId: string,
  range: DateRange,
): AttendanceEntry[] {
  return listDays(range)
    .map(({ date }) => attendanceDays.get(date)?.entries.get(helperId))
    .filter((entry) => entry !== undefined);
}

export function omitHelper(
  { date, entries, dayNotes }: AttendanceDay,
  helperId: string,
): AttendanceDay {
  return { date, entries: omitKey(entries, helperId), dayNotes: omitKey(dayNotes, helperId) };
}
