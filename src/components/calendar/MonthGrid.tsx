import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import type { IsoDate, IsoMonth } from '../../core/schema';
import { useCurrentDate, useSettings } from '../../hooks/useAppData';
import { Text } from '../Text';
import { type DateLimits, isWithinLimits } from './dateLimits';
import { DayCell, type DayDecoration } from './DayCell';
import { listMonthWeeks, listWeekdayNames } from './monthLayout';
import { MonthStepper } from './MonthStepper';
import { MonthSwipeArea } from './MonthSwipeArea';

interface MonthGridProps extends DateLimits {
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
  onDayPress: (date: IsoDate) => void;
  selectedDate?: IsoDate;
  getDayDecoration?: (date: IsoDate) => DayDecoration;
}

/** The month row, six weeks of the smallest cells, and the weekday names. */
export const MAX_MONTH_GRID_HEIGHT = 7 * MIN_TOUCH_SIZE + SPACING.xxl;

/** A month of days with arrows, swiping and a jump to any month. Days outside the limits are disabled. */
export function MonthGrid({
  month,
  onMonthChange,
  onDayPress,
  selectedDate,
  getDayDecoration,
  ...limits
}: MonthGridProps): ReactElement {
  const { weekStart } = useSettings();
  const currentDate = useCurrentDate();

  function renderCell(date: IsoDate | null, columnIndex: number): ReactElement {
    if (!date) return <View key={columnIndex} style={styles.column} />;
    return (
      <DayCell
        // Remounting cancels the press that began a swipe, which would open a day of the new month.
        key={date}
        date={date}
        isCurrentDate={date === currentDate}
        isSelected={date === selectedDate}
        disabled={!isWithinLimits(date, limits)}
        onPress={onDayPress}
        {...getDayDecoration?.(date)}
      />
    );
  }

  return (
    <View>
      <MonthStepper month={month} onChange={onMonthChange} {...limits} />
      <MonthSwipeArea month={month} onChange={onMonthChange} {...limits}>
        <View aria-hidden style={[styles.row, styles.weekdayRow]}>
          {listWeekdayNames(weekStart).map((name) => (
            <Text
              key={name}
              variant="footnote"
              color="muted"
              align="center"
              maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
              style={styles.column}
            >
              {name.slice(0, 3)}
            </Text>
          ))}
        </View>
        {listMonthWeeks(month, weekStart).map((week, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {week.map(renderCell)}
          </View>
        ))}
      </MonthSwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdayRow: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
