import {
  createEntries,
  createHelper,
  createSalaryRecord,
  unwrapResult,
} from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { truncateStoredValue } from '../../../test/truncateStoredValue';
import { readRecoverableData } from '../../state/commands/exportBackup';
import { describeUnreadableData } from './describeUnreadableData';

const ENTRIES = createEntries('present', '2026-06-01', '2026-06-12');

async function describeCorruptedValues(keySuffixes) {
  const runtime = await createTestRuntime({
    helpers: [createHelper()],
    attendanceEntries: ENTRIES,
    salaryRecords: [createSalaryRecord()],
  });
  for (const suffix of keySuffixes) truncateStoredValue(runtime.services.keyValueStore, suffix);
  return describeUnreadableData(unwrapResult(await readRecoverableData(runtime)));
}

test.each([
  ['settings', 'Your settings. Check the currency after restoring.'],
  ['helpers', 'The name and pay of every helper.'],
  ['attendance/2026-06-03', 'Attendance on 3 Jun 2026.'],
  ['ledger/helper-1', 'Adjustments and payments of Asha.'],
  ['salaryRecord/record-1', 'Saved records of Asha (June 2026).'],
])('corruption of %s is described as "%s"', async (keySuffix, expected) => {
  expect(await describeCorruptedValues([keySuffix])).toBe(expected);
});

test('corruption of a derived value leaves nothing out', async () => {
  expect(await describeCorruptedValues(['closedRanges'])).toBe('');
});

test('a long list ends with the number of further items', async () => {
  const description = await describeCorruptedValues(ENTRIES.map(({ date }) => date));
  expect(description).toMatch(/, 10 Jun 2026 and 2 more\.$/);
});
