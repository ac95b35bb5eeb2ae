import type { Backup } from '../../core/backup/backup';
import { countRecords, type RecordCounts } from '../../core/backup/countRecords';
import { MAX_BACKUP_BYTES } from '../../core/backup/limits';
import { parseBackup } from '../../core/backup/parseBackup';
import { createFailure, createSuccess, type Result } from '../../core/result';
import type { PickedFile } from '../../services/types';
import type { ProgressListener } from '../../storage/repository';
import { replaceAllData } from '../replaceAllData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';

export interface ImportPreview {
  backup: Backup;
  /** Null when the stored data is unreadable. */
  currentCounts: RecordCounts | null;
}

async function readBackupFile(file: PickedFile): Promise<Result<Backup>> {
  try {
    if (file.byteCount > MAX_BACKUP_BYTES) return createFailure({ code: 'backupTooLarge' });
    const bytes = await file.readBytes();
    return bytes.ok ? parseBackup(bytes.value) : bytes;
  } finally {
    file.deleteCopy();
  }
}

/** Validates `file` and counts the records that importing it would replace. It changes no data. */
export async function previewImport(
  { queue, services }: Runtime,
  file: PickedFile,
): Promise<Result<ImportPreview>> {
  const backup = await readBackupFile(file);
  if (!backup.ok) return backup;

  // Not runQuery: damaged stored data must not interrupt the import that replaces it.
  const dataset = await queue.enqueueTask(() => services.repository.readDataset());
  const currentCounts = dataset.ok ? countRecords(dataset.value) : null;
  return createSuccess({ backup: backup.value, currentCounts });
}

/** Replaces all data with `backup`, which then counts as the last export. */
export function importBackup(
  runtime: Runtime,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<Result> {
  const settings = { ...backup.settings, lastExportAt: backup.exportedAt };
  return runCommand(runtime, () =>
    replaceAllData(runtime, { ...backup, settings }, { onProgress }),
  );
}
