import type { DateRange, IsoDate } from '../schema';
import { shiftDate } from './calendar';

export interface PeriodBounds {
  periodStart: IsoDate;
  periodEnd: IsoDate;
}

export function getPeriodRange({ periodStart, periodEnd }: PeriodBounds): DateRange {
  return { startDate: periodStart, endDate: periodEnd };
}

export function compareDates(left: IsoDate, right: IsoDate): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function getMinDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

export function getMaxDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

export function containsDate(range: DateRange, date: IsoDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;
}

export function doPeriodsOverlap(left: PeriodBounds, right: PeriodBounds): boolean {
  return left.periodStart <= right.periodEnd && right.periodStart <= left.periodEnd;
}

/** Returns null when the ranges share no day. */
export function intersectRanges(left: DateRange, right: DateRange): DateRange | null {
  const startDate = getMaxDate(left.startDate, right.startDate);
  const endDate = getMinDate(left.endDate, right.endDate);
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** Returns the parts of `range` outside `excludedRanges`, which must be in date order. */
export function subtractRanges(
  range: DateRange,
  excludedRanges: readonly DateRange[],
): DateRange[] {
  const parts: DateRange[] = [];
  let startDate = range.startDate;
  for (const excludedRange of excludedRanges) {
    if (excludedRange.endDate < startDate || excludedRange.startDate > range.endDate) continue;
    if (startDate < excludedRange.startDate) {
      parts.push({ startDate, endDate: shiftDate(excludedRange.startDate, -1) });
    }
    startDate = shiftDate(excludedRange.endDate, 1);
  }
  if (startDate <= range.endDate) parts.push({ startDate, endDate: range.endDate });
  return parts;
}

/** Joins adjacent ranges. `ranges` must be in date order and must not overlap. */
export function mergeAdjacentRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && shiftDate(previousRange.endDate, 1) === range.startDate) {
      previousRange.endDate = range.endDate;
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
