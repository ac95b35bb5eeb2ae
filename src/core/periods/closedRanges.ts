import { containsDate, getPeriodRange, mergeAdjacentRanges } from '../dates/ranges';
import type { DateRange, IsoDate, Ledger } from '../schema';

/** An index of one helper's saved records, so that Today needs no ledger. */
interface HelperClosedRanges {
  helperId: string;
  /** Merged, in date order. */
  ranges: DateRange[];
  /** The newest record's period, from which a daily helper's payday interval is inferred. */
  latestPeriod: DateRange;
}

/** Keyed by helper id. A helper without saved records has no entry. */
export type ClosedRanges = ReadonlyMap<string, HelperClosedRanges>;

export function listClosedRanges(closedRanges: ClosedRanges, helperId: string): DateRange[] {
  return closedRanges.get(helperId)?.ranges ?? [];
}

export function getLastClosedDate(closedRanges: ClosedRanges, helperId: string): IsoDate | null {
  return closedRanges.get(helperId)?.latestPeriod.endDate ?? null;
}

export function isDateClosed(closedRanges: ClosedRanges, helperId: string, date: IsoDate): boolean {
  return listClosedRanges(closedRanges, helperId).some((range) => containsDate(range, date));
}

/** Returns `closedRanges` with the entry of each of `ledgers` derived again. */
export function updateClosedRanges(
  closedRanges: ClosedRanges,
  ledgers: readonly Ledger[],
): ClosedRanges {
  const updatedRanges = new Map(closedRanges);
  for (const { helperId, salaryRecords } of ledgers) {
    const periods = salaryRecords.map(getPeriodRange);
    const latestPeriod = periods.at(-1);
    if (latestPeriod) {
      updatedRanges.set(helperId, { helperId, ranges: mergeAdjacentRanges(periods), latestPeriod });
    } else {
      updatedRanges.delete(helperId);
    }
  }
  return updatedRanges;
}
