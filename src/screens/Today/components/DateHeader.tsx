import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TabHeader } from '../../../components/TabHeader';
import { RADIUS, SHADOW } from '../../../constants/tokens';
import { getEarliestBackdate } from '../../../core/attendance/attendanceRules';
import { countDays, shiftDate } from '../../../core/dates/calendar';
import { formatDate } from '../../../core/dates/formatDate';
import type { IsoDate } from '../../../core/schema';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { useCurrentDate, useSelectedDate } from '../../../hooks/useAppData';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectDate } from '../../../state/currentDate';
import { loadData } from '../../../state/loadData';

export function DateHeader({ hasArrows }: { hasArrows: boolean }): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const selectedDate = useSelectedDate();
  if (!hasArrows) return <TabHeader title="Today" subtitle={formatDate(currentDate, 'full')} />;

  async function stepDate(dayCount: number): Promise<void> {
    const date = shiftDate(selectedDate, dayCount);
    // Loading first keeps the list and its scroll offset on screen. The list reports a failure.
    await loadData(runtime, { dates: [date] });
    selectDate(runtime, date);
  }

  return (
    <TabHeader
      title={formatRelativeDate(selectedDate, currentDate)}
      subtitle={formatDate(selectedDate, 'full')}
      trailing={
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-back"
            accessibilityLabel="Previous day"
            disabled={selectedDate <= getEarliestBackdate(currentDate)}
            onPress={() => stepDate(-1)}
          />
          <IconButton
            icon="chevron-forward"
            accessibilityLabel="Next day"
            disabled={selectedDate >= currentDate}
            onPress={() => stepDate(1)}
          />
        </View>
      }
    />
  );
}

function formatRelativeDate(date: IsoDate, currentDate: IsoDate): string {
  const elapsedDayCount = countDays({ startDate: date, endDate: currentDate }) - 1;
  if (elapsedDayCount === 0) return 'Today';
  return elapsedDayCount === 1 ? 'Yesterday' : `${elapsedDayCount} days ago`;
}

const useStyles = createStyleHook((colors) => ({
  // Aligned to the top, so that the arrows do not move when a long date wraps.
  arrows: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
