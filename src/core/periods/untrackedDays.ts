// Two kinds of open period are owed only if they have attendance: those from before the helper was
// added to the app, which were paid elsewhere, and days of daily pay between two closed periods.
import { type AttendanceDays, listHelperEntries } from '../attendance/attendanceDay';
import { getMinDate } from '../dates/ranges';
import { getCreationDate } from '../helpers/employment';
import type { DateRange, Helper, IsoDate } from '../schema';
import type { ClosedRanges } from './closedRanges';
import { getDateAfterLastClose, isDailyPeriod } from './payPeriods';

function isDailyGap(helper: Helper, period: DateRange, closedRanges: ClosedRanges): boolean {
  return (
    isDailyPeriod(helper, period) && period.endDate < getDateAfterLastClose(helper, closedRanges)
  );
}

/** Lists the parts of `periods` whose attendance `excludeUntrackedDays` needs. */
export function listRangesToInspect(
  helper: Helper,
  periods: readonly DateRange[],
  closedRanges: ClosedRanges,
): DateRange[] {
  const creationDate = getCreationDate(helper);
  return periods.flatMap((period) => {
    if (isDailyGap(helper, period, closedRanges)) return period;
    if (period.startDate >= creationDate) return [];
    return { ...period, endDate: getMinDate(period.endDate, creationDate) };
  });
}

/**
 * Drops each daily gap and each period before the helper's creation date that has no entry. A daily
 * period that starts before the creation date is clipped to its first entry or to that date.
 */
export function excludeUntrackedDays(
  helper: Helper,
  periods: readonly DateRange[],
  closedRanges: ClosedRanges,
  attendanceDays: AttendanceDays,
): DateRange[] {
  const creationDate = getCreationDate(helper);
  const findFirstMarkedDate = (period: DateRange): IsoDate | undefined =>
    listHelperEntries(attendanceDays, helper.id, period)[0]?.date;

  return periods.flatMap((period) => {
    if (isDailyGap(helper, period, closedRanges) && !findFirstMarkedDate(period)) return [];
    if (period.startDate >= creationDate) return period;
    const firstTrackedDate = getMinDate(findFirstMarkedDate(period) ?? creationDate, creationDate);
    if (firstTrackedDate > period.endDate) return [];
    return isDailyPeriod(helper, period) ? { ...period, startDate: firstTrackedDate } : period;
  });
}
