import {
  createAdjustment,
  createLedger,
  createRepayment,
  createSalaryAllocation,
  createSalaryRecord,
  JUNE,
} from '../../../test/builders';
import { buildStatement } from './statement';

// The repayment was recorded after the close, with an earlier date.
const ADVANCE = createAdjustment({
  amount: 1000_00,
  allocations: [createSalaryAllocation(300_00), createRepayment(100_00, '2026-06-10')],
});
const LEDGER = createLedger({ salaryRecords: [createSalaryRecord()] });

test('the balance runs in date order', () => {
  expect(buildStatement(LEDGER, ADVANCE).map((line) => line.balanceAfter)).toEqual([
    900_00, 600_00,
  ]);
});

test('a line keeps the index of its allocation', () => {
  expect(buildStatement(LEDGER, ADVANCE).map((line) => line.allocationIndex)).toEqual([1, 0]);
});

test('only a salary line has a period', () => {
  expect(buildStatement(LEDGER, ADVANCE).map((line) => line.period)).toEqual([null, JUNE]);
});
