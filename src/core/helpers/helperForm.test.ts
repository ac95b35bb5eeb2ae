import { createHelper, DECIMAL_COMMA_LOCALE, INDIAN_LOCALE } from '../../../test/builders';
import { convertToFormValues, createHelperFormSchema, createNewHelperValues } from './helperForm';

function parseForm(typedValues) {
  const defaults = createNewHelperValues('helper-1', [], '2026-06-01', INDIAN_LOCALE);
  const values = { ...defaults, name: 'Asha', rate: '500', ...typedValues };
  return createHelperFormSchema('INR', INDIAN_LOCALE).safeParse(values);
}

function listErrors(typedValues) {
  return parseForm(typedValues).error.issues.map(({ path, message }) => [path[0], message]);
}

test.each([
  [{}, { name: 'Asha', payType: 'daily', rate: 500_00, startDate: '2026-06-01' }],
  [
    { name: ' Asha ', category: 'Cook ', location: ' Flat 2 ' },
    { name: 'Asha', category: 'Cook', location: 'Flat 2' },
  ],
  [
    { location: ' ', phone: ' ' },
    { location: null, phone: null },
  ],
  [{ phone: '+91 98765-43210' }, { phone: '+919876543210' }],
  [{ rate: '₹ 1,00,000' }, { rate: 100_000_00 }],
  [{ sundayPremiumType: 'fixedExtra', sundayExtra: '100' }, { sundayPremiumValue: 100_00 }],
  [{ sundayPremiumType: 'multiplier', sundayMultiplier: '1,25' }, { sundayPremiumValue: 1.25 }],
  [{ payType: 'monthly', paidLeavePerMonth: '' }, { paidLeavePerMonth: 0 }],
  [{ recoveryLimitPercent: '' }, { recoveryLimitPercent: 100 }],
  [{ recoveryLimitPercent: '20%' }, { recoveryLimitPercent: 20 }],
])('reads %j as %j', (typedValues, expectedFields) => {
  expect(parseForm(typedValues).data).toMatchObject(expectedFields);
});

test.each([
  ['name', '  ', 'Enter a name.'],
  ['rate', '', 'Enter an amount.'],
  ['rate', '0', 'Enter an amount above zero.'],
  ['rate', '100000000.01', 'This amount is too large.'],
  ['phone', '1234', 'Use 5 to 20 digits, with an optional + in front.'],
  ['sundayMultiplier', '0.5', 'Enter a number from 1 to 5.'],
  ['sundayMultiplier', '5.01', 'Enter a number from 1 to 5.'],
  ['paidLeavePerMonth', '11', 'Enter a whole number from 0 to 10.'],
  ['paidLeavePerMonth', '1.5', 'Enter a whole number from 0 to 10.'],
  ['recoveryLimitPercent', '101', 'Enter a whole number from 0 to 100.'],
])('refuses the %s "%s"', (fieldName, text, expectedMessage) => {
  const values = { payType: 'weekly', sundayPremiumType: 'multiplier', [fieldName]: text };
  expect(listErrors(values)).toEqual([[fieldName, expectedMessage]]);
});

test.each([
  ['name', 61, 'Use at most 60 characters.'],
  ['notes', 1001, 'Use at most 1000 characters.'],
])('refuses %s of %i characters', (fieldName, length, expectedMessage) => {
  expect(listErrors({ [fieldName]: 'A'.repeat(length) })).toEqual([[fieldName, expectedMessage]]);
});

test('refuses a negative Sunday extra', () => {
  expect(listErrors({ sundayPremiumType: 'fixedExtra', sundayExtra: '-5' })).toEqual([
    ['sundayExtra', 'Leave out the minus sign.'],
  ]);
});

test('reports an unreadable number together with the errors of other fields', () => {
  expect(listErrors({ name: '', rate: '' })).toEqual([
    ['rate', 'Enter an amount.'],
    ['name', 'Enter a name.'],
  ]);
});

test('ignores the text of hidden fields', () => {
  const hiddenValues = { paidLeavePerMonth: '99', sundayMultiplier: 'x', sundayExtra: '-1' };
  expect(parseForm({ payType: 'daily', sundayPremiumType: 'none', ...hiddenValues }).success).toBe(
    true,
  );
});

test.each([
  ['INR', INDIAN_LOCALE, { sundayPremiumType: 'multiplier', sundayPremiumValue: 1.15 }],
  ['JPY', INDIAN_LOCALE, { sundayPremiumType: 'fixedExtra', sundayPremiumValue: 0 }],
  [
    'EUR',
    DECIMAL_COMMA_LOCALE,
    { payType: 'monthly', paidLeavePerMonth: 2, recoveryLimitPercent: 0 },
  ],
  ['KWD', DECIMAL_COMMA_LOCALE, { sundayPremiumType: 'fixedExtra', sundayPremiumValue: 1500 }],
])('an unedited form in %s gives back the same helper', (currency, locale, terms) => {
  const helper = createHelper({ rate: 1_234_567, ...terms });
  const values = convertToFormValues(helper, currency, locale);
  expect(helper).toMatchObject(createHelperFormSchema(currency, locale).parse(values));
});
