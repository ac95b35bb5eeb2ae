import { createHelper } from '../../../test/builders';
import { describeStatusPay } from './describeStatusPay';

const SUNDAY = '2026-06-07';
const MONTHLY_HELPER = createHelper({ payType: 'monthly', paidLeavePerMonth: 2, weeklyOff: 0 });
const DAILY_HELPER = createHelper({ payType: 'daily', paidLeavePerMonth: 2, weeklyOff: 0 });

test('leave on monthly pay states the allowance', () => {
  expect(describeStatusPay('leave', MONTHLY_HELPER, SUNDAY)).toBe('Paid for up to 2 days a month.');
});

test('leave on daily pay is unpaid whatever the allowance', () => {
  expect(describeStatusPay('leave', DAILY_HELPER, SUNDAY)).toBe(
    'Not paid: this helper has no paid leave.',
  );
});

test('an unmarked weekly off on monthly pay is paid', () => {
  expect(describeStatusPay('unmarked', MONTHLY_HELPER, SUNDAY)).toBe(
    'An unmarked weekly off is paid.',
  );
});

test('an unmarked weekly off on daily pay is unpaid', () => {
  expect(describeStatusPay('unmarked', DAILY_HELPER, SUNDAY)).toBe('Not paid until it is marked.');
});
