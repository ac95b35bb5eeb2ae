import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AppData } from '../core/appData';
import { indexHelpers, sortHelpersByName } from '../core/helpers/helperLists';
import type { PeriodContext } from '../core/periods/payPeriods';
import type { Helper, IsoDate, Settings } from '../core/schema';
import { useRuntime } from './useRuntime';

/** `selector` must return a value with a stable identity. */
export function useAppData<T>(selector: (data: AppData) => T): T {
  return useStore(useRuntime().dataStore, selector);
}

export function useSettings(): Settings {
  return useAppData((data) => data.settings);
}

/** Returns every helper, archived ones included, sorted by name. */
export function useHelpers(): Helper[] {
  const helpers = useAppData((data) => data.helpers);
  return useMemo(() => sortHelpersByName(helpers), [helpers]);
}

/** Returns undefined once the helper has been deleted. */
export function useHelper(helperId: string | undefined): Helper | undefined {
  return useAppData((data) =>
    helperId === undefined ? undefined : indexHelpers(data.helpers).get(helperId),
  );
}

export function useCurrentDate(): IsoDate {
  return useStore(useRuntime().dateStore, (state) => state.currentDate);
}

export function useSelectedDate(): IsoDate {
  return useStore(useRuntime().dateStore, (state) => state.selectedDate);
}

export function usePeriodContext(): PeriodContext {
  const helpers = useAppData((data) => data.helpers);
  const closedRanges = useAppData((data) => data.closedRanges);
  const weekStart = useAppData((data) => data.settings.weekStart);
  const currentDate = useCurrentDate();
  return useMemo(
    () => ({ helpers, closedRanges, weekStart, currentDate }),
    [helpers, closedRanges, weekStart, currentDate],
  );
}
