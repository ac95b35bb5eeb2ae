import { createAdjustment, createSalaryRecord, HELPER_ID, JUNE } from '../../../test/builders';
import { createEmptyLedger } from './ledger';
import { buildStatement } from './statement';

// The repayment was recorded after the close, with an earlier date.
const ADVANCE = createAdjustment({
  amount: 1000_00,
  allocations: [
    { kind: 'salary', salaryRecordId: 'record-1', date: '2026-06-30', amount: 300_00 },
    { kind: 'repayment', salaryRecordId: null, date: '2026-06-10', amount: 100_00 },
  ],
});
const LEDGER = { ...createEmptyLedger(HELPER_ID), salaryRecords: [createSalaryRecord()] };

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
