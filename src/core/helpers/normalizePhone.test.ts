import { normalizePhone } from './normalizePhone';

test.each([
  ['spaces and hyphens', '+91 98765-43210', '+919876543210'],
  ['brackets and dots', '(555) 010.4477', '5550104477'],
  ['direction marks', '\u202a+91 98765 43210\u202c', '+919876543210'],
  ['no-break spaces and hyphens', '+55\u00a011\u00a091234\u20115678', '+5511912345678'],
  ['Devanagari digits', '९८७६५ ४३२१०', '9876543210'],
  ['full-width characters', '＋８１（３）１２３４', '+8131234'],
  ['a link prefix', 'tel:+919876543210', '+919876543210'],
])('normalises a number with %s', (_description, text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

test('does not join two numbers that a slash separates', () => {
  expect(normalizePhone('98765 43210 / 91234 56780')).toBe('9876543210/9123456780');
});
