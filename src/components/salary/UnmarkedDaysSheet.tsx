import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getDayStatus } from '../../core/attendance/attendanceDay';
import { formatDate } from '../../core/dates/formatDate';
import type { UnmarkedDay } from '../../core/reports/reportItems';
import { formatCount } from '../../core/text';
import { useAppData } from '../../hooks/useAppData';
import { StatusChip } from '../attendance/StatusChip';
import { useAttendanceEditor, type AttendanceEditor } from '../attendance/useAttendanceEditor';
import { Button } from '../Button';
import { ColorDot } from '../ColorDot';
import { ListSheet } from '../overlays/ListSheet';
import { Text } from '../Text';

interface UnmarkedDaysSheetProps {
  days: readonly UnmarkedDay[];
  /** How many of `days` are still unmarked. */
  remainingDayCount: number;
  onMarkRemainingDays: () => Promise<void>;
  onClose: () => void;
}

export function UnmarkedDaysSheet({
  days,
  remainingDayCount,
  onMarkRemainingDays,
  onClose,
}: UnmarkedDaysSheetProps): ReactElement {
  const editor = useAttendanceEditor();
  const hasRemainingDays = remainingDayCount > 0;
  return (
    <>
      <ListSheet
        title="Unmarked days"
        subtitle={hasRemainingDays ? 'Tap a status to change it' : 'Every day is marked'}
        items={days}
        getItemKey={({ helper, date }) => `${helper.id}/${date}`}
        renderItem={(day) => <DayRow {...day} editor={editor} />}
        onClose={onClose}
        footer={
          hasRemainingDays ? (
            <Button
              label={`Mark ${formatCount(remainingDayCount, 'day')} present`}
              onPress={onMarkRemainingDays}
            />
          ) : (
            <Button label="Done" onPress={onClose} />
          )
        }
      />
      {editor.sheet}
    </>
  );
}

function DayRow({
  helper,
  date,
  editor,
}: UnmarkedDay & { editor: AttendanceEditor }): ReactElement {
  const status = useAppData((data) => getDayStatus(data.attendanceDays.get(date), helper.id));
  const dateText = formatDate(date, 'weekdayDayMonth');
  const helperDay = { helperId: helper.id, date };
  return (
    <View style={styles.row}>
      <ColorDot color={helper.color} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {helper.name}
        </Text>
        <Text variant="caption" color="muted">
          {dateText}
        </Text>
      </View>
      <StatusChip
        labelPrefix={`${helper.name}, ${dateText}`}
        status={status}
        isClosed={false}
        onPress={() => editor.cycleStatus(helperDay)}
        onLongPress={() => editor.openSheet(helperDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  labels: { flex: 1, paddingLeft: SPACING.md },
});
