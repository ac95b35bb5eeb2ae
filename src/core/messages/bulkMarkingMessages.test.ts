import { createHelper } from '../../../test/builders';
import type { SkipReason } from '../attendance/attendanceRules';
import { describeMarkedDays, describeMarkedHelpers } from './bulkMarkingMessages';

const HELPERS = ['Asha', 'Bina', 'Chetan', 'Dev', 'Esha'].map((name) =>
  createHelper({ id: name, name }),
);
const CHANGE = {
  helperId: 'Asha',
  date: '2026-06-01',
  status: 'present',
  previousStatus: 'unmarked',
} as const;

function createSkippedDay(helperId: string, reason: SkipReason = 'weeklyOff') {
  return { helperId, date: '2026-06-01', reason };
}

test('skipped helpers are grouped by reason', () => {
  const skippedDays = [
    createSkippedDay('Bina'),
    createSkippedDay('Chetan', 'periodClosed'),
    createSkippedDay('Dev'),
  ];
  expect(describeMarkedHelpers({ changes: [CHANGE], skippedDays }, HELPERS)).toBe(
    '1 helper marked present. Skipped Bina, Dev (weekly off); Chetan (pay closed).',
  );
});

test('at most three skipped helpers are named', () => {
  const skippedDays = HELPERS.slice(1).map((helper) => createSkippedDay(helper.id));
  expect(describeMarkedHelpers({ changes: [CHANGE], skippedDays }, HELPERS)).toBe(
    '1 helper marked present. Skipped Bina, Chetan, Dev and 1 more (weekly off).',
  );
});

test('a range with no changes says that nothing changed', () => {
  const skippedDays = [createSkippedDay('Asha', 'periodClosed')];
  expect(describeMarkedDays({ changes: [], skippedDays }, 'leave')).toBe(
    'Nothing changed. Skipped 1 day (pay closed).',
  );
});
