import { createEntries, createHelper, createSettings } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { createFailure } from '../../core/result';
import { eraseAllData } from './eraseAllData';

const CURRENT_DATA = {
  settings: createSettings({ employerName: 'Meera' }),
  helpers: [createHelper({ name: 'Asha' })],
  attendanceEntries: createEntries('present', '2026-06-01'),
};

test('leaves no name and no attendance in any stored value', async () => {
  const runtime = await createTestRuntime(CURRENT_DATA);
  await eraseAllData(runtime);
  expect([...runtime.services.keyValueStore.values].join()).not.toMatch(/Asha|Meera|present/);
});

test('deletes a generation that an interrupted import left behind', async () => {
  const runtime = await createTestRuntime(CURRENT_DATA);
  const { values } = runtime.services.keyValueStore;
  values.set('older-generation/attendance/2026-05-01', '{}');
  await eraseAllData(runtime);
  expect(values.has('older-generation/attendance/2026-05-01')).toBe(false);
});

test('deletes the cached copies of shared files', async () => {
  const runtime = await createTestRuntime(CURRENT_DATA);
  await eraseAllData(runtime);
  expect(runtime.services.sharing.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('keeps the cached files when the write fails', async () => {
  const runtime = await createTestRuntime(CURRENT_DATA);
  runtime.services.keyValueStore.shouldFail = isWriteCall;
  await eraseAllData(runtime);
  expect(runtime.services.sharing.deleteCachedFiles).not.toHaveBeenCalled();
});

test('reports cached files that could not be deleted', async () => {
  const runtime = await createTestRuntime(CURRENT_DATA);
  runtime.services.sharing.deleteCachedFiles.mockResolvedValue(
    createFailure({ code: 'storageWriteFailed' }),
  );
  expect((await eraseAllData(runtime)).value).toEqual({ areCopiesDeleted: false });
});

test('reports an older generation that could not be deleted', async () => {
  const runtime = await createTestRuntime(CURRENT_DATA);
  jest.spyOn(runtime.services.keyValueStore, 'removeMany').mockRejectedValue(new Error('disk I/O'));
  expect((await eraseAllData(runtime)).value).toEqual({ areCopiesDeleted: false });
});
