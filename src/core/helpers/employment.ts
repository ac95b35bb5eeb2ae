import { getLocalDate, shiftDate } from '../dates/calendar';
import { containsDate, getMinDate, intersectRanges, subtractRanges } from '../dates/ranges';
import { type DateRange, type Helper, type IsoDate, MAX_DATE } from '../schema';

/** Returns the date on which the helper was added to the app, which can be long after `startDate`. */
export function getCreationDate(helper: Helper): IsoDate {
  return getLocalDate(new Date(helper.createdAt));
}

export function findGapOnDate(helper: Helper, date: IsoDate): DateRange | undefined {
  return helper.inactiveRanges.find((range) => containsDate(range, date));
}

export function isEmployedOn(helper: Helper, date: IsoDate): boolean {
  return (
    date >= helper.startDate &&
    (helper.endDate === null || date <= helper.endDate) &&
    !findGapOnDate(helper, date)
  );
}

/** Ends at the earlier of `endDate` and `currentDate`. Empty while `startDate` is in the future. */
export function getEmploymentRange(helper: Helper, currentDate: IsoDate): DateRange {
  return {
    startDate: helper.startDate,
    endDate: getMinDate(helper.endDate ?? currentDate, currentDate),
  };
}

/** Narrows `range` to its first and last employed day up to `currentDate`; null if it has none. */
export function clipToEmployment(
  helper: Helper,
  range: DateRange,
  currentDate: IsoDate,
): DateRange | null {
  const boundedRange = intersectRanges(range, getEmploymentRange(helper, currentDate));
  if (!boundedRange || helper.inactiveRanges.length === 0) return boundedRange;
  const employedParts = subtractRanges(boundedRange, helper.inactiveRanges);
  const firstPart = employedParts[0];
  const lastPart = employedParts.at(-1);
  return firstPart && lastPart
    ? { startDate: firstPart.startDate, endDate: lastPart.endDate }
    : null;
}

/** Archives the helper. A `lastWorkingDay` inside a gap moves back to the day before that gap. */
export function endEmployment(helper: Helper, lastWorkingDay: IsoDate): Helper {
  const gap = findGapOnDate(helper, lastWorkingDay);
  const endDate = gap ? shiftDate(gap.startDate, -1) : lastWorkingDay;
  const inactiveRanges = helper.inactiveRanges.filter((range) => range.endDate < endDate);
  return { ...helper, archived: true, endDate, inactiveRanges };
}

/** Restores the helper. The days between `helper.endDate` and `returnDate` become a gap. */
export function resumeEmployment(helper: Helper, returnDate: IsoDate): Helper {
  const restoredHelper = { ...helper, archived: false, endDate: null };
  if (helper.endDate === null) return restoredHelper;
  const gap = { startDate: shiftDate(helper.endDate, 1), endDate: shiftDate(returnDate, -1) };
  return gap.startDate <= gap.endDate
    ? { ...restoredHelper, inactiveRanges: [...helper.inactiveRanges, gap] }
    : restoredHelper;
}

/** Ends the gap that contains `returnDate` on the day before, or removes it if no day is left. */
export function shortenGap(helper: Helper, returnDate: IsoDate): Helper {
  const inactiveRanges = helper.inactiveRanges.flatMap((gap) =>
    containsDate(gap, returnDate) ? subtractRanges(gap, [{ ...gap, startDate: returnDate }]) : gap,
  );
  return { ...helper, inactiveRanges };
}

/** Lists the ranges that a later start date or an earlier end date removes from the employment. */
export function listExcludedRanges(oldHelper: Helper, { startDate, endDate }: Helper): DateRange[] {
  const oldEndDate = oldHelper.endDate ?? MAX_DATE;
  const ranges: DateRange[] = [];
  if (startDate > oldHelper.startDate) {
    ranges.push({ startDate: oldHelper.startDate, endDate: shiftDate(startDate, -1) });
  }
  if (endDate !== null && endDate < oldEndDate) {
    ranges.push({ startDate: shiftDate(endDate, 1), endDate: oldEndDate });
  }
  return ranges;
}
