import { groupBy } from '../collections';
import { getMaxDate } from '../dates/ranges';
import type { Dataset, Helper } from '../schema';

function lacksEndDate(helper: Helper): boolean {
  return helper.archived && helper.endDate === null;
}

/**
 * Ends the employment of an archived helper without an `endDate` on their last marked or closed
 * day. Otherwise every later weekly off would be payable.
 */
export function fillOmittedEndDates({
  helpers,
  attendanceEntries,
  salaryRecords,
}: Dataset): Helper[] {
  if (!helpers.some(lacksEndDate)) return helpers;

  const recordsByHelperId = groupBy(
    [...attendanceEntries, ...salaryRecords],
    ({ helperId }) => helperId,
  );
  return helpers.map((helper) => {
    if (!lacksEndDate(helper)) return helper;
    const endDate = (recordsByHelperId.get(helper.id) ?? [])
      .map((record) => ('periodEnd' in record ? record.periodEnd : record.date))
      .reduce(getMaxDate, helper.startDate);
    return { ...helper, endDate };
  });
}
