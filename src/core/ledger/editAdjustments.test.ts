import {
  createAdjustment,
  createLedger,
  createRepayment,
  createSalaryAllocation,
  createSalaryRecord,
  JUNE,
  unwrapResult,
} from '../../../test/builders';
import type { Adjustment } from '../schema';
import {
  addRepayment,
  removeAdjustment,
  removeRepayment,
  upsertAdjustment,
} from './editAdjustments';

const date = '2026-06-30';
const unusedAdvance = createAdjustment();
const recoveredAdvance = createAdjustment({
  allocations: [createSalaryAllocation(400_00)],
});
const repaidAdvance = createAdjustment({
  allocations: [createRepayment(400_00)],
});

function createAdjustmentLedger(adjustment: Adjustment) {
  return createLedger({ adjustments: [adjustment], salaryRecords: [createSalaryRecord()] });
}

test('an unused adjustment can be edited', () => {
  const ledger = unwrapResult(
    upsertAdjustment(createAdjustmentLedger(unusedAdvance), { ...unusedAdvance, amount: 5_00 }),
  );
  expect(ledger.adjustments).toMatchObject([{ amount: 5_00 }]);
});

test('editing an adjustment that a record uses names that record', () => {
  expect(upsertAdjustment(createAdjustmentLedger(recoveredAdvance), unusedAdvance)).toMatchObject({
    error: { code: 'adjustmentInSalaryRecord', period: JUNE },
  });
});

test('an adjustment that a record uses cannot be deleted', () => {
  expect(removeAdjustment(createAdjustmentLedger(recoveredAdvance), 'advance-1')).toMatchObject({
    error: { code: 'adjustmentInSalaryRecord' },
  });
});

test('an advance cannot be lowered below what was repaid', () => {
  expect(
    upsertAdjustment(createAdjustmentLedger(repaidAdvance), { ...unusedAdvance, amount: 399_99 }),
  ).toMatchObject({
    error: { code: 'adjustmentHasRepayments' },
  });
});

test.each([
  ['repayment', 'advance'],
  ['writeOff', 'advance'],
  ['repayment', 'deduction'],
  ['writeOff', 'deduction'],
] as const)('a %s of the whole balance settles the %s', (kind, adjustmentKind) => {
  const adjustment = createAdjustment({ kind: adjustmentKind });
  const input = { adjustmentId: adjustment.id, kind, amount: 1000_00, date };
  expect(
    unwrapResult(addRepayment(createAdjustmentLedger(adjustment), input, 'INR')).adjustments,
  ).toMatchObject([{ state: 'settled' }]);
});

test('a repayment above the balance is refused with the balance', () => {
  const input = { adjustmentId: 'advance-1', kind: 'repayment', amount: 600_01, date } as const;
  expect(addRepayment(createAdjustmentLedger(recoveredAdvance), input, 'INR')).toMatchObject({
    error: { code: 'amountAboveBalance', balance: 600_00 },
  });
});

test('removing a repayment restores the balance', () => {
  expect(
    unwrapResult(removeRepayment(createAdjustmentLedger(repaidAdvance), 'advance-1', 0))
      .adjustments,
  ).toEqual([unusedAdvance]);
});

test('a recovery from a salary cannot be removed as a repayment', () => {
  expect(removeRepayment(createAdjustmentLedger(recoveredAdvance), 'advance-1', 0).ok).toBe(false);
});
