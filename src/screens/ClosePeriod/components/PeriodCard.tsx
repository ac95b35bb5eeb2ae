import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { DateRangeField } from '../../../components/fields/DateRangeField';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { SPACING } from '../../../constants/tokens';
import { formatDateRange } from '../../../core/dates/formatDate';
import { getEmploymentRange } from '../../../core/helpers/employment';
import type { DateRange, Helper } from '../../../core/schema';
import { useCurrentDate } from '../../../hooks/useAppData';

interface PeriodCardProps {
  helper: Helper;
  period: DateRange;
  onChange: (period: DateRange) => void;
}

export function PeriodCard({ helper, period, onChange }: PeriodCardProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { startDate, endDate } = getEmploymentRange(helper, useCurrentDate());
  if (isEditing) {
    return (
      <Card>
        <DateRangeField
          value={period}
          onChange={onChange}
          minDate={startDate}
          maxDate={endDate}
          hint="Other days stay open, to be paid later."
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.period}>
          {formatDateRange(period)}
        </Text>
        <TextButton
          label="Change dates"
          icon="calendar-outline"
          onPress={() => setIsEditing(true)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  period: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACING.sm },
});
