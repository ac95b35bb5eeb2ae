import { rescaleAmount } from './rescaleAmount';

test.each([
  ['EUR', 50000],
  ['JPY', 500],
  ['KWD', 500000],
])('keeps the face value of INR 500.00 in %s', (currency, expected) => {
  expect(rescaleAmount(50000, 'INR', currency)).toBe(expected);
});

test.each([
  [50049, 500],
  [50050, 501],
])('rounds %i paise half up to %i yen', (amount, expected) => {
  expect(rescaleAmount(amount, 'INR', 'JPY')).toBe(expected);
});

test('never rounds a positive amount to zero', () => {
  expect(rescaleAmount(1, 'INR', 'JPY')).toBe(1);
});

test('keeps zero', () => {
  expect(rescaleAmount(0, 'INR', 'JPY')).toBe(0);
});
