import { parseAmount } from './parseAmount';

const INR_WITH_DOT = { currency: 'INR', decimalSeparator: '.' };
const EUR_WITH_COMMA = { currency: 'EUR', decimalSeparator: ',' };

describe('rupees on a device with a decimal point', () => {
  test.each([
    ['500', 50000],
    ['500.', 50000],
    ['500.0', 50000],
    ['500.1', 50010],
    ['0500', 50000],
    ['.5', 50],
    ['0', 0],
    ['1.15', 115],
    ['25,000', 2500000],
    ['1,00,000', 10000000],
    ['100,000', 10000000],
    ['12,34,567.89', 123456789],
  ])('parses %j as %i paise', (text, expected) => {
    expect(parseAmount(text, INR_WITH_DOT)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ' ₹ 500 ',
    '₹500',
    '500₹',
    'Rs. 500/-',
    'Rs.500',
    'rs 500',
    '₨. 500',
    '₹.500',
    'INR 500',
    '500 rupees',
    '500 Rs.',
    '500 /–',
    '500/=',
    'Rs. 500.00/- only',
    'रु. ५००',
  ])('ignores the currency label in %j', (text) => {
    expect(parseAmount(text, INR_WITH_DOT)).toEqual({ ok: true, value: 50000 });
  });

  test.each([
    ['Devanagari', '५००'],
    ['Bengali', '৫০০'],
    ['Tamil', '௫௦௦'],
    ['Arabic-Indic', '٥٠٠٫٠٠'],
    ['Persian', '۵۰۰'],
    ['Thai', '๕๐๐'],
    ['full-width', '５００．００'],
  ])('parses %s digits', (_script, text) => {
    expect(parseAmount(text, INR_WITH_DOT)).toEqual({ ok: true, value: 50000 });
  });

  test('ignores the direction marks of pasted text', () => {
    expect(parseAmount('\u202a₹\u200e500\u202c', INR_WITH_DOT)).toEqual({ ok: true, value: 50000 });
  });

  test('refuses "25.000", which has three decimals', () => {
    expect(parseAmount('25.000', INR_WITH_DOT).error).toEqual({
      code: 'tooManyDecimals',
      maxDecimalCount: 2,
    });
  });

  test.each(['$500', '500 EUR'])('refuses %j as another currency', (text) => {
    expect(parseAmount(text, INR_WITH_DOT).error).toEqual({
      code: 'amountInOtherCurrency',
      currency: 'INR',
    });
  });
});

describe.each(['.', ','])('euros with the decimal separator %j', (decimalSeparator) => {
  const format = { currency: 'EUR', decimalSeparator };

  test.each([
    ['2,55', 255],
    ['2.55', 255],
    ['1.234,50', 123450],
    ['1 234,50', 123450],
    ['1\u00a0234,50\u00a0€', 123450],
    ['1\u202f234,50', 123450],
    ['1,234.50', 123450],
    ['1’234.50', 123450],
    ['1.234.567', 123456700],
    ['500,-', 50000],
  ])('parses %j as %i cents', (text, expected) => {
    expect(parseAmount(text, format)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['', 'amountEmpty'],
    ['  ', 'amountEmpty'],
    ['abc', 'amountNotNumeric'],
    ['€', 'amountNotNumeric'],
    ['.', 'amountNotNumeric'],
    ['1e3', 'amountNotNumeric'],
    ['5k', 'amountNotNumeric'],
    ['2 lakh', 'amountNotNumeric'],
    ['500-600', 'amountNotNumeric'],
    ['5OO', 'amountNotNumeric'],
    ['(500)', 'amountNotNumeric'],
    ['-5', 'amountNegative'],
    ['−€5', 'amountNegative'],
    ['1,2,3', 'amountGroupingInvalid'],
    ['1..5', 'amountGroupingInvalid'],
    ['500 50', 'amountGroupingInvalid'],
    ['1,234,56', 'amountGroupingInvalid'],
    ['0,500', 'tooManyDecimals'],
    ['99999999999999999999', 'amountTooLarge'],
  ])('refuses %j with %s', (text, expectedCode) => {
    expect(parseAmount(text, format).error.code).toBe(expectedCode);
  });
});

describe('a device with a decimal comma', () => {
  test('parses the dot in "25.000" as a group separator', () => {
    expect(parseAmount('25.000', EUR_WITH_COMMA)).toEqual({ ok: true, value: 2500000 });
  });

  test('refuses "25,000", which has three decimals', () => {
    expect(parseAmount('25,000', EUR_WITH_COMMA).error.code).toBe('tooManyDecimals');
  });

  test('parses rupiah as written in Indonesia', () => {
    const format = { currency: 'IDR', decimalSeparator: ',' };
    expect(parseAmount('Rp. 2.500.000,-', format)).toEqual({ ok: true, value: 250000000 });
  });
});

describe('other exponents', () => {
  test.each([
    ['1.500', 'KWD', 1500],
    ['KD 1,250.750', 'KWD', 1250750],
    ['1,500', 'JPY', 1500],
    ['1500.00', 'JPY', 1500],
    ['1,500円', 'JPY', 1500],
  ])('parses %j in %s as %i minor units', (text, currency, expected) => {
    expect(parseAmount(text, { currency, decimalSeparator: '.' }).value).toBe(expected);
  });

  test('refuses decimals in yen', () => {
    expect(parseAmount('12.5', { currency: 'JPY', decimalSeparator: '.' }).error).toEqual({
      code: 'tooManyDecimals',
      maxDecimalCount: 0,
    });
  });
});

test('parses "$.50" as fifty cents', () => {
  expect(parseAmount('$.50', { currency: 'USD', decimalSeparator: '.' }).value).toBe(50);
});

test('refuses "5K" in kyat, where K is both the symbol and a thousand', () => {
  const format = { currency: 'MMK', decimalSeparator: '.' };
  expect(parseAmount('5K', format).error.code).toBe('amountNotNumeric');
});

test('accepts a bare dollar sign in a currency whose symbol contains one', () => {
  expect(parseAmount('$500', { currency: 'SGD', decimalSeparator: '.' }).value).toBe(50000);
});

test('parses the dot in "Rs.50" as part of the abbreviation', () => {
  expect(parseAmount('Rs.50', INR_WITH_DOT).value).toBe(5000);
});

test.each([
  ['KD.500', 'KWD'],
  ['RM.50', 'MYR'],
])('refuses %j, whose dot may be a decimal point', (text, currency) => {
  expect(parseAmount(text, { currency, decimalSeparator: '.' }).error.code).toBe(
    'amountGroupingInvalid',
  );
});
