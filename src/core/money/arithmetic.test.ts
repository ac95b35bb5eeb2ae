import { scaleAmount } from './arithmetic';

test.each([
  [1, 1, 2, 1],
  [1, 1, 3, 0],
  [5, 1, 2, 3],
])('%d × %d ÷ %d rounds to %d', (amount, numerator, divisor, expectedAmount) => {
  expect(scaleAmount(amount, numerator, divisor)).toBe(expectedAmount);
});

test('a product above the safe integer range stays exact', () => {
  expect(scaleAmount(9_999_999_999, 99_999_999, 199_999_998)).toBe(5_000_000_000);
});

test('a divisor of zero throws', () => {
  expect(() => scaleAmount(1, 1, 0)).toThrow('divisor must be a positive integer, received 0');
});
