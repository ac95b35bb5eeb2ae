import { useMemo } from 'react';

import { listRequiredDates, type ReportData } from '../core/reports/calculatePeriodSalary';
import { listScopeRecords } from '../core/reports/calculateReport';
import type { HelperPeriods, ReportScope } from '../core/reports/reportPeriods';
import { useAppData, useCurrentDate, useSettings } from './useAppData';
import {
  combineLoadStates,
  type Loadable,
  useAttendanceOnDates,
  useStoredData,
} from './useStoredData';

/** Loads the attendance, ledgers and saved records that `helperPeriods` and `scope` need. */
export function useReportData(
  helperPeriods: readonly HelperPeriods[],
  scope: ReportScope,
): Loadable<ReportData> {
  const settings = useSettings();
  const currentDate = useCurrentDate();
  const closedRanges = useAppData((data) => data.closedRanges);
  const ledgers = useAppData((data) => data.ledgers);
  const salaryRecords = useAppData((data) => data.salaryRecords);

  const dates = useMemo(
    () => listRequiredDates(helperPeriods.flatMap(({ periods }) => periods)),
    [helperPeriods],
  );
  const ledgerRequest = useMemo(() => {
    const ledgerHelperIds = helperPeriods.map(({ helper }) => helper.id);
    const loadedLedgers = ledgerHelperIds.flatMap((helperId) => ledgers.get(helperId) ?? []);
    const scopeRecords = loadedLedgers.flatMap((ledger) => listScopeRecords(ledger, scope));
    return { ledgerHelperIds, salaryRecords: scopeRecords };
  }, [helperPeriods, ledgers, scope]);

  const attendance = useAttendanceOnDates(dates);
  const loadState = combineLoadStates(attendance, useStoredData(ledgerRequest));
  const attendanceDays = loadState.isLoaded ? attendance.value : null;
  const value = useMemo(
    () =>
      attendanceDays && {
        settings,
        closedRanges,
        attendanceDays,
        ledgers,
        salaryRecords,
        currentDate,
      },
    [settings, closedRanges, attendanceDays, ledgers, salaryRecords, currentDate],
  );
  return { ...loadState, value };
}
