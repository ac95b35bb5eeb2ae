import { sumBy } from '../collections';
import type { Adjustment, AdjustmentInput, Allocation, MinorUnits } from '../schema';

export function sumAllocations(allocations: readonly Allocation[]): MinorUnits {
  return sumBy(allocations, (allocation) => allocation.amount);
}

export function getRemainingBalance(adjustment: Adjustment): MinorUnits {
  return adjustment.amount - sumAllocations(adjustment.allocations);
}

/** Sets `allocations` and derives `recovered` and `state`, which no other function assigns. */
export function replaceAllocations(
  adjustment: AdjustmentInput,
  allocations: Allocation[],
): Adjustment {
  const allocatedAmount = sumAllocations(allocations);
  return {
    ...adjustment,
    recovered: adjustment.kind === 'advance' ? allocatedAmount : 0,
    state: allocatedAmount >= adjustment.amount ? 'settled' : 'open',
    allocations,
  };
}

export function addAllocation(adjustment: Adjustment, allocation: Allocation): Adjustment {
  return replaceAllocations(adjustment, [...adjustment.allocations, allocation]);
}
