import { createDefaultSettings } from '../../core/appData';
import { createSuccess, type Result } from '../../core/result';
import { createEmptyDataset } from '../../core/schema';
import { cleanUpStorage } from '../cleanUpStorage';
import { replaceAllData } from '../replaceAllData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';

interface EraseOutcome {
  /** False when an older generation or a cached file remains. */
  areCopiesDeleted: boolean;
}

/** Deletes every record, the settings, older generations and the cached copies of shared files. */
export async function eraseAllData(runtime: Runtime): Promise<Result<EraseOutcome>> {
  const { locale, sharing } = runtime.services;
  const emptyDataset = createEmptyDataset(createDefaultSettings(locale));
  const replaceResult = await runCommand(runtime, () => replaceAllData(runtime, emptyDataset));
  if (!replaceResult.ok) return replaceResult;

  const cleanupResult = await cleanUpStorage(runtime);
  const cacheResult = await sharing.deleteCachedFiles();
  return createSuccess({ areCopiesDeleted: cleanupResult.ok && cacheResult.ok });
}
