import { useMemo } from 'react';

import { listHelperEntries } from '../core/attendance/attendanceDay';
import { shiftDate } from '../core/dates/calendar';
import { listAllOpenPeriods } from '../core/periods/duePeriods';
import { listRequiredDates } from '../core/reports/calculatePeriodSalary';
import type { DateRange, Helper } from '../core/schema';
import { usePeriodContext } from './useAppData';
import { useAttendanceOnDates } from './useStoredData';

export interface HelperPeriod {
  helper: Helper;
  period: DateRange;
}

/**
 * Returns the open periods with attendance that come before `closingPeriods`, oldest first per
 * helper. `closingPeriods` must be memoised and hold each helper's first period to close.
 */
export function useEarlierOpenPeriods(closingPeriods: readonly HelperPeriod[]): HelperPeriod[] {
  const context = usePeriodContext();
  const candidates = useMemo(
    () =>
      closingPeriods.flatMap(({ helper, period: closingPeriod }) =>
        listAllOpenPeriods(helper, {
          ...context,
          currentDate: shiftDate(closingPeriod.startDate, -1),
        }).map((period) => ({ helper, period })),
      ),
    [closingPeriods, context],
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
