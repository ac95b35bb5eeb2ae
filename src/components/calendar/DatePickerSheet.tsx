import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getMonth } from '../../core/dates/calendar';
import type { IsoDate } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { clampDate, type DateLimits, isWithinLimits } from './dateLimits';
import { MAX_MONTH_GRID_HEIGHT, MonthGrid } from './MonthGrid';

interface DatePickerSheetProps extends DateLimits {
  title: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  value,
  onChange,
  onClose,
  ...limits
}: DatePickerSheetProps): ReactElement {
  const currentDate = useCurrentDate();
  const [month, setMonth] = useState(getMonth(clampDate(value, limits)));

  function selectDate(date: IsoDate): void {
    onClose();
    onChange(date);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          selectedDate={value}
          onDayPress={selectDate}
          {...limits}
        />
      </View>
      {isWithinLimits(currentDate, limits) ? (
        <Button label="Today" variant="dashed" onPress={() => selectDate(currentDate)} />
      ) : null}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A constant height prevents a layout shift between months of five and six weeks.
  grid: { minHeight: MAX_MONTH_GRID_HEIGHT, marginHorizontal: -SPACING.sm },
});
