import { createDefaultSettings } from '../../core/appData';
import { createSuccess, type Result } from '../../core/result';
import { createEmptyDataset } from '../../core/schema';
import { replaceAllData } from '../replaceAllData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';

export interface EraseOutcome {
  areCachedFilesDeleted: boolean;
}

/** Deletes every record, the settings, older generations and the cached copies of shared files. */
export function eraseAllData(runtime: Runtime): Promise<Result<EraseOutcome>> {
  const { locale, sharing } = runtime.services;
  return runCommand(runtime, async () => {
    const replaced = await replaceAllData(
      runtime,
      createEmptyDataset(createDefaultSettings(locale)),
    );
    if (!replaced.ok) return replaced;
    const deleted = await sharing.deleteCachedFiles();
    return createSuccess({ areCachedFilesDeleted: deleted.ok });
  });
}
