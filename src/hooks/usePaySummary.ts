import { useMemo } from 'react';

import { type PaySummary, splitAtDuePeriods, summarizePay } from '../core/reports/paySummary';
import type { Helper, Ledger } from '../core/schema';
import { useCurrentDate } from './useAppData';
import { useOpenItems } from './useReport';
import { useHelperPeriods } from './useReportPeriods';
import { combineLoadStates, type Loadable } from './useStoredData';

export function usePaySummary(helper: Helper, ledger: Ledger): Loadable<PaySummary> {
  const currentDate = useCurrentDate();
  const { value: openPeriods, ...openState } = useHelperPeriods(helper, 'unclosed');
  const { value: duePeriods, ...dueState } = useHelperPeriods(helper, 'due');
  const periods = useMemo(
    () => (openPeriods && duePeriods ? splitAtDuePeriods(openPeriods, duePeriods) : []),
    [openPeriods, duePeriods],
  );
  const { value: items, ...itemsState } = useOpenItems(helper, periods);
  const value = useMemo(
    () =>
      openPeriods && duePeriods && items && summarizePay(ledger, items, duePeriods, currentDate),
    [openPeriods, duePeriods, items, ledger, currentDate],
  );
  return { ...combineLoadStates(openState, dueState, itemsState), value };
}
