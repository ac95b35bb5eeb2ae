import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusIcon } from '../../../components/attendance/StatusIcon';
import { Card } from '../../../components/Card';
import { ColorDot } from '../../../components/ColorDot';
import { joinLabels } from '../../../components/joinLabels';
import { Text } from '../../../components/Text';
import { STATUS_PRESENTATIONS } from '../../../constants/dayStatuses';
import { SPACING } from '../../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../../constants/typography';
import type { AttendanceDays } from '../../../core/attendance/attendanceDay';
import { countStatuses, getDisplayStatus } from '../../../core/attendance/roster';
import { getDayOfMonth, listMonthDays } from '../../../core/dates/calendar';
import { ATTENDANCE_STATUSES, type Helper, type IsoMonth } from '../../../core/schema';
import { useCurrentDate } from '../../../hooks/useAppData';
import { StatusMark } from './StatusMark';
import { WeekColumns } from './WeekColumns';

interface GridRowProps {
  helper: Helper;
  month: IsoMonth;
  /** Null while the month loads. */
  attendanceDays: AttendanceDays | null;
  onPress: () => void;
}

const VISIBLE_STATUSES = ['present', 'absent', 'leave'] as const;
const ANNOUNCED_STATUSES = [...ATTENDANCE_STATUSES, 'unmarked'] as const;

export function GridRow({ helper, month, attendanceDays, onPress }: GridRowProps): ReactElement {
  const currentDate = useCurrentDate();
  const elapsedDays = listMonthDays(month).filter(({ date }) => date <= currentDate);
  const statuses = attendanceDays
    ? elapsedDays.map((day) => getDisplayStatus(helper, day, attendanceDays.get(day.date)))
    : [];
  const counts = countStatuses(statuses);
  const countLabels = ANNOUNCED_STATUSES.filter((status) => counts[status] > 0).map(
    (status) => `${STATUS_PRESENTATIONS[status].label}: ${counts[status]}`,
  );

  return (
    <Card
      accessibilityLabel={joinLabels([helper.name, ...countLabels])}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <ColorDot color={helper.color} size={10} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {helper.name}
        </Text>
        {VISIBLE_STATUSES.map((status) => (
          <View key={status} style={styles.count}>
            <StatusIcon status={status} />
            <Text
              variant="footnoteStrong"
              color="muted"
              maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
            >
              {attendanceDays ? counts[status] : '–'}
            </Text>
          </View>
        ))}
      </View>
      <WeekColumns
        month={month}
        renderWeek={(dates) =>
          dates.map((date) => (
            <StatusMark key={date} status={statuses[getDayOfMonth(date) - 1] ?? 'notEmployed'} />
          ))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  count: { minWidth: 26, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
