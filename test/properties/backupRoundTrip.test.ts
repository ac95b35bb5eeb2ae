import { parseBackup } from '../../src/core/backup/parseBackup';
import { eraseAllData } from '../../src/state/commands/eraseAllData';
import { confirmExport, exportBackup } from '../../src/state/commands/exportBackup';
import { importBackup } from '../../src/state/commands/importBackup';
import { encodeText, getLastSharedFile } from '../backupFiles';
import { unwrapResult } from '../builders';
import { readStoredDataset } from '../createTestRuntime';
import { checkReachableStates } from './commandSequences';

test('every state that commands can reach survives export, erase and import', () =>
  checkReachableStates(async (runtime) => {
    await confirmExport(runtime, unwrapResult(await exportBackup(runtime)));
    const expectedDataset = await readStoredDataset(runtime.services);
    const { content } = getLastSharedFile(runtime.services);

    unwrapResult(await eraseAllData(runtime));
    unwrapResult(await importBackup(runtime, unwrapResult(parseBackup(encodeText(content)))));

    expect(await readStoredDataset(runtime.services)).toEqual(expectedDataset);
  }));
