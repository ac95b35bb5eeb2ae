import { createFailure, createSuccess, type Result } from '../result';
import type { Backup } from './backup';
import { decodeJson } from './decodeJson';
import { fillOmittedEndDates } from './fillOmittedEndDates';
import { fillOmittedLines } from './fillOmittedLines';
import { findIntegrityError } from './findIntegrityError';
import { MAX_BACKUP_BYTES } from './limits';
import { rebuildAllocations } from './rebuildAllocations';
import { getValueAtPath } from './recordReference';
import { validateBackupShape } from './validateBackupShape';

/** Derives the omitted values for which a constant default would give a wrong amount. */
function fillOmittedValues(backup: Backup, json: unknown): Backup {
  const { adjustments, salaryRecords } = backup;
  // After validation, an omitted list and an empty list look the same.
  const hasAllocations = adjustments.some(
    (_, index) => getValueAtPath(json, ['adjustments', index, 'allocations']) !== undefined,
  );
  return {
    ...backup,
    helpers: fillOmittedEndDates(backup),
    adjustments: hasAllocations ? adjustments : rebuildAllocations(adjustments, salaryRecords),
    salaryRecords: salaryRecords.map(fillOmittedLines),
  };
}

/** Validates a whole backup file: its encoding, version, fields and cross-references. */
export function parseBackup(bytes: Uint8Array): Result<Backup> {
  if (bytes.length > MAX_BACKUP_BYTES) return createFailure({ code: 'backupTooLarge' });

  const json = decodeJson(bytes);
  if (!json.ok) return json;
  const validated = validateBackupShape(json.value);
  if (!validated.ok) return validated;

  const backup = fillOmittedValues(validated.value, json.value);
  const integrityError = findIntegrityError(backup);
  return integrityError ? createFailure(integrityError) : createSuccess(backup);
}
