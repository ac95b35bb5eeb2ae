import type { AppData } from '../appData';
import { indexHelpers } from '../helpers/helperLists';
import type { DayStatus, IsoDate } from '../schema';
import { getDayStatus } from './attendanceDay';
import type { HelperDay } from './attendanceEdits';
import { findSkipReason, type SkipReason } from './attendanceRules';

export interface BulkMarkingRequest {
  days: readonly HelperDay[];
  status: DayStatus;
  /** False leaves the days that are already marked as they are. */
  overwrite: boolean;
}

export interface StatusChange extends HelperDay {
  status: DayStatus;
  previousStatus: DayStatus;
}

export interface SkippedDay extends HelperDay {
  reason: SkipReason;
}

export interface BulkMarking {
  changes: StatusChange[];
  /** Excludes the days that needed no change. */
  skippedDays: SkippedDay[];
}

/** The dates of `days` must be loaded in `data`. */
export function planBulkMarking(
  { helpers, attendanceDays, closedRanges }: AppData,
  { days, status, overwrite }: BulkMarkingRequest,
  currentDate: IsoDate,
): BulkMarking {
  const helpersById = indexHelpers(helpers);
  const marking: BulkMarking = { changes: [], skippedDays: [] };
  for (const { helperId, date } of days) {
    const helper = helpersById.get(helperId);
    const previousStatus = getDayStatus(attendanceDays.get(date), helperId);
    const needsChange = overwrite ? previousStatus !== status : previousStatus === 'unmarked';
    if (!helper || !needsChange) continue;

    const reason = findSkipReason(helper, date, { closedRanges, currentDate });
    if (reason) marking.skippedDays.push({ helperId, date, reason });
    else marking.changes.push({ helperId, date, status, previousStatus });
  }
  return marking;
}
