import { createBackupText, createPickedFile } from '../../../test/backupFiles';
import { createHelper, HELPER_ID, unwrapResult } from '../../../test/builders';
import { createTestRuntime, readStoredDataset } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { importBackup, previewImport } from './importBackup';

const CURRENT_DATA = { helpers: [createHelper({ id: 'helper-2', name: 'Ravi' })] };

async function importText(runtime, text) {
  const { backup } = unwrapResult(await previewImport(runtime, createPickedFile(text)));
  unwrapResult(await importBackup(runtime, backup));
}

describe('previewImport', () => {
  test('writes nothing', async () => {
    const runtime = await createTestRuntime(CURRENT_DATA);
    await previewImport(runtime, createPickedFile(createBackupText()));
    expect(runtime.services.keyValueStore.calls.filter(isWriteCall)).toEqual([]);
  });

  test('refuses a file over 100 MB without reading it', async () => {
    const file = { ...createPickedFile(createBackupText()), byteCount: 100 * 1024 * 1024 + 1 };
    const result = await previewImport(await createTestRuntime(), file);
    expect(result.error).toEqual({ code: 'backupTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['a valid', createBackupText()],
    ['an invalid', 'not a backup'],
  ])("deletes the picker's copy of %s file", async (_kind, text) => {
    const file = createPickedFile(text);
    await previewImport(await createTestRuntime(), file);
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('succeeds without current counts when the stored data is unreadable', async () => {
    const runtime = await createTestRuntime(CURRENT_DATA);
    runtime.services.keyValueStore.shouldFail = () => true;
    const preview = await previewImport(runtime, createPickedFile(createBackupText()));
    expect(preview.value.currentCounts).toBeNull();
  });
});

describe('importBackup', () => {
  test('replaces the stored helpers instead of adding to them', async () => {
    const runtime = await createTestRuntime(CURRENT_DATA);
    await importText(runtime, createBackupText());
    expect((await readStoredDataset(runtime.services)).helpers).toMatchObject([{ id: HELPER_ID }]);
  });

  test('counts the imported file as the last export', async () => {
    const runtime = await createTestRuntime();
    await importText(runtime, createBackupText({ exportedAt: '2026-06-20T08:00:00.000Z' }));
    expect(runtime.dataStore.getState().settings.lastExportAt).toBe('2026-06-20T08:00:00.000Z');
  });
});
