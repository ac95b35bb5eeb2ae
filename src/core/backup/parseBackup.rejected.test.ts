import fc from 'fast-check';

import { createBackupText, encodeText } from '../../../test/backupFiles';
import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createRepayment,
  createSalaryAllocation,
  createSalaryRecord,
  createSettings,
  HELPER_ID,
  INDIAN_LOCALE,
} from '../../../test/builders';
import { describeError } from '../messages/describeError';
import { parseBackup } from './parseBackup';

const [ENTRY] = createEntries('present', '2026-06-03');
const DAY_NOTE = { helperId: HELPER_ID, date: '2026-06-03', note: 'Called in' };

function getTextError(text) {
  return parseBackup(encodeText(text)).error;
}

function getBackupError(overrides) {
  return getTextError(createBackupText(overrides));
}

function getBackupMessage(overrides) {
  return describeError(getBackupError(overrides), INDIAN_LOCALE);
}

describe('the file', () => {
  test.each([
    ['', 'backupEmpty'],
    ['\ufeff \r\n', 'backupEmpty'],
    ['name,rate\nAsha,500', 'backupNotJson'],
    ['<!doctype html><title>Sign in</title>', 'backupNotJson'],
    ['{"schemaVersion": 1, "note": "{",}', 'backupNotJson'],
    ['null', 'backupFromOtherApp'],
    ['[1, 2]', 'backupFromOtherApp'],
    ['{"habits": []}', 'backupFromOtherApp'],
    ['{"schemaVersion": 7, "habits": []}', 'backupFromOtherApp'],
  ])('%j is rejected with %s', (text, expectedCode) => {
    expect(getTextError(text)).toEqual({ code: expectedCode });
  });

  test.each(['utf16le', 'latin1'])('is rejected in the encoding %s', (encoding) => {
    const text = createBackupText({ helpers: [createHelper({ name: 'José' })] });
    expect(parseBackup(Buffer.from(text, encoding)).error).toEqual({ code: 'backupNotUtf8' });
  });

  test('is reported as truncated at every length, also inside a character', () => {
    const helpers = [createHelper({ name: 'आशा', notes: '}} "quoted" \\' })];
    const bytes = encodeText(createBackupText({ helpers }));
    const errorCodes = new Set();
    for (let length = 1; length < bytes.length; length++) {
      errorCodes.add(parseBackup(bytes.subarray(0, length)).error?.code);
    }
    expect([...errorCodes]).toEqual(['backupTruncated']);
  });

  test('from a newer version asks for an update, whatever its records look like', () => {
    expect(getBackupMessage({ schemaVersion: 2, helpers: {} })).toBe(
      'This backup is from a newer Wagenest. Please update the app, then try again.',
    );
  });

  test('with any one byte changed is accepted or described, never thrown', () => {
    const text = createBackupText({
      attendanceEntries: [ENTRY],
      adjustments: [createAdjustment({ allocations: [createSalaryAllocation(400_00)] })],
      salaryRecords: [createSalaryRecord()],
      payments: [createPayment()],
    });
    const property = fc.property(fc.nat(text.length - 1), fc.nat(127), (index, byte) => {
      const result = parseBackup(encodeText(text).fill(byte, index, index + 1));
      return result.ok || describeError(result.error, INDIAN_LOCALE).endsWith('.');
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('a field', () => {
  test('that is out of range names its record', () => {
    expect(getBackupMessage({ helpers: [createHelper({ rate: 0 })] })).toBe(
      'In this backup, helper 1 (Asha) has an invalid "rate": 0.',
    );
  });

  test('that is missing is named', () => {
    expect(getBackupMessage({ helpers: [createHelper({ name: undefined })] })).toBe(
      'In this backup, helper 1 has no "name".',
    );
  });

  test('with a time in another notation shows the expected one', () => {
    expect(getBackupMessage({ helpers: [createHelper({ createdAt: '2026-06-01 12:00' })] })).toBe(
      'In this backup, helper 1 (Asha) has the time "2026-06-01 12:00". ' +
        'It must be a real time, written like 2026-06-30T09:00:00Z.',
    );
  });

  test('of an entry names the helper and the day', () => {
    expect(getBackupMessage({ attendanceEntries: [{ ...ENTRY, status: 'late' }] })).toBe(
      'In this backup, attendance entry 1 (Asha, 3 Jun 2026) has an invalid "status": "late".',
    );
  });

  test.each(['2026-02-30', '2026-02-29', '03/06/2026', '0026-06-03'])(
    'with the date %s quotes it',
    (date) => {
      expect(getBackupMessage({ attendanceEntries: [{ ...ENTRY, date }] })).toBe(
        `In this backup, attendance entry 1 (Asha) has the date "${date}". ` +
          'It must be a real date, written like 2026-06-30.',
      );
    },
  );

  test('with the export time in another notation shows the expected one', () => {
    expect(getBackupMessage({ exportedAt: '2026-06-01 12:00' })).toBe(
      'In this backup, "exportedAt" is invalid. ' +
        'It must be a real time, written like 2026-06-30T09:00:00Z.',
    );
  });

  test('of the settings names the section', () => {
    expect(getBackupMessage({ settings: createSettings({ currency: 'ABC' }) })).toBe(
      'In this backup, the settings section has an invalid "currency": "ABC".',
    );
  });

  test('that holds a whole list names the list when it is missing', () => {
    expect(getBackupMessage({ adjustments: undefined })).toBe(
      'In this backup, "adjustments" is missing or damaged.',
    );
  });
});

describe('a record', () => {
  test('that is null is reported by its position', () => {
    expect(getBackupMessage({ payments: [createPayment(), null] })).toBe(
      'In this backup, payment 2 is damaged.',
    );
  });

  test.each([
    ['helpers', createHelper()],
    ['attendanceEntries', ENTRY],
    ['adjustments', createAdjustment()],
    ['salaryRecords', createSalaryRecord()],
    ['payments', createPayment()],
  ])('in %s cannot repeat an id', (collection, record) => {
    expect(getBackupError({ [collection]: [record, record] })).toMatchObject({
      code: 'backupDuplicateId',
      record: { collection, index: 1 },
    });
  });

  test.each([
    ['a second entry', { attendanceEntries: [ENTRY, { ...ENTRY, id: 'entry-2' }] }],
    ['a day note', { attendanceEntries: [ENTRY], dayNotes: [DAY_NOTE] }],
  ])('cannot be %s for a marked day', (_kind, overrides) => {
    expect(getBackupError(overrides).code).toBe('backupDuplicateDay');
  });

  test.each([
    ['attendanceEntries', ENTRY],
    ['dayNotes', DAY_NOTE],
    ['adjustments', createAdjustment()],
    ['salaryRecords', createSalaryRecord()],
    ['payments', createPayment()],
  ])('in %s cannot belong to a missing helper', (collection, record) => {
    expect(getBackupError({ helpers: [], [collection]: [record] })).toMatchObject({
      code: 'backupHelperMissing',
      record: { collection },
    });
  });

  test.each([
    ['a missing', []],
    ["another helper's", [createSalaryRecord({ helperId: 'helper-2' })]],
  ])('cannot be allocated to %s salary record', (_kind, salaryRecords) => {
    const error = getBackupError({
      helpers: [createHelper(), createHelper({ id: 'helper-2' })],
      adjustments: [createAdjustment({ allocations: [createSalaryAllocation(400_00)] })],
      salaryRecords,
    });
    expect(error.code).toBe('backupSalaryRecordMissing');
  });

  test('cannot share a day with another salary record', () => {
    const salaryRecords = [
      createSalaryRecord({ id: 'record-2', periodStart: '2026-06-30', periodEnd: '2026-07-05' }),
      createSalaryRecord(),
    ];
    expect(getBackupMessage({ salaryRecords })).toBe(
      "In this backup, two of Asha's salary records overlap: June 2026 and 30 Jun – 5 Jul 2026.",
    );
  });

  test('cannot end before it starts', () => {
    const salaryRecords = [createSalaryRecord({ periodEnd: '2026-05-31' })];
    expect(getBackupError({ salaryRecords }).code).toBe('backupPeriodReversed');
  });

  test('cannot have a net pay that its totals do not give', () => {
    const salaryRecords = [createSalaryRecord({ gross: 900_00, net: 9000_00 })];
    expect(getBackupError({ salaryRecords }).code).toBe('backupNetMismatch');
  });

  test.each([
    ['a recovered amount', { recovered: 500_00 }],
    ['a state', { state: 'settled' }],
    ['an amount', { amount: 300_00, state: 'settled' }],
  ])('cannot have %s that contradicts its repayment of 400.00', (_field, changes) => {
    const adjustments = [
      { ...createAdjustment({ allocations: [createRepayment(400_00)] }), ...changes },
    ];
    expect(getBackupError({ adjustments }).code).toBe('backupRecoveredMismatch');
  });
});
