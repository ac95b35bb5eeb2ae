import { getNextColor, HELPER_COLORS } from './helperColors';

const BLUE = '#2f7df6';
const ORANGE = '#f2760c';
const TEAL = '#0d9b8a';

function createActiveHelpers(colors) {
  return colors.map((color) => ({ color, archived: false }));
}

test('the palette has 24 different colours', () => {
  expect(new Set(HELPER_COLORS.map(({ hex }) => hex)).size).toBe(24);
});

test('the next colour is the first unused one', () => {
  expect(getNextColor(createActiveHelpers([BLUE, TEAL]))).toBe(ORANGE);
});

test('an upper-case colour from a backup counts as used', () => {
  expect(getNextColor(createActiveHelpers(['#2F7DF6']))).toBe(ORANGE);
});

test("an archived helper's colour is unused", () => {
  expect(getNextColor([{ color: BLUE, archived: true }])).toBe(BLUE);
});

test('the next colour is the least used one once all are taken', () => {
  const colors = [...HELPER_COLORS.map(({ hex }) => hex), BLUE, ORANGE];
  expect(getNextColor(createActiveHelpers(colors))).toBe(TEAL);
});
