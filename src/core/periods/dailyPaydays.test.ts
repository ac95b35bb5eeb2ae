import { createHelper, createSalaryRecord } from '../../../test/builders';
import { createEmptyLedger } from '../ledger/ledger';
import { updateClosedRanges } from './closedRanges';
import { getDailyDueDate } from './dailyPaydays';

const MAY = { periodStart: '2026-05-01', periodEnd: '2026-05-31' };
const WEEK_TO_13_JUNE = { periodStart: '2026-06-07', periodEnd: '2026-06-13' };

/** Returns the first helper's due date. Each helper has the given newest period, or none. */
function getFirstDueDate(currentDate, latestPeriods) {
  const helpers = latestPeriods.map((_, index) => createHelper({ id: `helper-${index}` }));
  const ledgers = latestPeriods.map((period, index) => ({
    ...createEmptyLedger(helpers[index].id),
    salaryRecords: period ? [createSalaryRecord(period)] : [],
  }));
  const closedRanges = updateClosedRanges(new Map(), ledgers);
  return getDailyDueDate(helpers[0], { helpers, closedRanges, weekStart: 1, currentDate });
}

test('a Saturday payday that is still open on Monday ends on Saturday', () => {
  expect(getFirstDueDate('2026-06-22', [WEEK_TO_13_JUNE])).toBe('2026-06-20');
});

test('a new helper does not join a payday that only half of the helpers have', () => {
  expect(getFirstDueDate('2026-06-20', [null, WEEK_TO_13_JUNE])).toBe('2026-05-31');
});

test('a weekly payday does not move to the month end of the majority', () => {
  const week = { periodStart: '2026-06-21', periodEnd: '2026-06-27' };
  expect(getFirstDueDate('2026-07-01', [week, MAY, MAY])).toBe('2026-06-27');
});

describe('on the Saturday payday of the majority', () => {
  const majorityPeriods = [WEEK_TO_13_JUNE, WEEK_TO_13_JUNE];

  test.each([
    ['is new', null],
    ['was paid on Thursday', { periodStart: '2026-06-14', periodEnd: '2026-06-18' }],
    ['was last paid for two weeks', { ...WEEK_TO_13_JUNE, periodStart: '2026-05-31' }],
    ['was last paid for three weeks', { ...WEEK_TO_13_JUNE, periodStart: '2026-05-24' }],
  ])('a helper who %s is due', (_description, ownPeriod) => {
    expect(getFirstDueDate('2026-06-20', [ownPeriod, ...majorityPeriods])).toBe('2026-06-20');
  });

  test('a helper who is paid at the end of the month is not due', () => {
    expect(getFirstDueDate('2026-06-20', [MAY, ...majorityPeriods])).toBe('2026-05-31');
  });
});
