import { groupBy } from '../collections';
import { compareDates } from '../dates/ranges';
import { sumAllocations } from '../ledger/adjustments';
import type { Adjustment, Allocation, MinorUnits, SalaryRecord } from '../schema';

/** The part of a record's totals that no adjustment accounts for yet. */
interface UnallocatedTotals {
  record: SalaryRecord;
  advance: MinorUnits;
  bonus: MinorUnits;
  deduction: MinorUnits;
}

function getAppliedAmount(adjustment: Adjustment): MinorUnits {
  if (adjustment.kind === 'advance') return adjustment.recovered;
  return adjustment.state === 'settled' ? adjustment.amount : 0;
}

/** Subtracts the applied amount of `adjustment` from `recordTotals`, oldest record first. */
function takeAllocations(adjustment: Adjustment, recordTotals: UnallocatedTotals[]): Allocation[] {
  const allocations: Allocation[] = [];
  for (const totals of recordTotals) {
    const remainingAmount = getAppliedAmount(adjustment) - sumAllocations(allocations);
    const amount = Math.min(
      remainingAmount,
      totals[adjustment.kind],
      adjustment.instalment ?? Infinity,
    );
    if (amount === 0) continue;
    totals[adjustment.kind] -= amount;
    const { id, periodEnd } = totals.record;
    allocations.push({ kind: 'salary', salaryRecordId: id, date: periodEnd, amount });
  }
  return allocations;
}

/**
 * Derives `allocations` for a backup that has only `recovered` and `state`, by replaying the closes:
 * oldest adjustment first, one instalment per record. Without allocations, the next close would
 * apply those amounts a second time.
 */
export function rebuildAllocations(
  adjustments: readonly Adjustment[],
  salaryRecords: readonly SalaryRecord[],
): Adjustment[] {
  const recordTotals = [...salaryRecords]
    .sort((left, right) => compareDates(left.periodStart, right.periodStart))
    .map((record) => ({
      record,
      advance: record.advanceRecovered,
      bonus: record.bonuses,
      deduction: record.deductions,
    }));
  const totalsByHelperId = groupBy(recordTotals, ({ record }) => record.helperId);

  const allocationsByAdjustment = new Map<Adjustment, Allocation[]>();
  const sortedAdjustments = [...adjustments].sort((left, right) =>
    compareDates(left.date, right.date),
  );
  for (const adjustment of sortedAdjustments) {
    const helperTotals = totalsByHelperId.get(adjustment.helperId) ?? [];
    allocationsByAdjustment.set(adjustment, takeAllocations(adjustment, helperTotals));
  }
  return adjustments.map((adjustment) => ({
    ...adjustment,
    allocations: allocationsByAdjustment.get(adjustment) ?? [],
  }));
}
