import { searchCurrencies } from './searchCurrencies';

function searchCodes(query, preferredCodes = []) {
  return searchCurrencies(query, preferredCodes).map(({ code }) => code);
}

test.each([
  ['code', ' eur ', 'EUR'],
  ['symbol', '₹', 'INR'],
  ['name', 'india', 'INR'],
  ['name without its accent', 'bolivar', 'VES'],
  ['country', 'Japan', 'JPY'],
  ['nationality and name', 'Japanese yen', 'JPY'],
  ['plural name', 'Indian rupees', 'INR'],
  ["country's common name", 'Turkey', 'TRY'],
])('finds a currency by its %s', (_field, query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('lists the preferred currencies first, then the rest in code order', () => {
  expect(searchCodes('', ['INR', 'USD']).slice(0, 4)).toEqual(['INR', 'USD', 'AED', 'AFN']);
});

test('finds nothing for an unknown name', () => {
  expect(searchCodes('doubloon')).toEqual([]);
});
