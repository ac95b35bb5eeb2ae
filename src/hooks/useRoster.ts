import { useMemo } from 'react';

import { type Roster, type RosterSummary, summarizeRoster } from '../core/attendance/roster';
import { getWeekday } from '../core/dates/calendar';
import type { Helper, IsoDate } from '../core/schema';
import { useAppData } from './useAppData';
import { type LoadState, useStoredData } from './useStoredData';

/** Loads `date` without subscribing to its entries, so that marking a helper does not render the list. */
export function useRoster(
  helpers: readonly Helper[],
  date: IsoDate,
): LoadState & { roster: Roster } {
  const loadState = useStoredData(useMemo(() => ({ dates: [date] }), [date]));
  const calendarDay = useMemo(() => ({ date, weekday: getWeekday(date) }), [date]);
  return { ...loadState, roster: { calendarDay, helpers } };
}

export function useRosterSummary(roster: Roster): RosterSummary {
  const attendanceDay = useAppData((data) => data.attendanceDays.get(roster.calendarDay.date));
  const closedRanges = useAppData((data) => data.closedRanges);
  return summarizeRoster(roster, attendanceDay, closedRanges);
}
