import { useMemo } from 'react';

import { hasOpenBalance } from '../core/ledger/balances';
import { listRequiredDates, type ReportData } from '../core/reports/calculatePeriodSalary';
import {
  calculateOpenItems,
  calculateReport,
  listScopeRecords,
  type OpenReportItem,
  type ReportItem,
} from '../core/reports/calculateReport';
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
import type { RecoveryChoices } from '../core/salary/allocateAdjustments';
import type { DateRange, Helper } from '../core/schema';
import { useAppData, useCurrentDate, usePeriodContext, useSettings } from './useAppData';
import {
  combineLoadStates,
  type Loadable,
  useAttendanceOnDates,
  useStoredData,
} from './useStoredData';

const NO_HELPER_PERIODS: HelperPeriods[] = [];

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

/** Keeps the helpers whose pay can depend on an earlier open period, so that no other loads one. */
function usePeriodsWithOpenBalance(helperPeriods: readonly HelperPeriods[]): HelperPeriods[] {
  const ledgers = useAppData((data) => data.ledgers);
  return useMemo(
    () =>
      helperPeriods.filter(({ helper }) => {
        const ledger = ledgers.get(helper.id);
        return ledger && hasOpenBalance(ledger);
      }),
    [helperPeriods, ledgers],
  );
}

/** Loads the attendance, ledgers and saved records that `helperPeriods` and `scope` need. */
function useReportData(
  helperPeriods: readonly HelperPeriods[],
  scope: ReportScope,
): Loadable<ReportData> {
  const settings = useSettings();
  const currentDate = useCurrentDate();
  const closedRanges = useAppData((data) => data.closedRanges);
  const ledgers = useAppData((data) => data.ledgers);
  const salaryRecords = useAppData((data) => data.salaryRecords);

  const dates = useMemo(
    () => listRequiredDates(helperPeriods.flatMap(({ periods }) => periods)),
    [helperPeriods],
  );
  const ledgerRequest = useMemo(() => {
    const ledgerHelperIds = helperPeriods.map(({ helper }) => helper.id);
    const loadedLedgers = ledgerHelperIds.flatMap((helperId) => ledgers.get(helperId) ?? []);
    const scopeRecords = loadedLedgers.flatMap((ledger) => listScopeRecords(ledger, scope));
    return { ledgerHelperIds, salaryRecords: scopeRecords };
  }, [helperPeriods, ledgers, scope]);

  const attendance = useAttendanceOnDates(dates);
  const loadState = combineLoadStates(attendance, useStoredData(ledgerRequest));
  const attendanceDays = loadState.isLoaded ? attendance.value : null;
  const value = useMemo(
    () =>
      attendanceDays && {
        settings,
        closedRanges,
        attendanceDays,
        ledgers,
        salaryRecords,
        currentDate,
      },
    [settings, closedRanges, attendanceDays, ledgers, salaryRecords, currentDate],
  );
  return { ...loadState, value };
}

/** Returns the open periods and saved records of `helpers` in `scope`. Memoise both arguments. */
export function useReport(helpers: readonly Helper[], scope: ReportScope): Loadable<ReportItem[]> {
  const { value: helperPeriods, ...periodsState } = useReportPeriods(helpers, scope);
  const { value: precedingPeriods, ...precedingState } = usePrecedingPeriods(
    usePeriodsWithOpenBalance(helperPeriods ?? NO_HELPER_PERIODS),
  );
  const requiredPeriods = useMemo(
    () => [...(helperPeriods ?? []), ...(precedingPeriods ?? [])],
    [helperPeriods, precedingPeriods],
  );
  const { value: data, ...dataState } = useReportData(requiredPeriods, scope);
  const value = useMemo(
    () =>
      data &&
      helperPeriods &&
      precedingPeriods &&
      calculateReport(data, helperPeriods, scope, precedingPeriods),
    [data, helperPeriods, scope, precedingPeriods],
  );
  return { ...[periodsState, precedingState, dataState].reduce(combineLoadStates), value };
}

/** Returns exactly what closing only the open periods in `scope` would save. Memoise both arguments. */
export function useBatchItems(
  helpers: readonly Helper[],
  scope: ReportScope,
): Loadable<OpenReportItem[]> {
  const { value: helperPeriods, ...periodsState } = useReportPeriods(helpers, scope);
  const { value: data, ...dataState } = useReportData(
    helperPeriods ?? NO_HELPER_PERIODS,
    OPEN_PERIODS_SCOPE,
  );
  const value = useMemo(
    () =>
      data &&
      helperPeriods &&
      helperPeriods.flatMap(({ helper, periods }) => calculateOpenItems(data, helper, periods)),
    [data, helperPeriods],
  );
  return { ...combineLoadStates(periodsState, dataState), value };
}

/** Returns exactly what closing `periods` in order would save. Memoise `periods` and `choices`. */
export function useOpenItems(
  helper: Helper,
  periods: readonly DateRange[],
  choices?: RecoveryChoices,
): Loadable<OpenReportItem[]> {
  const helperPeriods = useMemo(() => [{ helper, periods: [...periods] }], [helper, periods]);
  const { value: data, ...loadState } = useReportData(helperPeriods, OPEN_PERIODS_SCOPE);
  const value = useMemo(
    () => data && calculateOpenItems(data, helper, periods, choices),
    [data, helper, periods, choices],
  );
  return { ...loadState, value };
}

export function useOpenPeriod(
  helper: Helper,
  { startDate, endDate }: DateRange,
  choices?: RecoveryChoices,
): Loadable<OpenReportItem> {
  const periods = useMemo(() => [{ startDate, endDate }], [startDate, endDate]);
  const { value: items, ...loadState } = useOpenItems(helper, periods, choices);
  return { ...loadState, value: items?.[0] ?? null };
}
