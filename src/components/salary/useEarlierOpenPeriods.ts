import { useMemo } from 'react';

import { listHelperEntries } from '../../core/attendance/attendanceDay';
import { listRequiredDates } from '../../core/reports/calculatePeriodSalary';
import type { HelperPeriods } from '../../core/reports/reportPeriods';
import type { DateRange, Helper } from '../../core/schema';
import { usePrecedingPeriods } from '../../hooks/useReportPeriods';
import { useAttendanceOnDates } from '../../hooks/useStoredData';

interface HelperPeriod {
  helper: Helper;
  period: DateRange;
}

/**
 * Returns the open periods with attendance that come before the memoised `closingPeriods`, oldest
 * first per helper.
 */
export function useEarlierOpenPeriods(closingPeriods: readonly HelperPeriods[]): HelperPeriod[] {
  const precedingPeriods = usePrecedingPeriods(closingPeriods).value;
  const candidates = useMemo(
    () =>
      (precedingPeriods ?? []).flatMap(({ helper, periods }) =>
        periods.map((period) => ({ helper, period })),
      ),
    [precedingPeriods],
  );
  const dates = useMemo(
    () => listRequiredDates(candidates.map(({ period }) => period)),
    [candidates],
  );
  const attendanceDays = useAttendanceOnDates(dates).value;
  return useMemo(
    () =>
      candidates.filter(
        ({ helper, period }) =>
          attendanceDays && listHelperEntries(attendanceDays, helper.id, period).length > 0,
      ),
    [candidates, attendanceDays],
  );
}
