import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_PRESENTATIONS } from '../../constants/dayStatuses';
import { SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import type { DisplayStatus } from '../../core/attendance/roster';
import { Text } from '../Text';

interface StatusLegendProps {
  statuses?: readonly DisplayStatus[];
  renderSymbol: (status: DisplayStatus) => ReactNode;
}

const DEFAULT_STATUSES = [
  'present',
  'halfDay',
  'absent',
  'leave',
  'holiday',
  'weeklyOff',
  'unmarked',
] as const;

/** Hidden from screen readers, which get each day's status in words. */
export function StatusLegend({
  statuses = DEFAULT_STATUSES,
  renderSymbol,
}: StatusLegendProps): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {statuses.map((status) => (
        <View key={status} style={styles.item}>
          {renderSymbol(status)}
          <Text variant="footnote" color="muted" maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}>
            {STATUS_PRESENTATIONS[status].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.sm,
    columnGap: SPACING.md,
    padding: SPACING.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
