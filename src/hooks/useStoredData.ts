import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AttendanceDays } from '../core/attendance/attendanceDay';
import { listDates } from '../core/dates/calendar';
import type { AppError } from '../core/errors';
import type { DateRange, IsoDate, Ledger, SalaryRecord } from '../core/schema';
import { type DataRequest, isDataLoaded, loadData } from '../state/loadData';
import { useAppData } from './useAppData';
import { useRuntime } from './useRuntime';

export interface LoadState {
  isLoaded: boolean;
  /** Null while loading and once loaded. */
  error: AppError | null;
  retryLoad: () => void;
}

export interface Loadable<T> extends LoadState {
  /** Null until `isLoaded`. */
  value: T | null;
}

export function combineLoadStates(...loadStates: LoadState[]): LoadState {
  return {
    isLoaded: loadStates.every(({ isLoaded }) => isLoaded),
    error: loadStates.find(({ error }) => error !== null)?.error ?? null,
    retryLoad: () => loadStates.forEach(({ retryLoad }) => retryLoad()),
  };
}

/** Keeps `request` loaded in the data store. `request` must be memoised. */
export function useStoredData(request: DataRequest): LoadState {
  const runtime = useRuntime();
  const isLoaded = useAppData((data) => isDataLoaded(data, request));
  const [failure, setFailure] = useState<{ request: DataRequest; error: AppError } | null>(null);
  const error = !isLoaded && failure?.request === request ? failure.error : null;

  useEffect(() => {
    if (isLoaded || error) return;
    void loadData(runtime, request).then((result) => {
      if (!result.ok) setFailure({ request, error: result.error });
    });
  }, [runtime, request, isLoaded, error]);

  const retryLoad = useCallback(() => setFailure(null), []);
  return { isLoaded, error, retryLoad };
}

/** The value changes only when one of the memoised `dates` does. */
export function useAttendanceOnDates(dates: readonly IsoDate[]): Loadable<AttendanceDays> {
  const loadState = useStoredData(useMemo(() => ({ dates }), [dates]));
  const days = useAppData(
    useShallow((data) => dates.flatMap((date) => data.attendanceDays.get(date) ?? [])),
  );
  const attendanceDays = useMemo(() => new Map(days.map((day) => [day.date, day])), [days]);
  return { ...loadState, value: loadState.isLoaded ? attendanceDays : null };
}

export function useAttendanceDays({ startDate, endDate }: DateRange): Loadable<AttendanceDays> {
  return useAttendanceOnDates(
    useMemo(() => listDates({ startDate, endDate }), [startDate, endDate]),
  );
}

export function useLedger(helperId: string): Loadable<Ledger> {
  const loadState = useStoredData(useMemo(() => ({ ledgerHelperIds: [helperId] }), [helperId]));
  const ledger = useAppData((data) => data.ledgers.get(helperId));
  return { ...loadState, value: ledger ?? null };
}

/** The value is also null, with `isLoaded` true, once the record has been reopened. */
export function useSalaryRecord(helperId: string, salaryRecordId: string): Loadable<SalaryRecord> {
  const request = useMemo(
    () => ({ ledgerHelperIds: [helperId], salaryRecords: [{ id: salaryRecordId, helperId }] }),
    [helperId, salaryRecordId],
  );
  const loadState = useStoredData(request);
  const salaryRecord = useAppData((data) => data.salaryRecords.get(salaryRecordId));
  return { ...loadState, value: salaryRecord ?? null };
}
