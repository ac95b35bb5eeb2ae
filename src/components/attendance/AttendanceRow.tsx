import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getDayNote } from '../../core/attendance/attendanceDay';
import { getDisplayStatus } from '../../core/attendance/roster';
import type { CalendarDay } from '../../core/dates/calendar';
import { isDateClosed } from '../../core/periods/closedRanges';
import type { Helper } from '../../core/schema';
import { useAppData } from '../../hooks/useAppData';
import { ColorDot } from '../ColorDot';
import { HelperTitle } from '../HelperTitle';
import { Icon, type IconName } from '../Icon';
import { joinLabels } from '../joinLabels';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { StatusChip } from './StatusChip';
import type { AttendanceEditor } from './useAttendanceEditor';

interface AttendanceRowProps {
  helper: Helper;
  calendarDay: CalendarDay;
  editor: AttendanceEditor;
}

/** Subscribes to its own status and note, so that marking one helper renders one row. */
export function AttendanceRow({ helper, calendarDay, editor }: AttendanceRowProps): ReactElement {
  const { date } = calendarDay;
  const status = useAppData((data) =>
    getDisplayStatus(helper, calendarDay, data.attendanceDays.get(date)),
  );
  const note = useAppData((data) => getDayNote(data.attendanceDays.get(date), helper.id));
  const isClosed = useAppData((data) => isDateClosed(data.closedRanges, helper.id, date));
  const helperDay = { helperId: helper.id, date };

  return (
    <View testID={`attendance-row-${helper.id}`} style={styles.row}>
      <Pressable
        accessibilityLabel={joinLabels([
          helper.name,
          helper.category,
          helper.location,
          note && `note: ${note}`,
        ])}
        accessibilityHint="Opens the note and all statuses"
        onPress={() => editor.openSheet(helperDay)}
        onLongPress={() => editor.openSheet(helperDay)}
        style={styles.helperButton}
      >
        <ColorDot color={helper.color} />
        <View style={styles.labels}>
          <HelperTitle helper={helper} />
          {note ? <DetailLine icon="chatbox-outline" text={note} /> : null}
          {isClosed ? <DetailLine icon="lock-closed-outline" text="Pay closed" /> : null}
        </View>
      </Pressable>
      <StatusChip
        labelPrefix={helper.name}
        status={status}
        isClosed={isClosed}
        onPress={() => editor.cycleStatus(helperDay)}
        onLongPress={() => editor.openSheet(helperDay)}
      />
    </View>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size="xs" color="muted" />
      <Text variant="footnote" color="muted" numberOfLines={2} style={styles.labels}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  helperButton: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  labels: { flex: 1 },
  detailLine: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
});
