import { compareDates, getPeriodRange } from '../dates/ranges';
import type { Adjustment, Allocation, DateRange, Ledger, MinorUnits } from '../schema';

export interface StatementLine extends Allocation {
  /** The index in the adjustment's `allocations`, which are in creation order. */
  allocationIndex: number;
  /** The saved record's period. Null for a repayment or a write-off. */
  period: DateRange | null;
  balanceAfter: MinorUnits;
}

/** Lists what has reduced `adjustment`, in date order, with the running balance. */
export function buildStatement(ledger: Ledger, adjustment: Adjustment): StatementLine[] {
  let balance = adjustment.amount;
  return adjustment.allocations
    .map((allocation, allocationIndex) => ({ ...allocation, allocationIndex }))
    .sort((left, right) => compareDates(left.date, right.date))
    .map((allocation) => {
      const record = ledger.salaryRecords.findLast(({ id }) => id === allocation.salaryRecordId);
      balance -= allocation.amount;
      return {
        ...allocation,
        period: record ? getPeriodRange(record) : null,
        balanceAfter: balance,
      };
    });
}
