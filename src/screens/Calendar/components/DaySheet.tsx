import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AttendanceRow } from '../../../components/attendance/AttendanceRow';
import { useAttendanceEditor } from '../../../components/attendance/useAttendanceEditor';
import { EmptyState } from '../../../components/EmptyState';
import { LoadFallback } from '../../../components/LoadFallback';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SPACING } from '../../../constants/tokens';
import { listHelpersInRange } from '../../../core/attendance/roster';
import { formatDate } from '../../../core/dates/formatDate';
import type { Helper, IsoDate } from '../../../core/schema';
import { useRoster } from '../../../hooks/useRoster';
import { DaySummary } from './DaySummary';

interface DaySheetProps {
  date: IsoDate;
  helpers: readonly Helper[];
  onClose: () => void;
}

export function DaySheet({ date, helpers, onClose }: DaySheetProps): ReactElement {
  const dayHelpers = listHelpersInRange(helpers, { startDate: date, endDate: date });
  const { roster, ...loadState } = useRoster(dayHelpers, date);
  const editor = useAttendanceEditor();
  return (
    <>
      <BottomSheet title={formatDate(date, 'full')} onClose={onClose} layout="list">
        {loadState.isLoaded ? (
          <FlashList
            data={dayHelpers}
            keyExtractor={(helper) => helper.id}
            renderItem={({ item }) => (
              <AttendanceRow helper={item} calendarDay={roster.calendarDay} editor={editor} />
            )}
            ListHeaderComponent={dayHelpers.length > 0 ? <DaySummary roster={roster} /> : null}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title="Nobody worked for you on this day"
                message="Choose another day, or restore a helper in Helpers."
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        ) : (
          <LoadFallback loadState={loadState} />
        )}
      </BottomSheet>
      {editor.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm, paddingBottom: SPACING.lg },
});
