import {
  createEntries,
  createHelper,
  createSalaryRecord,
  HELPER_ID,
  unwrapResult,
} from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { HELPER_COLORS } from '../../core/helpers/helperColors';
import { archiveHelper, moveReturnDate, moveStartDate, restoreHelper, saveHelper } from './helpers';

const helper = createHelper({ payType: 'monthly', rate: 30000_00, color: HELPER_COLORS[0]!.hex });
const raisedHelper = { ...helper, rate: 36000_00 };

describe('saveHelper', () => {
  test('saving one id twice makes one helper', async () => {
    const runtime = await createTestRuntime();
    await Promise.all([
      saveHelper(runtime, { input: helper }),
      saveHelper(runtime, { input: helper }),
    ]);
    expect(runtime.dataStore.getState().helpers).toHaveLength(1);
  });

  test('trims the name, category and location', async () => {
    const input = { ...helper, name: ' Asha ', category: 'Cook ', location: '  ' };
    const savedHelper = unwrapResult(await saveHelper(await createTestRuntime(), { input }));
    expect(savedHelper).toMatchObject({ name: 'Asha', category: 'Cook', location: null });
  });

  test('replaces a pasted line break in the name with a space', async () => {
    const input = { ...helper, name: 'Asha\r\nDevi' };
    expect(unwrapResult(await saveHelper(await createTestRuntime(), { input })).name).toBe(
      'Asha Devi',
    );
  });

  test.each([
    [{ name: ' ' }, 'name'],
    [{ rate: 0 }, 'rate'],
    [{ rate: 10_000_000_001 }, 'rate'],
    [{ phone: '1234' }, 'phone'],
    [{ paidLeavePerMonth: 11 }, 'paidLeavePerMonth'],
    [{ sundayPremiumType: 'multiplier', sundayPremiumValue: 5.01 }, 'sundayPremiumValue'],
    [{ sundayPremiumType: 'multiplier', sundayPremiumValue: 1.125 }, 'sundayPremiumValue'],
    [{ sundayPremiumType: 'fixedExtra', sundayPremiumValue: -1 }, 'sundayPremiumValue'],
  ] as const)('refuses %j', async (fields, expectedField) => {
    const result = await saveHelper(await createTestRuntime(), { input: { ...helper, ...fields } });
    expect(result).toMatchObject({ error: { code: 'invalidField', field: expectedField } });
  });

  test("refuses an active helper's colour", async () => {
    const runtime = await createTestRuntime({ helpers: [helper] });
    const result = await saveHelper(runtime, { input: { ...helper, id: 'new' } });
    expect(result).toMatchObject({ error: { code: 'colorTaken', helperName: 'Asha' } });
  });

  test('allows a duplicate colour once all 24 are taken', async () => {
    const helpers = HELPER_COLORS.map(({ hex }) => createHelper({ id: hex, color: hex }));
    const result = await saveHelper(await createTestRuntime({ helpers }), { input: helper });
    expect(result.ok).toBe(true);
  });
});

describe('changing pay terms', () => {
  test('a raise entered on 1 July keeps the old rate until 30 June', async () => {
    const runtime = await createTestRuntime({ currentDate: '2026-07-01', helpers: [helper] });
    expect(unwrapResult(await saveHelper(runtime, { input: raisedHelper }))).toMatchObject({
      rate: 36000_00,
      previousPayTerms: [{ rate: 30000_00, endDate: '2026-06-30' }],
    });
  });

  test('a correction from the start keeps no earlier terms', async () => {
    const runtime = await createTestRuntime({ currentDate: '2026-07-01', helpers: [helper] });
    const result = await saveHelper(runtime, {
      input: raisedHelper,
      effectiveDate: helper.startDate,
    });
    expect(unwrapResult(result).previousPayTerms).toEqual([]);
  });

  test('restoring the old rate from the same date removes the change', async () => {
    const runtime = await createTestRuntime({ helpers: [helper] });
    await saveHelper(runtime, { input: raisedHelper, effectiveDate: '2026-06-22' });
    const result = await saveHelper(runtime, { input: helper, effectiveDate: '2026-06-22' });
    expect(unwrapResult(result).previousPayTerms).toEqual([]);
  });

  test('a change inside a closed period is refused', async () => {
    const runtime = await createTestRuntime({
      helpers: [helper],
      salaryRecords: [createSalaryRecord()],
    });
    const result = await saveHelper(runtime, { input: raisedHelper, effectiveDate: '2026-06-30' });
    expect(result).toMatchObject({ error: { code: 'payTermsInClosedPeriod' } });
  });
});

describe('employment dates', () => {
  const markedDay = {
    helpers: [helper],
    attendanceEntries: createEntries('present', '2026-06-10'),
  };
  const closedMonth = { helpers: [helper], salaryRecords: [createSalaryRecord()] };

  test.each([
    ['excludesMarkedDay', markedDay],
    ['excludesClosedDay', closedMonth],
  ])('a later start date is refused with %s', async (code, records) => {
    const result = await moveStartDate(await createTestRuntime(records), {
      helperId: HELPER_ID,
      startDate: '2026-06-11',
    });
    expect(result).toMatchObject({ error: { code } });
  });

  test.each([
    ['2026-06-09', 'excludesMarkedDay', markedDay],
    ['2026-06-29', 'excludesClosedDay', closedMonth],
    ['2026-05-31', 'endDateBeforeStartDate', markedDay],
    ['2026-07-01', 'futureDate', markedDay],
  ])('the last working day %s is refused with %s', async (lastWorkingDay, code, records) => {
    const result = await archiveHelper(await createTestRuntime(records), {
      helperId: HELPER_ID,
      lastWorkingDay,
    });
    expect(result).toMatchObject({ error: { code } });
  });
});

describe('restoreHelper', () => {
  const archivedHelper = { ...helper, archived: true, endDate: '2026-06-10' };

  async function restoreArchivedHelper(returnDate: string, helpers = [archivedHelper]) {
    const runtime = await createTestRuntime({ helpers });
    return unwrapResult(await restoreHelper(runtime, { helperId: HELPER_ID, returnDate }));
  }

  test('records the days away as a gap', async () => {
    expect((await restoreArchivedHelper('2026-06-20')).inactiveRanges).toEqual([
      { startDate: '2026-06-11', endDate: '2026-06-19' },
    ]);
  });

  test('records no gap for a return on the next day', async () => {
    expect((await restoreArchivedHelper('2026-06-11')).inactiveRanges).toEqual([]);
  });

  test('assigns the next unused colour when the old one is taken', async () => {
    const restoredHelper = await restoreArchivedHelper('2026-06-20', [
      archivedHelper,
      { ...helper, id: 'successor' },
    ]);
    expect(restoredHelper.color).toBe(HELPER_COLORS[1]!.hex);
  });
});

test.each([
  ['2026-06-15', [{ startDate: '2026-06-11', endDate: '2026-06-14' }]],
  ['2026-06-11', []],
])('moveReturnDate to %s leaves the gaps %j', async (returnDate, expectedGaps) => {
  const inactiveRanges = [{ startDate: '2026-06-11', endDate: '2026-06-19' }];
  const runtime = await createTestRuntime({ helpers: [{ ...helper, inactiveRanges }] });

  const result = await moveReturnDate(runtime, { helperId: HELPER_ID, returnDate });

  expect(unwrapResult(result).inactiveRanges).toEqual(expectedGaps);
});
