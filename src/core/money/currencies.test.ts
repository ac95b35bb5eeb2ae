import {
  getCurrencyExponent,
  getCurrencySymbol,
  isKnownCurrency,
  isSelectableCurrency,
} from './currencies';

test.each([
  ['INR', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['IDR', 2],
  ['PKR', 2],
  ['IQD', 3],
  ['XCG', 2],
])('%s has the ISO 4217 exponent %i', (code, expected) => {
  expect(getCurrencyExponent(code)).toBe(expected);
});

test.each([
  ['INR', '₹'],
  ['EUR', '€'],
  ['PHP', '₱'],
  ['PEN', 'S/'],
])('the symbol of %s is %s', (code, expected) => {
  expect(getCurrencySymbol(code)).toBe(expected);
});

test('a currency without a symbol shows its code', () => {
  expect(getCurrencySymbol('ZWG')).toBe('ZWG');
});

test('a currency with a right-to-left symbol shows its code', () => {
  expect(getCurrencySymbol('SAR')).toBe('SAR');
});

test.each(['XAU', 'XXX', 'CLF', 'BGN', 'ABC'])('%s is not selectable', (code) => {
  expect(isSelectableCurrency(code)).toBe(false);
});

test('a withdrawn currency stays valid in stored data', () => {
  expect(isKnownCurrency('BGN')).toBe(true);
});
