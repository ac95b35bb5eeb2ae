import type { ReactElement } from 'react';

import { AttendanceRow } from '../../../components/attendance/AttendanceRow';
import { useAttendanceEditor } from '../../../components/attendance/useAttendanceEditor';
import { EmptyState } from '../../../components/EmptyState';
import { LoadFallback } from '../../../components/LoadFallback';
import { ListSheet } from '../../../components/overlays/ListSheet';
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

  function renderListHeader(): ReactElement {
    if (!loadState.isLoaded) return <LoadFallback loadState={loadState} />;
    if (dayHelpers.length > 0) return <DaySummary roster={roster} />;
    return (
      <EmptyState
        icon="people-outline"
        title="Nobody worked for you on this day"
        message="Choose another day, or restore a helper in Helpers."
      />
    );
  }

  return (
    <>
      <ListSheet
        title={formatDate(date, 'full')}
        listHeader={renderListHeader()}
        items={loadState.isLoaded ? dayHelpers : []}
        getItemKey={(helper) => helper.id}
        renderItem={(helper) => (
          <AttendanceRow helper={helper} calendarDay={roster.calendarDay} editor={editor} />
        )}
        onClose={onClose}
      />
      {editor.sheet}
    </>
  );
}
