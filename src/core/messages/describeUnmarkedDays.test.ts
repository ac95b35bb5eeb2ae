import { createHelper } from '../../../test/builders';
import { describeUnmarkedDays } from './describeUnmarkedDays';

function createDays(name: string, ...dates: string[]) {
  const helper = createHelper({ id: name, name });
  return dates.map((date) => ({ helper, date }));
}

test("lists each helper's own dates", () => {
  const days = [
    ...createDays('Asha', '2026-06-18'),
    ...createDays('Bina', '2026-06-16', '2026-06-18'),
  ];

  expect(describeUnmarkedDays(days)).toBe('Asha: 18 Jun\nBina: 16, 18 Jun');
});

test('counts the helpers beyond three', () => {
  const days = ['Asha', 'Bina', 'Chetan', 'Dev', 'Esha'].flatMap((name) =>
    createDays(name, '2026-06-18'),
  );

  expect(describeUnmarkedDays(days)).toBe(
    'Asha: 18 Jun\nBina: 18 Jun\nChetan: 18 Jun\nand 2 more helpers',
  );
});
