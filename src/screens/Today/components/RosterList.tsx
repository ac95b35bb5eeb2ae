import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttendanceRow } from '../../../components/attendance/AttendanceRow';
import { useAttendanceEditor } from '../../../components/attendance/useAttendanceEditor';
import { Card } from '../../../components/Card';
import { LoadFallback } from '../../../components/LoadFallback';
import { LocationFilterBar } from '../../../components/LocationFilterBar';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import type { Helper } from '../../../core/schema';
import { useCurrentDate, useSelectedDate } from '../../../hooks/useAppData';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useLocationFilter } from '../../../hooks/useLocationFilter';
import { useRoster } from '../../../hooks/useRoster';
import { BackToTodayCard } from './BackToTodayCard';
import { BackupReminderCard } from './BackupReminderCard';
import { PayDueCard } from './PayDueCard';
import { SummaryCard } from './SummaryCard';

export function RosterList({ helpers }: { helpers: readonly Helper[] }): ReactElement {
  const selectedDate = useSelectedDate();
  const isCurrentDate = selectedDate === useCurrentDate();
  const { filteredHelpers, locationChips } = useLocationFilter(helpers);
  const { roster, ...loadState } = useRoster(filteredHelpers, selectedDate);
  const editor = useAttendanceEditor();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<Helper>>(null);
  useScrollToTop(listRef);

  return (
    <>
      {locationChips ? <LocationFilterBar {...locationChips} /> : null}
      <FlashList
        // A new location starts at the top, where its summary is.
        key={locationChips?.value}
        ref={listRef}
        data={loadState.isLoaded ? roster.helpers : []}
        keyExtractor={(helper) => helper.id}
        renderItem={({ item }) => (
          <Card style={styles.row}>
            <AttendanceRow helper={item} calendarDay={roster.calendarDay} editor={editor} />
          </Card>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {loadState.isLoaded ? <SummaryCard roster={roster} /> : null}
            {isCurrentDate ? <PayDueCard /> : <BackToTodayCard />}
            {isCurrentDate ? <BackupReminderCard /> : null}
          </View>
        }
        ListEmptyComponent={<LoadFallback loadState={loadState} />}
        ListFooterComponent={
          <Text variant="caption" color="muted" align="center" style={styles.hint}>
            Tap a status to change it. Hold it, or tap the name, for a note, half day, holiday or
            several days.
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
      {editor.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  row: { marginBottom: SPACING.sm, marginHorizontal: SPACING.lg, padding: 0 },
  hint: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
