import { getEarliestBackdate } from '../core/attendance/attendanceRules';
import { getLocalDate, getStartOfDay, shiftDate } from '../core/dates/calendar';
import { getMaxDate, getMinDate } from '../core/dates/ranges';
import type { IsoDate } from '../core/schema';
import type { Runtime } from './runtime';

/** Reads the clock and returns today's date. On a new date, the Today screen moves to it. */
export function refreshCurrentDate({ services, dateStore }: Runtime): IsoDate {
  const currentDate = getLocalDate(services.clock.getNow());
  if (currentDate !== dateStore.getState().currentDate) {
    dateStore.setState({ currentDate, selectedDate: currentDate });
  }
  return currentDate;
}

/** Shows `date` on the Today screen, limited to the range of its arrows. */
export function selectDate(runtime: Runtime, date: IsoDate): void {
  const currentDate = refreshCurrentDate(runtime);
  const selectedDate = getMinDate(getMaxDate(date, getEarliestBackdate(currentDate)), currentDate);
  runtime.dateStore.setState({ selectedDate });
}

export function selectCurrentDate(runtime: Runtime): void {
  runtime.dateStore.setState({ selectedDate: refreshCurrentDate(runtime) });
}

/** Refreshes the date at each midnight and return to the foreground. Returns the stop function. */
export function watchCurrentDate(runtime: Runtime): () => void {
  const { clock, appLifecycle } = runtime.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshAndSchedule(): void {
    const nextMidnight = getStartOfDay(shiftDate(refreshCurrentDate(runtime), 1));
    clearTimeout(timer);
    timer = setTimeout(refreshAndSchedule, nextMidnight.getTime() - clock.getNow().getTime());
  }

  refreshAndSchedule();
  const unsubscribe = appLifecycle.subscribeToForeground(refreshAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
