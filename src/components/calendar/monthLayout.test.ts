import { listMonthWeeks, listWeekdayNames } from './monthLayout';

test('Monday 1 June 2026 is the first cell when weeks start on Monday', () => {
  expect(listMonthWeeks('2026-06', 1)[0].indexOf('2026-06-01')).toBe(0);
});

test('Monday 1 June 2026 is the second cell when weeks start on Sunday', () => {
  expect(listMonthWeeks('2026-06', 0)[0].indexOf('2026-06-01')).toBe(1);
});

test('the last week is padded to seven cells', () => {
  expect(listMonthWeeks('2026-06', 1).at(-1)).toEqual([
    '2026-06-29',
    '2026-06-30',
    null,
    null,
    null,
    null,
    null,
  ]);
});

test('March 2026 takes six weeks from Monday', () => {
  expect(listMonthWeeks('2026-03', 1)).toHaveLength(6);
});

test('February 2026 takes four weeks from Sunday', () => {
  expect(listMonthWeeks('2026-02', 0)).toHaveLength(4);
});

test('Sunday is the last weekday when weeks start on Monday', () => {
  expect(listWeekdayNames(1).at(-1)).toBe('Sunday');
});
