import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMonthWeeks } from '../../../components/calendar/monthLayout';
import { SPACING } from '../../../constants/tokens';
import type { IsoDate, IsoMonth } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { MARK_HEIGHT } from './StatusMark';

interface WeekColumnsProps {
  month: IsoMonth;
  renderWeek: (dates: IsoDate[]) => ReactNode;
}

/** A column for each week, as wide as its days. The grid's axis and rows share it, so they align. */
export function WeekColumns({ month, renderWeek }: WeekColumnsProps): ReactElement {
  const { weekStart } = useSettings();
  const weeks = listMonthWeeks(month, weekStart).map((cells) =>
    cells.filter((date) => date !== null),
  );
  return (
    <View style={styles.row}>
      {weeks.map((dates, index) => (
        <View key={index} style={[styles.week, { flex: dates.length }]}>
          {renderWeek(dates)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MARK_HEIGHT, flexDirection: 'row', gap: SPACING.xs },
  week: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
