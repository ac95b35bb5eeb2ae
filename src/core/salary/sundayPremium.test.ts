import { createEntries } from '../../../test/builders';
import { calculateTestSalary } from '../../../test/calculateTestSalary';

const MULTIPLIER = { sundayPremiumType: 'multiplier', sundayPremiumValue: 1.5 } as const;
const FIXED_EXTRA = { sundayPremiumType: 'fixedExtra', sundayPremiumValue: 100_00 } as const;
const ONE_SUNDAY = { entries: createEntries('present', '2026-06-07') };

test('500.10 at ×1.15 earns 75.02, where floating point gives 75.01', () => {
  const helper = { ...MULTIPLIER, rate: 500_10, sundayPremiumValue: 1.15 };
  expect(calculateTestSalary(helper, ONE_SUNDAY).sundayPremium).toBe(75_02);
});

test('440.87 at ×1.25 earns 110.22, as published by El Cronista', () => {
  const helper = { ...MULTIPLIER, rate: 440_87, sundayPremiumValue: 1.25 };
  expect(calculateTestSalary(helper, ONE_SUNDAY).sundayPremium).toBe(110_22);
});

test('the premium of several Sundays is rounded once', () => {
  const salary = calculateTestSalary(
    { ...MULTIPLIER, payType: 'monthly', rate: 10000_00 },
    { entries: createEntries('present', '2026-06-01', '2026-06-30') },
  );
  expect(salary.sundayPremium).toBe(666_67);
});

test('gross is base pay plus the premium', () => {
  expect(calculateTestSalary(MULTIPLIER, ONE_SUNDAY).gross).toBe(750_00);
});

test('a fixed extra is paid for each Sunday worked', () => {
  const entries = createEntries('present', '2026-06-07', '2026-06-14');
  expect(calculateTestSalary(FIXED_EXTRA, { entries }).sundayPremium).toBe(200_00);
});

test.each([
  [MULTIPLIER, 125_00],
  [FIXED_EXTRA, 50_00],
])('a half day earns half of %j', (premium, expectedPremium) => {
  const entries = createEntries('halfDay', '2026-06-07');
  expect(calculateTestSalary(premium, { entries }).sundayPremium).toBe(expectedPremium);
});

test('a half day on a Sunday that is the weekly off earns half the premium', () => {
  const salary = calculateTestSalary(
    { ...FIXED_EXTRA, payType: 'monthly', weeklyOff: 0 },
    { entries: createEntries('halfDay', '2026-06-07') },
  );
  expect(salary.sundayPremium).toBe(50_00);
});

test.each(['holiday', 'leave', 'absent'] as const)('a Sunday marked %s earns none', (status) => {
  const entries = createEntries(status, '2026-06-07');
  expect(calculateTestSalary(MULTIPLIER, { entries }).sundayPremium).toBe(0);
});
