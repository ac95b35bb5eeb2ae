import type { AttendanceDays } from '../attendance/attendanceDay';
import { listDates, shiftDate } from '../dates/calendar';
import type { ClosedRanges } from '../periods/closedRanges';
import {
  listAllOpenPeriods,
  listDuePeriods,
  listPeriodsSinceLastClose,
} from '../periods/duePeriods';
import { listOpenPeriods, type PeriodContext } from '../periods/payPeriods';
import { excludeUntrackedDays, listRangesToInspect } from '../periods/untrackedDays';
import type { DateRange, Helper, IsoDate } from '../schema';

/**
 * Which periods a report shows.
 * - `range`: the open periods and saved records that end in it. Daily pay uses the range itself.
 * - `due`: the periods that have ended and are still open.
 * - `sinceLastClose`: what a payday today covers.
 * - `unclosed`: every open period, the running one included.
 */
export type ReportScope =
  { kind: 'range'; range: DateRange } | { kind: 'due' | 'sinceLastClose' | 'unclosed' };

export const DUE_SCOPE: ReportScope = { kind: 'due' };
export const OPEN_PERIODS_SCOPE: ReportScope = { kind: 'unclosed' };

export interface HelperPeriods {
  helper: Helper;
  /** Open periods, oldest first. */
  periods: DateRange[];
}

function listScopePeriods(helper: Helper, scope: ReportScope, context: PeriodContext): DateRange[] {
  switch (scope.kind) {
    case 'range':
      return listOpenPeriods(helper, scope.range, context);
    case 'due':
      return listDuePeriods(helper, context);
    case 'sinceLastClose':
      return listPeriodsSinceLastClose(helper, context);
    case 'unclosed':
      return listAllOpenPeriods(helper, context);
  }
}

/** Lists the input of `selectReportPeriods`. It needs no loaded history. */
export function listCandidatePeriods(
  helpers: readonly Helper[],
  scope: ReportScope,
  context: PeriodContext,
): HelperPeriods[] {
  return helpers.map((helper) => ({ helper, periods: listScopePeriods(helper, scope, context) }));
}

/** Lists every helper's due dates as merged ranges, in time independent of the period count. */
export function listDueRanges(context: PeriodContext): HelperPeriods[] {
  return listCandidatePeriods(context.helpers, DUE_SCOPE, { ...context, shouldMergePeriods: true });
}

/** As `listCandidatePeriods`, for the open periods before each helper's first of `helperPeriods`. */
export function listPrecedingPeriods(
  helperPeriods: readonly HelperPeriods[],
  context: PeriodContext,
): HelperPeriods[] {
  return helperPeriods.flatMap(({ helper, periods: [firstPeriod] }) => {
    if (!firstPeriod) return [];
    const currentDate = shiftDate(firstPeriod.startDate, -1);
    return { helper, periods: listAllOpenPeriods(helper, { ...context, currentDate }) };
  });
}

/** Lists the dates that must be loaded for `selectReportPeriods`. Usually there are none. */
export function listSelectionDates(
  candidates: readonly HelperPeriods[],
  closedRanges: ClosedRanges,
): IsoDate[] {
  const ranges = candidates.flatMap(({ helper, periods }) =>
    listRangesToInspect(helper, periods, closedRanges),
  );
  return [...new Set(ranges.flatMap(listDates))];
}

/** Removes the untracked days from `candidates`, except under a `range` scope, which keeps all. */
export function selectReportPeriods(
  candidates: HelperPeriods[],
  scope: ReportScope,
  closedRanges: ClosedRanges,
  attendanceDays: AttendanceDays,
): HelperPeriods[] {
  if (scope.kind === 'range') return candidates;
  return candidates.map(({ helper, periods }) => ({
    helper,
    periods: excludeUntrackedDays(helper, periods, closedRanges, attendanceDays),
  }));
}
