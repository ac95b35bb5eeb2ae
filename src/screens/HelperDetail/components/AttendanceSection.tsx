import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelperMonthGrid } from '../../../components/attendance/HelperMonthGrid';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ExpandableText } from '../../../components/ExpandableText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { summarizeMonth } from '../../../core/attendance/monthSummary';
import { getMonthRange } from '../../../core/dates/calendar';
import { formatDate, formatDateRange } from '../../../core/dates/formatDate';
import { intersectRanges } from '../../../core/dates/ranges';
import { listClosedRanges } from '../../../core/periods/closedRanges';
import type { Helper, IsoMonth } from '../../../core/schema';
import { usePeriodContext } from '../../../hooks/useAppData';
import { useAttendanceDays } from '../../../hooks/useStoredData';
import { MonthCounts } from './MonthCounts';

interface AttendanceSectionProps {
  helper: Helper;
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
}

export function AttendanceSection({
  helper,
  month,
  onMonthChange,
}: AttendanceSectionProps): ReactElement {
  const { closedRanges, currentDate } = usePeriodContext();
  const monthRange = getMonthRange(month);
  const attendanceDays = useAttendanceDays(monthRange).value;
  const summary = attendanceDays && summarizeMonth(helper, month, attendanceDays, currentDate);
  const closedParts = listClosedRanges(closedRanges, helper.id).flatMap(
    (range) => intersectRanges(range, monthRange) ?? [],
  );

  return (
    <>
      <SectionHeading title="Attendance" />
      <Card style={styles.card}>
        <HelperMonthGrid helper={helper} month={month} onMonthChange={onMonthChange} />
        {summary ? (
          <View style={styles.summary}>
            <MonthCounts {...summary} />
            {closedParts.map((range) => (
              <TagGroup key={range.startDate}>
                <Tag icon="lock-closed" label={`Closed: ${formatDateRange(range)}`} />
              </TagGroup>
            ))}
            {summary.notes.length > 0 ? <Divider /> : null}
            {summary.notes.map(({ date, note }) => (
              <View key={date}>
                <Text variant="footnoteStrong" color="muted">
                  {formatDate(date, 'weekdayDayMonth')}
                </Text>
                <ExpandableText text={note} />
              </View>
            ))}
          </View>
        ) : null}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
