import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { BORDER_WIDTH, SPACING } from '../../../constants/tokens';
import { getDayOfMonth } from '../../../core/dates/calendar';
import type { IsoDate, IsoMonth } from '../../../core/schema';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { WeekColumns } from './WeekColumns';

export function GridAxis({ month }: { month: IsoMonth }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis}>
      <WeekColumns
        month={month}
        renderWeek={(dates) => (
          <View style={styles.week}>
            <Text
              variant="footnoteStrong"
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {formatDaySpan(dates)}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

/** Returns "8–14", or "31" for a single date. */
function formatDaySpan(dates: readonly IsoDate[]): string {
  const days = dates.map(getDayOfMonth);
  return days.length === 1 ? String(days[0]) : `${days[0]}–${days.at(-1)}`;
}

const useStyles = createStyleHook((colors) => ({
  axis: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  week: {
    flex: 1,
    alignItems: 'center',
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
  },
  // Wider than a partial week, and centred on it.
  label: { width: 48 },
}));
