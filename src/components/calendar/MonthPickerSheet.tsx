import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { listMonths } from '../../core/dates/calendar';
import { formatDate, formatMonth } from '../../core/dates/formatDate';
import type { IsoMonth } from '../../core/schema';
import { Divider } from '../Divider';
import { ChoiceGrid } from '../fields/ChoiceGrid';
import { BottomSheet } from '../overlays/BottomSheet';
import { Stepper } from '../Stepper';
import { type DateLimits, isWithinLimits } from './dateLimits';

interface MonthPickerSheetProps extends DateLimits {
  value: IsoMonth;
  onChange: (month: IsoMonth) => void;
  onClose: () => void;
}

const YEARS_PER_PAGE = 8;

export function MonthPickerSheet({
  value,
  onChange,
  onClose,
  ...limits
}: MonthPickerSheetProps): ReactElement {
  const [selectedYear, setSelectedYear] = useState(Number(value.slice(0, 4)));
  const [lastYear, setLastYear] = useState(selectedYear);
  const firstYear = lastYear - YEARS_PER_PAGE + 1;

  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);
  const yearOptions = years.map((year) => ({
    value: year,
    label: String(year),
    disabled: !isWithinLimits(String(year), limits),
  }));
  const monthOptions = listMonths({
    startDate: `${selectedYear}-01-01`,
    endDate: `${selectedYear}-12-31`,
  }).map((month) => ({
    value: month,
    label: formatDate(`${month}-01`, 'shortMonth'),
    accessibilityLabel: formatMonth(month),
    disabled: !isWithinLimits(month, limits),
  }));

  function selectMonth(month: IsoMonth): void {
    onClose();
    onChange(month);
  }

  return (
    <BottomSheet title="Go to month" onClose={onClose}>
      <View>
        <Stepper
          title={`${firstYear}–${lastYear}`}
          unit="years"
          hasPrevious={isWithinLimits(String(firstYear - 1), limits)}
          hasNext={isWithinLimits(String(lastYear + 1), limits)}
          onStep={(offset) => setLastYear(lastYear + offset * YEARS_PER_PAGE)}
        />
        <ChoiceGrid
          accessibilityLabel="Year"
          options={yearOptions}
          value={selectedYear}
          onChange={setSelectedYear}
          maxColumnCount={4}
        />
      </View>
      <Divider />
      <ChoiceGrid
        accessibilityLabel="Month"
        options={monthOptions}
        value={value}
        onChange={selectMonth}
        maxColumnCount={4}
      />
    </BottomSheet>
  );
}
