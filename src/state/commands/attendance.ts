import { getDayStatus } from '../../core/attendance/attendanceDay';
import {
  applyAttendanceEdits,
  type AttendanceEdit,
  type HelperDay,
} from '../../core/attendance/attendanceEdits';
import { findDayLock, getNextStatus } from '../../core/attendance/attendanceRules';
import { indexHelpers } from '../../core/helpers/helperLists';
import { createFailure, type Result } from '../../core/result';
import { type DayStatus, noteSchema, validateInput } from '../../core/schema';
import type { ChangeSet } from '../../storage/repository';
import { commitChanges } from '../commitChanges';
import { refreshCurrentDate } from '../currentDate';
import { readMissingData } from '../loadData';
import { runCommand } from '../runCommand';
import { getTimestamp, type Runtime } from '../runtime';

interface StatusInput extends HelperDay {
  status: DayStatus;
}

/**
 * Every attendance change calls this function. It stores `edits` and `otherChanges` atomically,
 * or nothing if one day is locked. Call it only from a task of the command queue.
 */
export async function commitAttendanceEdits(
  runtime: Runtime,
  edits: readonly AttendanceEdit[],
  otherChanges: ChangeSet = {},
): Promise<Result> {
  const { helpers, closedRanges } = runtime.dataStore.getState();
  const helpersById = indexHelpers(helpers);
  const lockContext = { closedRanges, currentDate: refreshCurrentDate(runtime) };
  for (const { helperId, date } of edits) {
    const helper = helpersById.get(helperId);
    if (!helper) return createFailure({ code: 'helperNotFound' });
    const dayLock = findDayLock(helper, date, lockContext);
    if (dayLock) return createFailure(dayLock);
  }

  const data = await readMissingData(runtime, { dates: edits.map((edit) => edit.date) });
  if (!data.ok) return data;
  const attendanceDays = applyAttendanceEdits(data.value.attendanceDays, edits, {
    createId: runtime.services.createId,
    updatedAt: getTimestamp(runtime),
  });
  return commitChanges(runtime, { ...otherChanges, attendanceDays });
}

/** Keeps the day's note. */
export function setAttendanceStatus(runtime: Runtime, input: StatusInput): Promise<Result> {
  return runCommand(runtime, () => commitAttendanceEdits(runtime, [input]));
}

/** Computes the next status inside the queue, so each of several rapid taps counts. */
export function cycleAttendanceStatus(
  runtime: Runtime,
  { helperId, date }: HelperDay,
): Promise<Result> {
  return runCommand(runtime, async () => {
    const data = await readMissingData(runtime, { dates: [date] });
    if (!data.ok) return data;
    const status = getNextStatus(getDayStatus(data.value.attendanceDays.get(date), helperId));
    return commitAttendanceEdits(runtime, [{ helperId, date, status }]);
  });
}

/** Sets the status and the note together. A blank `note` removes the note. */
export function saveAttendanceDetails(
  runtime: Runtime,
  input: StatusInput & { note: string },
): Promise<Result> {
  return runCommand(runtime, async () => {
    const note = validateInput(noteSchema, input.note.trim());
    if (!note.ok) return note;
    return commitAttendanceEdits(runtime, [{ ...input, note: note.value || null }]);
  });
}
