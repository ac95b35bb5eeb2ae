import { useState } from 'react';

import { getDayNote, getDayStatus } from '../../core/attendance/attendanceDay';
import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { describeMarkedDays } from '../../core/messages/bulkMarkingMessages';
import { type Result, SUCCESS } from '../../core/result';
import type { DateRange, DayStatus } from '../../core/schema';
import { useAppData } from '../../hooks/useAppData';
import { useRuntime } from '../../hooks/useRuntime';
import { useUndoToast } from '../../hooks/useUndoToast';
import { saveAttendanceDetails } from '../../state/commands/attendance';
import { markDateRange } from '../../state/commands/bulkAttendance';

export interface AttendanceDraft {
  status: DayStatus;
  note: string;
  /** Null when `status` applies to the opened day only. */
  range: DateRange | null;
}

interface AttendanceDraftState {
  draft: AttendanceDraft;
  isDirty: boolean;
  updateDraft: (changes: Partial<AttendanceDraft>) => void;
  saveDraft: () => Promise<Result>;
}

/** The day must be loaded. An untouched field follows the store, so it cannot undo a widget tap. */
export function useAttendanceDraft({ helperId, date }: HelperDay): AttendanceDraftState {
  const runtime = useRuntime();
  const showUndoToast = useUndoToast();
  const attendanceDay = useAppData((data) => data.attendanceDays.get(date));
  const storedStatus = getDayStatus(attendanceDay, helperId);
  const storedNote = getDayNote(attendanceDay, helperId) ?? '';
  const [edits, setEdits] = useState<Partial<AttendanceDraft>>({});
  const { status = storedStatus, note = storedNote, range = null } = edits;

  async function saveDraft(): Promise<Result> {
    if (!range) return saveAttendanceDetails(runtime, { helperId, date, status, note });

    if (note !== storedNote) {
      const noteResult = await saveAttendanceDetails(runtime, {
        helperId,
        date,
        status: storedStatus,
        note,
      });
      if (!noteResult.ok) return noteResult;
    }
    const rangeResult = await markDateRange(runtime, { helperId, range, status });
    if (!rangeResult.ok) return rangeResult;
    showUndoToast(describeMarkedDays(rangeResult.value, status), rangeResult.value.changes);
    return SUCCESS;
  }

  return {
    draft: { status, note, range },
    isDirty: status !== storedStatus || note !== storedNote,
    updateDraft: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    saveDraft,
  };
}
