import { parseDecimal } from './parseDecimal';

test.each([
  ['2', 2],
  ['1.15', 1.15],
  ['1,5', 1.5],
  ['2.', 2],
  ['.5', 0.5],
  [' ×1.5 ', 1.5],
  ['1.5x', 1.5],
  ['20 %', 20],
  ['2 days', 2],
  ['१.५', 1.5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'decimalNotNumeric'],
  ['.', 'decimalNotNumeric'],
  ['two', 'decimalNotNumeric'],
  ['1e3', 'decimalNotNumeric'],
  ['1.2.3', 'decimalNotNumeric'],
  ['-1', 'amountNegative'],
  ['1.125', 'tooManyDecimals'],
])('refuses %j with %s', (text, expectedCode) => {
  expect(parseDecimal(text).error.code).toBe(expectedCode);
});
