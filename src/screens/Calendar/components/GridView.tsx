import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLegend } from '../../../components/attendance/StatusLegend';
import { MonthStepper } from '../../../components/calendar/MonthStepper';
import { MonthSwipeArea } from '../../../components/calendar/MonthSwipeArea';
import { EmptyState } from '../../../components/EmptyState';
import { LoadErrorBanner } from '../../../components/LoadErrorBanner';
import { SPACING } from '../../../constants/tokens';
import { getMonthRange } from '../../../core/dates/calendar';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useAttendanceDays } from '../../../hooks/useStoredData';
import type { CalendarViewProps } from './calendarViewProps';
import { GridAxis } from './GridAxis';
import { GridRow } from './GridRow';
import { HelperMonthSheet } from './HelperMonthSheet';
import { StatusMark } from './StatusMark';

/** A row for each helper and a column for each day. The whole month fits the screen's width. */
export function GridView({ helpers, month, onMonthChange }: CalendarViewProps): ReactElement {
  const currentDate = useCurrentDate();
  const paddingBottom = useBottomPadding();
  const attendanceDays = useAttendanceDays(getMonthRange(month));
  const [openedHelperId, setOpenedHelperId] = useState<string | null>(null);

  return (
    <>
      <View style={styles.header}>
        <LoadErrorBanner loadState={attendanceDays} />
        <MonthStepper month={month} onChange={onMonthChange} maxDate={currentDate} />
        <StatusLegend renderSymbol={(status) => <StatusMark status={status} />} />
        <GridAxis month={month} />
      </View>
      <MonthSwipeArea
        month={month}
        onChange={onMonthChange}
        maxDate={currentDate}
        style={styles.list}
      >
        <FlashList
          data={helpers}
          keyExtractor={(helper) => helper.id}
          renderItem={({ item }) => (
            <GridRow
              helper={item}
              month={month}
              attendanceDays={attendanceDays.value}
              onPress={() => setOpenedHelperId(item.id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title="Nobody worked for you in this month"
              message="Choose another month, or restore a helper in Helpers."
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
        />
      </MonthSwipeArea>
      {openedHelperId ? (
        <HelperMonthSheet
          helperId={openedHelperId}
          initialMonth={month}
          onClose={() => setOpenedHelperId(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  list: { flex: 1 },
});
