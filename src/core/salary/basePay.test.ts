import { createEntries } from '../../../test/builders';
import { calculateTestSalary } from '../../../test/calculateTestSalary';
import { getWeekday, SUNDAY } from '../dates/calendar';

const MONTHLY = { payType: 'monthly', rate: 30000_00 } as const;
const AUGUST = { periodStart: '2026-08-01', periodEnd: '2026-08-31' };
const JUNE_PRESENT = createEntries('present', '2026-06-01', '2026-06-30');

describe('rounding', () => {
  test('31 of 31 days pay exactly the monthly rate', () => {
    const entries = createEntries('present', '2026-08-01', '2026-08-31');
    const salary = calculateTestSalary({ ...MONTHLY, rate: 10000_00 }, { ...AUGUST, entries });
    expect(salary.basePay).toBe(10000_00);
  });

  test('the base line carries the operands of its formula', () => {
    const entries = createEntries('present', '2026-08-01', '2026-08-31');
    const salary = calculateTestSalary({ ...MONTHLY, rate: 10000_00 }, { ...AUGUST, entries });
    expect(salary.lines).toMatchObject([
      { kind: 'base', rate: 10000_00, divisor: 31, qty: 31, unitAmount: 322_58 },
    ]);
  });

  test('half a minor unit rounds up', () => {
    const entries = createEntries('present', '2026-06-01');
    expect(calculateTestSalary({ ...MONTHLY, rate: 45 }, { entries }).basePay).toBe(2);
  });

  test("5,000 a month for 27 of 31 days is 4,354.84, as in iDynamics' payroll help", () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, rate: 5000_00, startDate: '2026-01-05' },
      {
        entries: createEntries('present', '2026-01-05', '2026-01-31'),
        periodStart: '2026-01-01',
        periodEnd: '2026-01-31',
      },
    );
    expect(salary.basePay).toBe(4354_84);
  });

  test('136.78 a week for 5 days is 97.70, as in alphagov/smart-answers', () => {
    const salary = calculateTestSalary(
      { payType: 'weekly', rate: 136_78 },
      { entries: createEntries('present', '2026-06-01', '2026-06-05'), periodEnd: '2026-06-07' },
    );
    expect(salary.basePay).toBe(97_70);
  });
});

describe('clipping', () => {
  test('a start in mid-month keeps the whole month as the divisor', () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, rate: 31000_00, startDate: '2026-08-17' },
      { ...AUGUST, entries: createEntries('present', '2026-08-17', '2026-08-31') },
    );
    expect(salary.basePay).toBe(15000_00);
  });

  test('days before the start date are neither payable nor unpaid', () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, startDate: '2026-06-04' },
      { entries: createEntries('present', '2026-06-04', '2026-06-30') },
    );
    expect(salary).toMatchObject({ payableDayCount: 27, unpaidDayCount: 0 });
  });

  test('future weekly offs are not in the estimate', () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, weeklyOff: SUNDAY },
      { entries: createEntries('present', '2026-06-01'), currentDate: '2026-06-01' },
    );
    expect(salary.net).toBe(1000_00);
  });

  test('a period before the start date has no lines', () => {
    expect(calculateTestSalary({ ...MONTHLY, startDate: '2026-07-01' }).lines).toEqual([]);
  });

  test('days after the last working day are neither payable nor unpaid', () => {
    const salary = calculateTestSalary({ ...MONTHLY, endDate: '2026-06-15' });
    expect(salary).toMatchObject({ payableDayCount: 0, unpaidDayCount: 15 });
  });

  test('a last working day on the 1st pays one day of that month', () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, rate: 31000_00, endDate: '2026-07-01' },
      {
        entries: createEntries('present', '2026-07-01'),
        periodStart: '2026-07-01',
        periodEnd: '2026-07-31',
      },
    );
    expect(salary.net).toBe(1000_00);
  });

  test('weekly offs in a gap between employments are not paid', () => {
    const inactiveRanges = [{ startDate: '2026-06-11', endDate: '2026-06-24' }];
    const salary = calculateTestSalary({ ...MONTHLY, weeklyOff: SUNDAY, inactiveRanges });
    expect(salary.payableDayCount).toBe(2);
  });
});

