import { encodeText, getLastSharedFile } from '../../../test/backupFiles';
import {
  createAdjustment,
  createEntries,
  createHelper,
  createSalaryAllocation,
  createSalaryRecord,
  unwrapResult,
} from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { truncateStoredValue } from '../../../test/truncateStoredValue';
import { parseBackup } from '../../core/backup/parseBackup';
import { exportBackup, exportReadableData, readRecoverableData } from './exportBackup';
import { updateSettings } from './settings';

const CURRENT_DATA = {
  helpers: [createHelper()],
  attendanceEntries: createEntries('present', '2026-06-02', '2026-06-04'),
  adjustments: [
    createAdjustment({
      allocations: [createSalaryAllocation(1000_00)],
    }),
  ],
  salaryRecords: [createSalaryRecord({ gross: 1500_00, advanceRecovered: 1000_00, net: 500_00 })],
};

describe('exportBackup', () => {
  test('shares a JSON file named after the local date', async () => {
    const runtime = await createTestRuntime({ ...CURRENT_DATA, currentDate: '2026-07-04' });
    await exportBackup(runtime);
    expect(getLastSharedFile(runtime.services)).toMatchObject({
      fileName: 'wagenest-backup-2026-07-04.json',
      mimeType: 'application/json',
    });
  });

  test('lets other commands run while the share sheet is open', async () => {
    const runtime = await createTestRuntime(CURRENT_DATA);
    runtime.services.sharing.shareFile.mockImplementation(() =>
      updateSettings(runtime, { weekStart: 0 }),
    );
    await exportBackup(runtime);
    expect(runtime.dataStore.getState().settings.weekStart).toBe(0);
  });

  test('shares no incomplete backup when a stored value is damaged', async () => {
    const runtime = await createTestRuntime(CURRENT_DATA);
    truncateStoredValue(runtime.services.keyValueStore, 'attendance/2026-06-03');
    await exportBackup(runtime);
    expect(runtime.services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('an export of readable data imports', () => {
  async function exportTruncatedStore(keySuffix, records = CURRENT_DATA) {
    const runtime = await createTestRuntime(records);
    truncateStoredValue(runtime.services.keyValueStore, keySuffix);
    const { dataset } = unwrapResult(await readRecoverableData(runtime));
    unwrapResult(await exportReadableData(runtime, dataset));
    return unwrapResult(parseBackup(encodeText(getLastSharedFile(runtime.services).content)));
  }

  test('every record when only the metadata is damaged', async () => {
    expect(await exportTruncatedStore('metadata')).toMatchObject(CURRENT_DATA);
  });

  test('the other days when one day is damaged', async () => {
    const { attendanceEntries } = await exportTruncatedStore('attendance/2026-06-03');
    expect(attendanceEntries.map(({ date }) => date)).toEqual(['2026-06-02', '2026-06-04']);
  });

  test('the history under a placeholder when its helper is damaged', async () => {
    expect(await exportTruncatedStore('helpers')).toMatchObject({
      ...CURRENT_DATA,
      helpers: [{ name: 'Recovered helper 1', startDate: '2026-06-01' }],
    });
  });

  test('an advance as open when the record that recovered it is damaged', async () => {
    const { adjustments } = await exportTruncatedStore('salaryRecord/record-1');
    expect(adjustments).toMatchObject([{ recovered: 0, state: 'open' }]);
  });

  test("the newest record's currency when the settings are damaged", async () => {
    const records = {
      helpers: [createHelper()],
      salaryRecords: [createSalaryRecord({ currency: 'KWD' })],
    };
    expect((await exportTruncatedStore('settings', records)).settings.currency).toBe('KWD');
  });

  test('the saved records when their ledger is damaged', async () => {
    const { salaryRecords } = await exportTruncatedStore('ledger/helper-1');
    expect(salaryRecords).toMatchObject([{ net: 500_00 }]);
  });
});
