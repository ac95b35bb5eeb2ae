import { useMemo } from 'react';

import {
  DUE_SCOPE,
  type HelperPeriods,
  listCandidatePeriods,
  listDueRanges,
  listPrecedingPeriods,
  listSelectionDates,
  OPEN_PERIODS_SCOPE,
  type ReportScope,
  selectReportPeriods,
} from '../core/reports/reportPeriods';
import type { DateRange, Helper } from '../core/schema';
import { useAppData, usePeriodContext } from './useAppData';
import { type Loadable, useAttendanceOnDates } from './useStoredData';

function useSelectedPeriods(
  candidates: HelperPeriods[],
  scope: ReportScope,
): Loadable<HelperPeriods[]> {
  const closedRanges = useAppData((data) => data.closedRanges);
  const dates = useMemo(
    () => listSelectionDates(candidates, closedRanges),
    [candidates, closedRanges],
  );
  const { value: attendanceDays, ...loadState } = useAttendanceOnDates(dates);
  const value = useMemo(
    () => attendanceDays && selectReportPeriods(candidates, scope, closedRanges, attendanceDays),
    [candidates, scope, closedRanges, attendanceDays],
  );
  return { ...loadState, value };
}

/** Returns each helper's open periods in `scope`. It reads no ledger. Memoise both arguments. */
export function useReportPeriods(
  helpers: readonly Helper[],
  scope: ReportScope,
): Loadable<HelperPeriods[]> {
  const context = usePeriodContext();
  const candidates = useMemo(
    () => listCandidatePeriods(helpers, scope, context),
    [helpers, scope, context],
  );
  return useSelectedPeriods(candidates, scope);
}

/** Returns every helper's due dates, with consecutive periods merged. */
export function useDueRanges(): Loadable<HelperPeriods[]> {
  const context = usePeriodContext();
  const candidates = useMemo(() => listDueRanges(context), [context]);
  return useSelectedPeriods(candidates, DUE_SCOPE);
}

/** Returns the open periods before each helper's first of the memoised `helperPeriods`. */
export function usePrecedingPeriods(
  helperPeriods: readonly HelperPeriods[],
): Loadable<HelperPeriods[]> {
  const context = usePeriodContext();
  const candidates = useMemo(
    () => listPrecedingPeriods(helperPeriods, context),
    [helperPeriods, context],
  );
  return useSelectedPeriods(candidates, OPEN_PERIODS_SCOPE);
}

/** Returns one helper's open periods in the report scope of `kind`, oldest first. */
export function useHelperPeriods(helper: Helper, kind: 'due' | 'unclosed'): Loadable<DateRange[]> {
  const helpers = useMemo(() => [helper], [helper]);
  const scope = useMemo(() => ({ kind }), [kind]);
  const { value, ...loadState } = useReportPeriods(helpers, scope);
  return { ...loadState, value: value?.[0]?.periods ?? null };
}