describe('payable days', () => {
  const workingDays = JUNE_PRESENT.filter(({ date }) => getWeekday(date) !== SUNDAY);

  test('an unmarked weekly off is payable', () => {
    const salary = calculateTestSalary({ ...MONTHLY, weeklyOff: SUNDAY }, { entries: workingDays });
    expect(salary.net).toBe(30000_00);
  });

  test('a weekly off marked absent is not payable', () => {
    const entries = [...workingDays, ...createEntries('absent', '2026-06-07')];
    expect(calculateTestSalary({ ...MONTHLY, weeklyOff: SUNDAY }, { entries }).net).toBe(29000_00);
  });

  test('daily pay does not pay a weekly off', () => {
    expect(calculateTestSalary({ weeklyOff: SUNDAY }, { entries: workingDays }).net).toBe(13000_00);
  });

  test('each unpaid date is listed with its reason', () => {
    const entries = [
      ...createEntries('absent', '2026-06-01'),
      ...createEntries('leave', '2026-06-02'),
    ];
    expect(calculateTestSalary(MONTHLY, { entries, currentDate: '2026-06-03' }).unpaidDays).toEqual(
      [
        { date: '2026-06-01', reason: 'absent' },
        { date: '2026-06-02', reason: 'unpaidLeave' },
        { date: '2026-06-03', reason: 'unmarked' },
      ],
    );
  });

  test("another helper's entries are ignored", () => {
    const entries = createEntries('present', '2026-06-01', '2026-06-30', 'helper-2');
    expect(calculateTestSalary({}, { entries }).net).toBe(0);
  });

  test('a half day is half a payable day', () => {
    const entries = [
      ...createEntries('present', '2026-06-01', '2026-06-25'),
      ...createEntries('halfDay', '2026-06-26', '2026-06-27'),
      ...createEntries('absent', '2026-06-28', '2026-06-30'),
    ];
    expect(calculateTestSalary({ ...MONTHLY, rate: 9000_00 }, { entries }).net).toBe(7800_00);
  });

  test.each([
    ['monthly', 1],
    ['weekly', 1],
    ['daily', 0.5],
  ] as const)(
    'under %s pay, a half day on the weekly off is %d payable',
    (payType, expectedCount) => {
      const salary = calculateTestSalary(
        { payType, weeklyOff: SUNDAY },
        { entries: createEntries('halfDay', '2026-06-07'), periodEnd: '2026-06-07' },
      );
      expect(salary.payableDayCount).toBe(expectedCount);
    },
  );

  test('a paid holiday is payable under daily pay', () => {
    const entries = [
      ...createEntries('present', '2026-06-01', '2026-06-05'),
      ...createEntries('holiday', '2026-06-06'),
    ];
    expect(calculateTestSalary({}, { entries }).net).toBe(3000_00);
  });
});

describe('pay terms that change', () => {
  const oldTerms = {
    ...MONTHLY,
    sundayPremiumType: 'none',
    sundayPremiumValue: 0,
    paidLeavePerMonth: 0,
    weeklyOff: null,
  } as const;

  test('each set of terms has its own line', () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, rate: 36000_00, previousPayTerms: [{ ...oldTerms, endDate: '2026-06-21' }] },
      { entries: JUNE_PRESENT },
    );
    expect(salary.lines.map((line) => line.total)).toEqual([21000_00, 10800_00]);
  });

  test('a raise from 1 July leaves June unchanged', () => {
    const salary = calculateTestSalary(
      { ...MONTHLY, rate: 36000_00, previousPayTerms: [{ ...oldTerms, endDate: '2026-06-30' }] },
      { entries: JUNE_PRESENT },
    );
    expect(salary.net).toBe(30000_00);
  });
});
