import type { ReactElement } from 'react';

import { MonthStepper } from '../../../components/calendar/MonthStepper';
import { DateRangeField } from '../../../components/fields/DateRangeField';
import { FilterChipRow } from '../../../components/FilterChipRow';
import type { Option } from '../../../components/option';
import { getMinDate } from '../../../core/dates/ranges';
import { useCurrentDate, useHelpers } from '../../../hooks/useAppData';
import type { PeriodMode, ReportFilter } from '../useReportFilter';

const PERIOD_MODE_OPTIONS: readonly Option<PeriodMode>[] = [
  { value: 'month', label: 'Month' },
  { value: 'dates', label: 'Dates' },
  { value: 'due', label: 'Pay due' },
  { value: 'sinceLastClose', label: 'Since last close' },
];

export function ReportControls({ filter }: { filter: ReportFilter }): ReactElement {
  const { periodMode, month, dateRange, updateFilter } = filter;
  const maxDate = useCurrentDate();
  const minDate = useHelpers()
    .map((helper) => helper.startDate)
    .reduce(getMinDate, dateRange.startDate);

  return (
    <>
      <FilterChipRow
        options={PERIOD_MODE_OPTIONS}
        value={periodMode}
        onChange={(value) => updateFilter({ periodMode: value })}
      />
      {periodMode === 'month' ? (
        <MonthStepper
          month={month}
          minDate={minDate}
          maxDate={maxDate}
          onChange={(value) => updateFilter({ month: value })}
        />
      ) : null}
      {periodMode === 'dates' ? (
        <DateRangeField
          value={dateRange}
          minDate={minDate}
          maxDate={maxDate}
          onChange={(value) => updateFilter({ dateRange: value })}
        />
      ) : null}
    </>
  );
}
