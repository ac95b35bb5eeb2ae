import { createFailure, createSuccess, type Result } from '../result';
import { SCHEMA_VERSION, type Dataset } from '../schema';
import { exceedsByteCount } from '../text';
import type { Backup } from './backup';
import { MAX_BACKUP_BYTES } from './limits';

/** Returns the JSON text of a backup file. It fails rather than return a file that import refuses. */
export function serializeBackup(
  dataset: Dataset,
  exportedAt: string,
  maxByteCount = MAX_BACKUP_BYTES,
): Result<string> {
  const backup: Backup = { schemaVersion: SCHEMA_VERSION, exportedAt, ...dataset };
  const text = JSON.stringify(backup);
  return exceedsByteCount(text, maxByteCount)
    ? createFailure({ code: 'exportTooLarge' })
    : createSuccess(text);
}
