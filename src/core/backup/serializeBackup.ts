import { createFailure, createSuccess, type Result } from '../result';
import { SCHEMA_VERSION, type Dataset } from '../schema';
import type { Backup } from './backup';
import { MAX_BACKUP_BYTES } from './limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function exceedsByteCount(text: string, maxByteCount: number): boolean {
  // Encoding copies the whole text, so it is skipped when the length alone decides.
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  return new TextEncoder().encode(text).length > maxByteCount;
}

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
