// Which helpers and dates a set of payslips covers, for titles and file names.
import { formatDateRange } from '../dates/formatDate';
import { getMaxDate, getMinDate, getPeriodRange } from '../dates/ranges';
import type { DateRange, Helper } from '../schema';
import type { PayslipSource } from './payslip';

/** Lists each helper once, however many periods `sources` holds for them. */
export function listDistinctHelpers(sources: readonly PayslipSource[]): Helper[] {
  return [...new Map(sources.map(({ helper }) => [helper.id, helper])).values()];
}

/** Returns the only helper's name, or "3 helpers". */
export function describeHelpers(helpers: readonly Helper[]): string {
  const [firstHelper] = helpers;
  return firstHelper && helpers.length === 1 ? firstHelper.name : `${helpers.length} helpers`;
}

/** Returns the smallest range that contains all `ranges`, which must not be empty. */
export function getEnclosingRange(ranges: readonly DateRange[]): DateRange {
  return {
    startDate: ranges.map((range) => range.startDate).reduce(getMinDate),
    endDate: ranges.map((range) => range.endDate).reduce(getMaxDate),
  };
}

/** Returns the range from the first period's start to the last one's end. */
export function getCoveredRange(sources: readonly PayslipSource[]): DateRange {
  return getEnclosingRange(sources.map((source) => getPeriodRange(source.breakdown)));
}

/** Returns "June 2026 · 3 helpers". */
export function describeCoverage(sources: readonly PayslipSource[]): string {
  return `${formatDateRange(getCoveredRange(sources))} · ${describeHelpers(listDistinctHelpers(sources))}`;
}
