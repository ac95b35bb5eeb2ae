import { createBackupText, encodeText } from '../../../test/backupFiles';
import {
  createAdjustment,
  createEntries,
  createHelper,
  createSalaryRecord,
  unwrapResult,
} from '../../../test/builders';
import requiredFieldsBackup from '../../../test/fixtures/backup-v1-required-fields.json';
import { parseBackup } from './parseBackup';

function parseRequiredFieldsBackup() {
  return unwrapResult(parseBackup(encodeText(JSON.stringify(requiredFieldsBackup))));
}

function getAllocations(adjustmentId) {
  const adjustment = parseRequiredFieldsBackup().adjustments.find(({ id }) => id === adjustmentId);
  return adjustment.allocations.map(({ salaryRecordId, amount }) => [salaryRecordId, amount]);
}

test('omitted optional fields get their defaults', () => {
  expect(parseRequiredFieldsBackup()).toMatchObject({
    exportedAt: null,
    settings: { themePreference: 'system', employerName: '' },
    helpers: [{ endDate: null, previousPayTerms: [], recoveryLimitPercent: 100 }],
    dayNotes: [],
    payments: [],
  });
});

test('an instalment advance is allocated one instalment per record', () => {
  expect(getAllocations('instalment-advance')).toEqual([
    ['april', 1000_00],
    ['may', 1000_00],
  ]);
});

test('a newer advance is allocated what the older one leaves of a record', () => {
  expect(getAllocations('full-advance')).toEqual([['may', 500_00]]);
});

test('a settled bonus is allocated to the record that paid it', () => {
  expect(getAllocations('bonus')).toEqual([['may', 300_00]]);
});

test('an open deduction gets no allocation', () => {
  expect(getAllocations('deduction')).toEqual([]);
});

test('a recovered amount that no record accounts for is rejected', () => {
  const adjustments = [{ ...createAdjustment(), recovered: 400_00, allocations: undefined }];
  const text = createBackupText({ adjustments });
  expect(parseBackup(encodeText(text)).error.code).toBe('backupRecoveredMismatch');
});

test('an explicit empty list of allocations is not rebuilt', () => {
  const text = createBackupText({
    adjustments: [{ ...createAdjustment(), recovered: 400_00, allocations: [] }],
    salaryRecords: [createSalaryRecord({ gross: 400_00, advanceRecovered: 400_00 })],
  });
  expect(parseBackup(encodeText(text)).error.code).toBe('backupRecoveredMismatch');
});

test.each([
  [
    'last marked day',
    { attendanceEntries: createEntries('present', '2026-06-09', '2026-06-10') },
    '2026-06-10',
  ],
  ['last closed day', { salaryRecords: [createSalaryRecord()] }, '2026-06-30'],
  ['start date when they have no history', {}, '2026-06-01'],
])('an archived helper without an end date ends on their %s', (_day, records, expectedEndDate) => {
  const helpers = [createHelper({ archived: true, endDate: undefined })];
  const text = createBackupText({ helpers, ...records });
  expect(parseBackup(encodeText(text)).value.helpers[0].endDate).toBe(expectedEndDate);
});

test('a record with only earnings lines gets the lines that lead to its net pay', () => {
  expect(parseRequiredFieldsBackup().salaryRecords[1].lines).toMatchObject([
    { label: 'Base pay', total: 12_500_00 },
    { label: 'Bonus', total: 300_00 },
    { label: 'Advance recovery', total: -1500_00 },
  ]);
});
