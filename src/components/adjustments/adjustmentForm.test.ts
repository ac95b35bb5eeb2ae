import { INDIAN_LOCALE } from '../../../test/builders';
import { createAmountTextSchema } from '../../core/money/amountTextSchema';
import { type AdjustmentFormValues, createAdjustmentFormSchema } from './adjustmentForm';

function listIssues(overrides: Partial<AdjustmentFormValues>) {
  const values = {
    kind: 'advance',
    amount: '500',
    date: '2026-06-30',
    reason: '',
    recovery: 'full',
    instalment: '',
    ...overrides,
  };
  const { error } = createAdjustmentFormSchema(
    createAmountTextSchema('INR', INDIAN_LOCALE),
  ).safeParse(values);
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

test.each([
  ['', 'amount: Enter an amount.'],
  ['-5', 'amount: Leave out the minus sign.'],
  ['100000000.01', 'amount: This amount is too large.'],
])('the amount "%s" is refused with its cause', (amount, expectedIssue) => {
  expect(listIssues({ amount })).toEqual([expectedIssue]);
});

test('the amount and the instalment are reported together', () => {
  expect(listIssues({ amount: '', recovery: 'instalment' })).toEqual([
    'amount: Enter an amount.',
    'instalment: Enter an amount.',
  ]);
});

test('the hidden instalment of a bonus is not validated', () => {
  expect(listIssues({ kind: 'bonus', recovery: 'instalment', instalment: 'abc' })).toEqual([]);
});
