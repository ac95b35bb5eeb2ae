import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_PRESENTATIONS } from '../../constants/dayStatuses';
import { ICON_SIZE, SPACING } from '../../constants/tokens';
import { getDayNote } from '../../core/attendance/attendanceDay';
import { getDisplayStatus } from '../../core/attendance/roster';
import { getMonthRange, getWeekday } from '../../core/dates/calendar';
import type { Helper, IsoDate, IsoMonth } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import { useAttendanceDays } from '../../hooks/useStoredData';
import type { DayDecoration } from '../calendar/DayCell';
import { MonthGrid } from '../calendar/MonthGrid';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { LoadErrorBanner } from '../LoadErrorBanner';
import { StatusIcon } from './StatusIcon';
import { StatusLegend } from './StatusLegend';
import { useAttendanceEditor } from './useAttendanceEditor';

interface HelperMonthGridProps {
  helper: Helper;
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
}

/** One helper's month with its legend. It loads the month, and a tap on a day edits that day. */
export function HelperMonthGrid({
  helper,
  month,
  onMonthChange,
}: HelperMonthGridProps): ReactElement {
  const currentDate = useCurrentDate();
  const attendanceDays = useAttendanceDays(getMonthRange(month));
  const editor = useAttendanceEditor();

  function getDayDecoration(date: IsoDate): DayDecoration {
    const attendanceDay = attendanceDays.value?.get(date);
    if (!attendanceDay || date > currentDate) return { content: <View style={styles.icons} /> };

    const status = getDisplayStatus(helper, { date, weekday: getWeekday(date) }, attendanceDay);
    const hasNote = getDayNote(attendanceDay, helper.id) !== null;
    return {
      tone: STATUS_PRESENTATIONS[status].tone,
      description: joinLabels([STATUS_PRESENTATIONS[status].label, hasNote && 'has a note']),
      content: (
        <View style={styles.icons}>
          <StatusIcon status={status} />
          {hasNote ? <Icon name="chatbox-outline" size="xs" color="muted" /> : null}
        </View>
      ),
    };
  }

  return (
    <View style={styles.container}>
      <LoadErrorBanner loadState={attendanceDays} />
      <MonthGrid
        month={month}
        onMonthChange={onMonthChange}
        maxDate={currentDate}
        getDayDecoration={getDayDecoration}
        onDayPress={(date) => editor.openSheet({ helperId: helper.id, date })}
      />
      <StatusLegend renderSymbol={(status) => <StatusIcon status={status} />} />
      {editor.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  icons: { height: ICON_SIZE.sm, flexDirection: 'row', alignItems: 'center' },
});
