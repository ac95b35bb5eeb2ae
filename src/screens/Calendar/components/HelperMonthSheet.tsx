import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelperMonthGrid } from '../../../components/attendance/HelperMonthGrid';
import { MAX_MONTH_GRID_HEIGHT } from '../../../components/calendar/MonthGrid';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SPACING } from '../../../constants/tokens';
import type { IsoMonth } from '../../../core/schema';
import { useHelper } from '../../../hooks/useAppData';

interface HelperMonthSheetProps {
  helperId: string;
  initialMonth: IsoMonth;
  onClose: () => void;
}

const LEGEND_HEIGHT = 60;

export function HelperMonthSheet({
  helperId,
  initialMonth,
  onClose,
}: HelperMonthSheetProps): ReactElement | null {
  const helper = useHelper(helperId);
  const [month, setMonth] = useState(initialMonth);
  if (!helper) return null;
  return (
    <BottomSheet title={helper.name} subtitle="Tap a day to change it" onClose={onClose}>
      <View style={styles.grid}>
        <HelperMonthGrid helper={helper} month={month} onMonthChange={setMonth} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A constant height prevents a layout shift between months of five and six weeks.
  grid: { minHeight: MAX_MONTH_GRID_HEIGHT + LEGEND_HEIGHT, marginHorizontal: -SPACING.sm },
});
