import fc from 'fast-check';

import { listCurrencies } from './currencies';
import { formatAmount, formatAmountInput, formatDecimal, formatMoney } from './formatMoney';
import { parseAmount } from './parseAmount';

const LOCALES = {
  US: { regionCode: 'US', decimalSeparator: '.', groupSeparator: ',' },
  IN: { regionCode: 'IN', decimalSeparator: '.', groupSeparator: ',' },
  DE: { regionCode: 'DE', decimalSeparator: ',', groupSeparator: '.' },
  FR: { regionCode: 'FR', decimalSeparator: ',', groupSeparator: '\u202f' },
  CH: { regionCode: 'CH', decimalSeparator: '.', groupSeparator: '’' },
};

test.each([
  [50000, 'INR', 'IN', '₹500.00'],
  [0, 'INR', 'IN', '₹0.00'],
  [5, 'INR', 'IN', '₹0.05'],
  [-50000, 'INR', 'IN', '−₹500.00'],
  [10000000, 'INR', 'US', '₹1,00,000.00'],
  [10000000000, 'INR', 'IN', '₹10,00,00,000.00'],
  [10000000, 'USD', 'IN', '$1,00,000.00'],
  [10000000, 'USD', 'US', '$100,000.00'],
  [123450, 'EUR', 'DE', '€1.234,50'],
  [1500, 'JPY', 'US', '¥1,500'],
  [1500, 'KWD', 'US', 'KD\u00a01.500'],
  [150000, 'AED', 'US', 'AED\u00a01,500.00'],
])('formats %i minor units of %s in region %s as %s', (amount, currency, region, expected) => {
  expect(formatMoney(amount, currency, LOCALES[region])).toBe(expected);
});

test('formats negative zero without a sign', () => {
  expect(formatMoney(-0, 'INR', LOCALES.IN)).toBe('₹0.00');
});

test('formatAmount omits the symbol', () => {
  expect(formatAmount(-123450, 'EUR', LOCALES.DE)).toBe('−1.234,50');
});

test.each([
  [2500000, 'EUR', '25000'],
  [2500050, 'EUR', '25000,50'],
  [1500, 'JPY', '1500'],
])('formatAmountInput prefills %i minor units of %s as %s', (amount, currency, expected) => {
  expect(formatAmountInput(amount, currency, LOCALES.DE)).toBe(expected);
});

test('formatDecimal uses the decimal separator of the device', () => {
  expect(formatDecimal(1.5, LOCALES.DE)).toBe('1,5');
});

test.each([
  ['formatMoney', formatMoney],
  ['formatAmountInput', formatAmountInput],
])('parseAmount inverts %s in every currency and locale', (_name, formatValue) => {
  const property = fc.property(
    fc.integer({ min: 0, max: 10_000_000_000 }),
    fc.constantFrom(...listCurrencies().map(({ code }) => code)),
    fc.constantFrom(...Object.values(LOCALES)),
    (amount, currency, locale) => {
      const text = formatValue(amount, currency, locale);
      expect(parseAmount(text, { ...locale, currency }).value).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
