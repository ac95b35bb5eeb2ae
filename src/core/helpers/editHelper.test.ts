import { createHelper } from '../../../test/builders';
import { needsEffectiveDate } from './editHelper';

describe('needsEffectiveDate for a helper who starts on 1 June at 500.00', () => {
  const helper = createHelper();

  test.each([
    ['an unchanged rate', false, 500_00, '2026-06-30'],
    ['a new rate on the start date', false, 600_00, '2026-06-01'],
    ['a new rate after the start date', true, 600_00, '2026-06-02'],
  ])('with %s is %s', (_description, expected, rate, currentDate) => {
    const context = { helpers: [helper], closedRanges: new Map(), weekStart: 1, currentDate };

    expect(needsEffectiveDate(helper, { ...helper, rate }, context)).toBe(expected);
  });
});
