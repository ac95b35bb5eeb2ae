import { createFailure, createSuccess, type Result } from '../result';
import type { Backup } from './backup';
import { decodeJson } from './decodeJson';
import { findIntegrityError } from './findIntegrityError';
import { MAX_BACKUP_BYTES } from './limits';
import { rebuildAllocations } from './rebuildAllocations';
import { getValueAtPath } from './recordReference';
import { validateBackupShape } from './validateBackupShape';

/** Reads `json`, because after validation an omitted list and an empty list look the same. */
function fillOmittedAllocations(backup: Backup, json: unknown): Backup {
  const hasAllocations = backup.adjustments.some(
    (_, index) => getValueAtPath(json, ['adjustments', index, 'allocations']) !== undefined,
  );
  if (hasAllocations) return backup;
  return { ...backup, adjustments: rebuildAllocations(backup.adjustments, backup.salaryRecords) };
}

/** Validates a whole backup file: its encoding, version, fields and cross-references. */
export function parseBackup(bytes: Uint8Array): Result<Backup> {
  if (bytes.length > MAX_BACKUP_BYTES) return createFailure({ code: 'backupTooLarge' });

  const json = decodeJson(bytes);
  if (!json.ok) return json;
  const validated = validateBackupShape(json.value);
  if (!validated.ok) return validated;

  const backup = fillOmittedAllocations(validated.value, json.value);
  const integrityError = findIntegrityError(backup);
  return integrityError ? createFailure(integrityError) : createSuccess(backup);
}
