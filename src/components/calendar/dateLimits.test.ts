import { clampDate, isWithinLimits } from './dateLimits';

const LIMITS = { minDate: '2025-11-20', maxDate: '2026-06-18' };

test.each(['2025', '2025-11', '2025-11-20', '2026', '2026-06', '2026-06-18'])(
  '%s is within the limits',
  (period) => {
    expect(isWithinLimits(period, LIMITS)).toBe(true);
  },
);

test.each(['2024', '2025-10', '2025-11-19', '2027', '2026-07', '2026-06-19'])(
  '%s is outside the limits',
  (period) => {
    expect(isWithinLimits(period, LIMITS)).toBe(false);
  },
);

test('a date before minDate is clamped to minDate', () => {
  expect(clampDate('2020-01-01', LIMITS)).toBe('2025-11-20');
});
