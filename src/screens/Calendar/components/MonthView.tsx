import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { Card } from '../../../components/Card';
import { LoadErrorBanner } from '../../../components/LoadErrorBanner';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { getMonthRange, listMonthDays } from '../../../core/dates/calendar';
import type { IsoDate } from '../../../core/schema';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useAttendanceDays } from '../../../hooks/useStoredData';
import type { CalendarViewProps } from './calendarViewProps';
import { DaySheet } from './DaySheet';
import { getDayDecoration } from './getDayDecoration';
import { HelperFilter } from './HelperFilter';
import { MonthLegend } from './MonthLegend';

export function MonthView({ helpers, month, onMonthChange }: CalendarViewProps): ReactElement {
  const currentDate = useCurrentDate();
  const attendanceDays = useAttendanceDays(getMonthRange(month));
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [openedDate, setOpenedDate] = useState<IsoDate | null>(null);
  const selectedHelpers = helpers.filter((helper) => selectedIds.includes(helper.id));
  const otherHelpers = helpers.filter((helper) => !selectedIds.includes(helper.id));
  const visibleHelpers = selectedHelpers.length > 0 ? selectedHelpers : helpers;
  const loadedDays = listMonthDays(month).flatMap(
    ({ date }) => attendanceDays.value?.get(date) ?? [],
  );

  return (
    <ScreenScrollView>
      <HelperFilter
        helpers={helpers}
        selectedIds={selectedHelpers.map((helper) => helper.id)}
        onChange={setSelectedIds}
      />
      <LoadErrorBanner loadState={attendanceDays} />
      <Card style={styles.card}>
        <MonthGrid
          month={month}
          onMonthChange={onMonthChange}
          maxDate={currentDate}
          onDayPress={setOpenedDate}
          getDayDecoration={(date) =>
            getDayDecoration(
              visibleHelpers,
              date <= currentDate ? attendanceDays.value?.get(date) : undefined,
            )
          }
        />
        <MonthLegend helpers={visibleHelpers} attendanceDays={loadedDays} />
      </Card>
      <Text variant="caption" color="muted" align="center">
        Tap a day to see or change it. Swipe for other months.
      </Text>
      {openedDate ? (
        <DaySheet
          date={openedDate}
          helpers={[...selectedHelpers, ...otherHelpers]}
          onClose={() => setOpenedDate(null)}
        />
      ) : null}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
});
