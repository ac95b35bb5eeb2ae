import {
  createAdjustment,
  createSalaryRecord,
  HELPER_ID,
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
  allocations: [{ kind: 'salary', salaryRecordId: 'record-1', date, amount: 400_00 }],
});
const repaidAdvance = createAdjustment({
  allocations: [{ kind: 'repayment', salaryRecordId: null, date, amount: 400_00 }],
});

function createLedger(adjustment: Adjustment) {
  return {
    helperId: HELPER_ID,
    adjustments: [adjustment],
    payments: [],
    salaryRecords: [createSalaryRecord()],
  };
}

test('an unused adjustment can be edited', () => {
  const ledger = unwrapResult(
    upsertAdjustment(createLedger(unusedAdvance), { ...unusedAdvance, amount: 5_00 }),
  );
  expect(ledger.adjustments).toMatchObject([{ amount: 5_00 }]);
});

test('editing an adjustment that a record uses names that record', () => {
  expect(upsertAdjustment(createLedger(recoveredAdvance), unusedAdvance)).toMatchObject({
    error: { code: 'adjustmentInSalaryRecord', period: JUNE },
  });
});

test('an adjustment that a record uses cannot be deleted', () => {
  expect(removeAdjustment(createLedger(recoveredAdvance), 'advance-1')).toMatchObject({
    error: { code: 'adjustmentInSalaryRecord' },
  });
});

test('an advance cannot be lowered below what was repaid', () => {
  expect(
    upsertAdjustment(createLedger(repaidAdvance), { ...unusedAdvance, amount: 399_99 }),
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
    unwrapResult(addRepayment(createLedger(adjustment), input, 'INR')).adjustments,
  ).toMatchObject([{ state: 'settled' }]);
});

test('a repayment above the balance is refused with the balance', () => {
  const input = { adjustmentId: 'advance-1', kind: 'repayment', amount: 600_01, date } as const;
  expect(addRepayment(createLedger(recoveredAdvance), input, 'INR')).toMatchObject({
    error: { code: 'amountAboveBalance', balance: 600_00 },
  });
});

test('removing a repayment restores the balance', () => {
  expect(
    unwrapResult(removeRepayment(createLedger(repaidAdvance), 'advance-1', 0)).adjustments,
  ).toEqual([unusedAdvance]);
});

test('a recovery from a salary cannot be removed as a repayment', () => {
  expect(removeRepayment(createLedger(recoveredAdvance), 'advance-1', 0).ok).toBe(false);
});
