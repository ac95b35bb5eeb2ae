import { useMemo } from 'react';

import { hasOpenBalance } from '../core/ledger/balances';
import {
  calculateOpenItems,
  calculateReport,
  type OpenReportItem,
  type ReportItem,
} from '../core/reports/calculateReport';
import {
  type HelperPeriods,
  OPEN_PERIODS_SCOPE,
  type ReportScope,
} from '../core/reports/reportPeriods';
import type { RecoveryChoices } from '../core/salary/allocateAdjustments';
import type { DateRange, Helper } from '../core/schema';
import { useAppData } from './useAppData';
import { useReportData } from './useReportData';
import { usePrecedingPeriods, useReportPeriods } from './useReportPeriods';
import { combineLoadStates, type Loadable } from './useStoredData';

const NO_HELPER_PERIODS: HelperPeriods[] = [];

/** Filters `helperPeriods` to open balances, the only way in which an earlier period changes pay. */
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

/** Returns the open periods and saved records of `helpers` in `scope`. Memoise both arguments. */
export function useReport(helpers: readonly Helper[], scope: ReportScope): Loadable<ReportItem[]> {
  const { value: helperPeriods, ...periodsState } = useReportPeriods(helpers, scope);
  const periodsWithBalance = usePeriodsWithOpenBalance(helperPeriods ?? NO_HELPER_PERIODS);
  const { value: precedingPeriods, ...precedingState } = usePrecedingPeriods(periodsWithBalance);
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
  return { ...combineLoadStates(periodsState, precedingState, dataState), value };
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

export function useOpenItem(
  helper: Helper,
  { startDate, endDate }: DateRange,
  choices?: RecoveryChoices,
): Loadable<OpenReportItem> {
  const periods = useMemo(() => [{ startDate, endDate }], [startDate, endDate]);
  const { value: items, ...loadState } = useOpenItems(helper, periods, choices);
  return { ...loadState, value: items?.[0] ?? null };
}
