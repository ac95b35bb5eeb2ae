import { getDayStatus } from '../../core/attendance/attendanceDay';
import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { MAX_BULK_DAY_COUNT } from '../../core/attendance/attendanceRules';
import {
  type BulkMarking,
  type BulkMarkingRequest,
  planBulkMarking,
  type StatusChange,
} from '../../core/attendance/bulkMarking';
import { listDates } from '../../core/dates/calendar';
import { createFailure, createSuccess, type Result } from '../../core/result';
import type { DateRange, DayStatus, IsoDate } from '../../core/schema';
import { refreshCurrentDate } from '../currentDate';
import { readMissingData } from '../loadData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';
import { commitAttendanceEdits } from './attendance';

function markDays(runtime: Runtime, request: BulkMarkingRequest): Promise<Result<BulkMarking>> {
  return runCommand(runtime, async () => {
    const dates = [...new Set(request.days.map((day) => day.date))];
    if (dates.length > MAX_BULK_DAY_COUNT) {
      return createFailure({ code: 'dateRangeTooLong', maxDayCount: MAX_BULK_DAY_COUNT });
    }
    const data = await readMissingData(runtime, { dates });
    if (!data.ok) return data;

    const marking = planBulkMarking(data.value, request, refreshCurrentDate(runtime));
    if (marking.changes.length === 0) return createSuccess(marking);
    const result = await commitAttendanceEdits(runtime, marking.changes);
    return result.ok ? createSuccess(marking) : result;
  });
}

/** Marks the `days` that are still unmarked as present, except weekly offs and locked days. */
export function markDaysPresent(
  runtime: Runtime,
  days: readonly HelperDay[],
): Promise<Result<BulkMarking>> {
  return markDays(runtime, { days, status: 'present', overwrite: false });
}

export function markAllPresent(
  runtime: Runtime,
  { helperIds, date }: { helperIds: readonly string[]; date: IsoDate },
): Promise<Result<BulkMarking>> {
  const days = helperIds.map((helperId) => ({ helperId, date }));
  return markDaysPresent(runtime, days);
}

/** Sets `status` on every day of `range`, marked or not, except weekly offs and locked days. */
export async function markDateRange(
  runtime: Runtime,
  { helperId, range, status }: { helperId: string; range: DateRange; status: DayStatus },
): Promise<Result<BulkMarking>> {
  if (range.endDate < range.startDate) return createFailure({ code: 'invalidDateRange' });
  const days = listDates(range).map((date) => ({ helperId, date }));
  return markDays(runtime, { days, status, overwrite: true });
}

/** Restores each `previousStatus`, except on days whose status has been changed again since. */
export function undoStatusChanges(
  runtime: Runtime,
  changes: readonly StatusChange[],
): Promise<Result> {
  return runCommand(runtime, async () => {
    const data = await readMissingData(runtime, { dates: changes.map((change) => change.date) });
    if (!data.ok) return data;
    const { attendanceDays } = data.value;
    const edits = changes
      .filter(
        ({ helperId, date, status }) => getDayStatus(attendanceDays.get(date), helperId) === status,
      )
      .map(({ helperId, date, previousStatus }) => ({ helperId, date, status: previousStatus }));
    return commitAttendanceEdits(runtime, edits);
  });
}
