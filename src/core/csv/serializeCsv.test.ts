import { DECIMAL_COMMA_LOCALE, INDIAN_LOCALE } from '../../../test/builders';
import { serializeCsv } from './serializeCsv';

function serializeRow(cells, locale = INDIAN_LOCALE) {
  return serializeCsv([cells], locale).replace('\ufeff', '');
}

test('the file starts with a byte order mark', () => {
  expect(serializeCsv([['सुनीता']], INDIAN_LOCALE)).toBe('\ufeff"सुनीता"');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+91', `"'+91"`],
  ['-5', `"'-5"`],
  ['@Luz', `"'@Luz"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
])('the text %j cannot start a formula', (text, expectedCell) => {
  expect(serializeRow([text])).toBe(expectedCell);
});

test('text with the other dialect’s delimiter stays one cell', () => {
  expect(serializeRow(['A;=1+1'])).toBe('"A;=1+1"');
});

test.each([
  [-123456_78, 'INR', '-123456.78'],
  [1500, 'JPY', '1500'],
  [1500, 'KWD', '1.500'],
])('%i minor units of %s are the plain number %s', (amount, currency, expectedCell) => {
  expect(serializeRow([{ amount, currency }])).toBe(expectedCell);
});

test('a decimal-comma locale gets commas in numbers and semicolons between cells', () => {
  const cells = ['Ana', 17.5, null, { amount: -1234_50, currency: 'EUR' }];

  expect(serializeRow(cells, DECIMAL_COMMA_LOCALE)).toBe('"Ana";17,5;;-1234,50');
});
