import { createHelper, createSettings } from '../../../test/builders';
import { isBackupReminderDue } from './backupReminder';

function createTimestamp(localDate) {
  return new Date(`${localDate}T23:30`).toISOString();
}

const HELPERS = [createHelper({ createdAt: createTimestamp('2026-06-01') })];

test('the reminder is never due without helpers', () => {
  expect(isBackupReminderDue(createSettings(), [], '2030-01-01')).toBe(false);
});

test.each([
  ['2026-06-30', false],
  ['2026-07-01', true],
])(
  'with a first helper from 1 June and no export, being due on %s is %s',
  (currentDate, expected) => {
    expect(isBackupReminderDue(createSettings(), HELPERS, currentDate)).toBe(expected);
  },
);

describe.each(['lastExportAt', 'backupReminderDismissedAt'])('with %s on 1 September', (field) => {
  const settings = createSettings({ [field]: createTimestamp('2026-09-01') });

  test.each([
    ['2026-09-30', false],
    ['2026-10-01', true],
  ])('being due on %s is %s', (currentDate, expected) => {
    expect(isBackupReminderDue(settings, HELPERS, currentDate)).toBe(expected);
  });
});
