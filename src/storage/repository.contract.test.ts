import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';

import {
  createDataset,
  createEntries,
  createSettings,
  HELPER_ID,
  unwrapResult,
} from '../../test/builders';
import { createFullDataset, OTHER_HELPER_ID } from '../../test/createFullDataset';
import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { createMemoryRepository } from '../../test/fakes/createMemoryRepository';
import { createAttendanceDay } from '../core/attendance/attendanceDay';
import { createEmptyLedger } from '../core/ledger/ledger';
import { createRepository } from './createRepository';

afterEach(() => clearAllMockStorages());

describe.each([
  ["AsyncStorage's published mock", () => createRepository(createAsyncStorage('contract'))],
  ['a key-value store with the native limits', () => createRepository(createMemoryKeyValueStore())],
  ['plain objects', createMemoryRepository],
])('Repository on %s', (_name, createEmptyRepository) => {
  const dataset = createFullDataset();

  async function createFilledRepository() {
    const repository = createEmptyRepository();
    unwrapResult(await repository.replaceAll(dataset));
    return repository;
  }

  test('an empty store opens with the default settings', async () => {
    const rootData = unwrapResult(
      await createEmptyRepository().openStore(createSettings({ currency: 'EUR' })),
    );
    expect(rootData).toMatchObject({ settings: { currency: 'EUR' }, helpers: [] });
  });

  test('stored settings outlast a change of the defaults', async () => {
    const repository = createEmptyRepository();
    await repository.openStore(createSettings({ currency: 'EUR' }));
    const rootData = unwrapResult(await repository.openStore(createSettings({ currency: 'JPY' })));
    expect(rootData.settings.currency).toBe('EUR');
  });

  test('readDataset returns what replaceAll stored', async () => {
    const repository = await createFilledRepository();
    expect(unwrapResult(await repository.readDataset())).toEqual(dataset);
  });

  test('replaceAll leaves nothing of the earlier data', async () => {
    const repository = await createFilledRepository();
    await repository.replaceAll(createDataset());
    expect(unwrapResult(await repository.readDataset())).toEqual(createDataset());
  });

  test('replaceAll derives the closed ranges', async () => {
    const { closedRanges } = unwrapResult(await createEmptyRepository().replaceAll(dataset));
    expect(closedRanges.get(HELPER_ID)?.ranges).toEqual([
      { startDate: '2026-06-01', endDate: '2026-06-02' },
    ]);
  });

  test('a date with nothing stored is an empty day', async () => {
    const repository = await createFilledRepository();
    const days = unwrapResult(await repository.readAttendanceDays(['2026-06-20']));
    expect(days).toEqual([createAttendanceDay('2026-06-20')]);
  });

  test('a helper with nothing stored has an empty ledger', async () => {
    const repository = await createFilledRepository();
    expect(unwrapResult(await repository.readLedgers(['new']))).toEqual([createEmptyLedger('new')]);
  });

  test('a written day is read back', async () => {
    const repository = await createFilledRepository();
    const day = createAttendanceDay('2026-06-20', createEntries('leave', '2026-06-20'));
    await repository.writeChanges({ attendanceDays: [day] });
    expect(unwrapResult(await repository.readAttendanceDays(['2026-06-20']))).toEqual([day]);
  });

  test('a saved record is read by its id', async () => {
    const repository = await createFilledRepository();
    expect(unwrapResult(await repository.readSalaryRecords(['record-1']))).toEqual(
      dataset.salaryRecords,
    );
  });

  test("a deleted helper's data is gone from reads before any clean-up", async () => {
    const repository = await createFilledRepository();
    const helpers = dataset.helpers.slice(1);
    await repository.writeChanges({ helpers, deletedHelperId: HELPER_ID });
    const attendanceEntries = createEntries('present', '2026-06-04', '2026-06-05', OTHER_HELPER_ID);
    expect(unwrapResult(await repository.readDataset())).toEqual(
      createDataset({ helpers, attendanceEntries }),
    );
  });

  test('a history of more than 999 days is stored and read whole', async () => {
    const repository = createEmptyRepository();
    const attendanceEntries = createEntries('present', '2021-01-01', '2023-12-31');
    await repository.replaceAll({ ...dataset, attendanceEntries });
    const days = await repository.readAttendanceDays(attendanceEntries.map((entry) => entry.date));
    expect(unwrapResult(days).filter((day) => day.entries.size === 1)).toHaveLength(1095);
  });
});
