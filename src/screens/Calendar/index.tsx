import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { LocationFilterBar } from '../../components/LocationFilterBar';
import { NoHelpersScreen } from '../../components/NoHelpersScreen';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { listHelpersInRange } from '../../core/attendance/roster';
import { getMonthRange } from '../../core/dates/calendar';
import { useHelpers } from '../../hooks/useAppData';
import { useLocationFilter } from '../../hooks/useLocationFilter';
import { GridView } from './components/GridView';
import { MonthView } from './components/MonthView';
import { useVisibleMonth } from './useVisibleMonth';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'grid', label: 'Grid' },
] as const;

export function CalendarScreen(): ReactElement {
  const helpers = useHelpers();
  const [view, setView] = useState<'month' | 'grid'>('month');
  const [month, setMonth] = useVisibleMonth();
  const monthHelpers = useMemo(
    () => listHelpersInRange(helpers, getMonthRange(month)),
    [helpers, month],
  );
  const { filteredHelpers, locationChips } = useLocationFilter(monthHelpers);

  if (helpers.length === 0) {
    return (
      <NoHelpersScreen
        title="Calendar"
        message="Add a helper and mark a few days. The calendar then shows who came on each day."
      />
    );
  }

  const SelectedView = view === 'month' ? MonthView : GridView;
  return (
    <Screen>
      <TabHeader
        title="Calendar"
        trailing={
          <View style={styles.viewControl}>
            <SegmentedControl
              accessibilityLabel="View"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
          </View>
        }
      />
      {locationChips ? <LocationFilterBar {...locationChips} /> : null}
      {/* A new location resets the view's scroll offset and helper selection. */}
      <SelectedView
        key={locationChips?.value}
        helpers={filteredHelpers}
        month={month}
        onMonthChange={setMonth}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { width: 140 },
});
