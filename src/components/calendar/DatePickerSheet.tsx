import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';
import { getMonth } from '../../core/dates/calendar';
import type { IsoDate } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { clampDate, type DateLimits, isWithinLimits } from './dateLimits';
import { MonthGrid } from './MonthGrid';

interface DatePickerSheetProps extends DateLimits {
  title: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}

/** The month row, six weeks and the weekday names. A constant height keeps the arrows still. */
const MAX_GRID_HEIGHT = 7 * MIN_TOUCH_SIZE + SPACING.xxl;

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
  grid: { minHeight: MAX_GRID_HEIGHT, marginHorizontal: -SPACING.sm },
});
