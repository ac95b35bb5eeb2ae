import { getLoadedValue } from '../appData';
import { groupBy } from '../collections';
import type { DayStatus, IsoDate } from '../schema';
import { type AttendanceDay, type AttendanceDays, getDayNote } from './attendanceDay';

export interface HelperDay {
  helperId: string;
  date: IsoDate;
}

export interface AttendanceEdit extends HelperDay {
  status: DayStatus;
  /** Omitted keeps the day's note; null removes it. */
  note?: string | null;
}

interface EditContext {
  createId: () => string;
  updatedAt: string;
}

/** Returns the new value of each day that `edits` touch. Those days must be loaded. */
export function applyAttendanceEdits(
  attendanceDays: AttendanceDays,
  edits: readonly AttendanceEdit[],
  context: EditContext,
): AttendanceDay[] {
  return Array.from(
    groupBy(edits, (edit) => edit.date),
    ([date, dayEdits]) => applyDayEdits(getLoadedValue(attendanceDays, date), dayEdits, context),
  );
}

function applyDayEdits(
  day: AttendanceDay,
  edits: readonly AttendanceEdit[],
  { createId, updatedAt }: EditContext,
): AttendanceDay {
  const entries = new Map(day.entries);
  const dayNotes = new Map(day.dayNotes);
  for (const { helperId, date, status, note = getDayNote(day, helperId) } of edits) {
    dayNotes.delete(helperId);
    if (status === 'unmarked') {
      entries.delete(helperId);
      if (note !== null) dayNotes.set(helperId, { helperId, date, note });
    } else {
      const id = entries.get(helperId)?.id ?? createId();
      entries.set(helperId, { id, helperId, date, status, note, updatedAt });
    }
  }
  return { date: day.date, entries, dayNotes };
}
