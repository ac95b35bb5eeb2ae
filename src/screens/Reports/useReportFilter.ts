import { useMemo, useState } from 'react';

import { getMonth, getMonthRange } from '../../core/dates/calendar';
import type { ReportScope } from '../../core/reports/reportPeriods';
import type { DateRange, IsoMonth } from '../../core/schema';
import { useCurrentDate, useHelper } from '../../hooks/useAppData';
import type { TabParamList } from '../../navigation/routes';

export type PeriodMode = 'month' | 'due' | 'sinceLastClose' | 'dates';

interface FilterValues {
  /** Undefined selects all helpers. */
  helperId: string | undefined;
  periodMode: PeriodMode;
  month: IsoMonth;
  dateRange: DateRange;
}

export interface ReportFilter extends FilterValues {
  scope: ReportScope;
  updateFilter: (changes: Partial<FilterValues>) => void;
}

/** Holds only what the user chose, so that the default month and dates follow the current date. */
export function useReportFilter(routeParams: TabParamList['Reports']): ReportFilter {
  const currentDate = useCurrentDate();
  const [choices, setChoices] = useState<Partial<FilterValues>>({ periodMode: routeParams?.scope });

  const [previousParams, setPreviousParams] = useState(routeParams);
  if (routeParams !== previousParams) {
    setPreviousParams(routeParams);
    if (routeParams) setChoices({ periodMode: routeParams.scope });
  }

  const helperId = useHelper(choices.helperId)?.id;
  return useMemo(() => {
    const currentMonth = getMonth(currentDate);
    const {
      periodMode = 'month',
      month = currentMonth,
      dateRange = { ...getMonthRange(currentMonth), endDate: currentDate },
    } = choices;
    const values = { helperId, periodMode, month, dateRange };
    return {
      ...values,
      scope: getScope(values),
      updateFilter: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
    };
  }, [choices, helperId, currentDate]);
}

function getScope({ periodMode, month, dateRange }: FilterValues): ReportScope {
  if (periodMode === 'month') return { kind: 'range', range: getMonthRange(month) };
  if (periodMode === 'dates') return { kind: 'range', range: dateRange };
  return { kind: periodMode };
}
