import { createBackupText, encodeText } from '../../../test/backupFiles';
import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createSalaryAllocation,
  createSalaryRecord,
  unwrapResult,
} from '../../../test/builders';
import { parseBackup } from './parseBackup';

const BACKUP_TEXT = createBackupText({
  helpers: [createHelper({ name: 'आशा 🙂', notes: 'Line 1\n"Line {2}"' })],
  attendanceEntries: createEntries('present', '2026-06-01', '2026-06-03'),
});
const BACKUP = JSON.parse(BACKUP_TEXT);

function parseText(text) {
  return unwrapResult(parseBackup(encodeText(text)));
}

function reverseKeys(_key, value) {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['no change', BACKUP_TEXT],
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['CRLF line endings', JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')],
  ['surrounding blank lines', `\n\n${BACKUP_TEXT}\n\n`],
  ['another key order', JSON.stringify(BACKUP, reverseKeys)],
  ['escaped non-ASCII characters', BACKUP_TEXT.replace('आ', '\\u0906')],
  ['an unknown key', JSON.stringify({ ...BACKUP, comment: 'Old phone' })],
])('reads the same backup from a file with %s', (_change, text) => {
  expect(parseText(text)).toEqual(BACKUP);
});

test('accepts a backup with no helpers', () => {
  expect(parseText(createBackupText({ helpers: [] })).helpers).toEqual([]);
});

test('accepts a payment whose period was reopened and has no record', () => {
  expect(parseText(createBackupText({ payments: [createPayment()] })).payments).toHaveLength(1);
});

test('accepts adjacent records in any order', () => {
  const salaryRecords = [
    createSalaryRecord({ id: 'second', periodStart: '2026-06-16' }),
    createSalaryRecord({ id: 'first', periodEnd: '2026-06-15' }),
  ];
  expect(parseText(createBackupText({ salaryRecords })).salaryRecords).toHaveLength(2);
});

test('accepts the same period for two helpers', () => {
  const text = createBackupText({
    helpers: [createHelper(), createHelper({ id: 'helper-2' })],
    salaryRecords: [
      createSalaryRecord(),
      createSalaryRecord({ id: 'record-2', helperId: 'helper-2' }),
    ],
  });
  expect(parseText(text).salaryRecords).toHaveLength(2);
});

test('accepts a partly applied deduction', () => {
  const allocations = [createSalaryAllocation(400_00)];
  const text = createBackupText({
    adjustments: [createAdjustment({ kind: 'deduction', allocations })],
    salaryRecords: [createSalaryRecord({ gross: 400_00, deductions: 400_00 })],
  });
  expect(parseText(text).adjustments[0].state).toBe('open');
});
