import { createEntries, createHelper, createSalaryRecord } from '../../../test/builders';
import { calculateTestSalary } from '../../../test/calculateTestSalary';
import { extractPayTerms } from '../helpers/payTerms';

const WEEKLY = { payType: 'weekly', rate: 3500_00, paidLeavePerMonth: 1 } as const;
const MONTHLY = { payType: 'monthly', rate: 30000_00, paidLeavePerMonth: 2 } as const;
const SECOND_WEEK = { periodStart: '2026-06-08', periodEnd: '2026-06-14' };

function createLeave(...dates: string[]) {
  return dates.flatMap((date) => createEntries('leave', date));
}

test('the allowance is used in date order', () => {
  const entries = createLeave('2026-06-20', '2026-06-03', '2026-06-10');
  expect(calculateTestSalary(MONTHLY, { entries }).paidLeaveDates).toEqual([
    '2026-06-03',
    '2026-06-10',
  ]);
});

test("a week across two months uses each month's own allowance", () => {
  const salary = calculateTestSalary(
    { ...WEEKLY, paidLeavePerMonth: 2 },
    {
      entries: createLeave('2026-03-10', '2026-03-11', '2026-03-31', '2026-04-01'),
      periodStart: '2026-03-30',
      periodEnd: '2026-04-05',
    },
  );
  expect(salary.paidLeaveDates).toEqual(['2026-04-01']);
});

test('leave that a later record has paid counts first', () => {
  const salary = calculateTestSalary(WEEKLY, {
    entries: createLeave('2026-06-03', '2026-06-10'),
    salaryRecords: [createSalaryRecord({ ...SECOND_WEEK, paidLeaveDates: ['2026-06-10'] })],
    periodEnd: '2026-06-07',
  });
  expect(salary.paidLeaveDates).toEqual([]);
});

test('leave that was closed unpaid uses no allowance', () => {
  const salary = calculateTestSalary(WEEKLY, {
    ...SECOND_WEEK,
    entries: createLeave('2026-06-03', '2026-06-10'),
    salaryRecords: [createSalaryRecord({ periodEnd: '2026-06-07' })],
  });
  expect(salary.paidLeaveDates).toEqual(['2026-06-10']);
});

test('daily pay has no paid leave', () => {
  const entries = createLeave('2026-06-03');
  expect(calculateTestSalary({ paidLeavePerMonth: 2 }, { entries }).net).toBe(0);
});

test('a paid holiday uses no allowance', () => {
  const entries = [...createEntries('holiday', '2026-06-01'), ...createLeave('2026-06-02')];
  expect(calculateTestSalary(WEEKLY, { entries, periodEnd: '2026-06-07' }).net).toBe(1000_00);
});

test('a leave day uses the allowance in force on its date', () => {
  const oldTerms = extractPayTerms(createHelper({ ...MONTHLY, paidLeavePerMonth: 1 }));
  const salary = calculateTestSalary(
    { ...MONTHLY, previousPayTerms: [{ ...oldTerms, endDate: '2026-06-15' }] },
    { entries: createLeave('2026-06-02', '2026-06-03', '2026-06-17', '2026-06-18') },
  );
  expect(salary.paidLeaveDates).toEqual(['2026-06-02', '2026-06-17']);
});
