import { type ReactElement, useState } from 'react';

import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { findDayLock } from '../../core/attendance/attendanceRules';
import { createFailure, type Result } from '../../core/result';
import { useRuntime } from '../../hooks/useRuntime';
import { cycleAttendanceStatus } from '../../state/commands/attendance';
import { refreshCurrentDate } from '../../state/currentDate';
import { findHelper, loadData } from '../../state/loadData';
import type { Runtime } from '../../state/runtime';
import { AttendanceSheet } from './AttendanceSheet';
import { useUnlockPrompt } from './useUnlockPrompt';

export interface AttendanceEditor {
  cycleStatus: (helperDay: HelperDay) => void;
  /** Opens the sheet with every status, the note and range marking. */
  openSheet: (helperDay: HelperDay) => void;
  /** Render it once, outside any recycled list row. */
  sheet: ReactElement | null;
}

/** The entry point for every single-day attendance edit. A locked day prompts to unlock it first. */
export function useAttendanceEditor(): AttendanceEditor {
  const runtime = useRuntime();
  const promptUnlock = useUnlockPrompt();
  const [editedDay, setEditedDay] = useState<HelperDay | null>(null);

  async function cycleStatus(helperDay: HelperDay): Promise<void> {
    const result = await cycleAttendanceStatus(runtime, helperDay);
    if (!result.ok && (await promptUnlock(result.error))) await cycleStatus(helperDay);
  }

  async function openSheet(helperDay: HelperDay): Promise<void> {
    const result = await loadEditableDay(runtime, helperDay);
    if (result.ok) setEditedDay(helperDay);
    else if (await promptUnlock(result.error)) await openSheet(helperDay);
  }

  return {
    cycleStatus: (helperDay) => void cycleStatus(helperDay),
    openSheet: (helperDay) => void openSheet(helperDay),
    sheet: editedDay && <AttendanceSheet {...editedDay} onClose={() => setEditedDay(null)} />,
  };
}

async function loadEditableDay(
  runtime: Runtime,
  { helperId, date }: HelperDay,
): Promise<Result<unknown>> {
  const helper = findHelper(runtime, helperId);
  if (!helper.ok) return helper;
  const { closedRanges } = runtime.dataStore.getState();
  const dayLock = findDayLock(helper.value, date, {
    closedRanges,
    currentDate: refreshCurrentDate(runtime),
  });
  return dayLock ? createFailure(dayLock) : loadData(runtime, { dates: [date] });
}
