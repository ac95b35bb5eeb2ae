import { useState, type ReactElement } from 'react';

import type { Backup } from '../../core/backup/backup';
import type { AppError } from '../../core/errors';
import { useDialogs } from '../../hooks/useDialogs';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { importBackup, previewImport, type ImportPreview } from '../../state/commands/importBackup';
import { showToast } from '../../state/toast';
import { ImportDialog } from './ImportDialog';

interface ImportFlow {
  startImport: () => Promise<void>;
  importDialogs: ReactElement;
}

export function useBackupImport(): ImportFlow {
  const runtime = useRuntime();
  const { showMessage } = useDialogs();
  const { getErrorMessage } = useErrorMessages();
  const { runWithProgress, progressDialog } = useProgressDialog();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  function showFileError(error: AppError): Promise<void> {
    const message = `${getErrorMessage(error)}\n\nNothing was changed.`;
    return showMessage({ title: "Can't import this file", message });
  }

  async function startImport(): Promise<void> {
    const fileResult = await runtime.services.filePicker.pickFile();
    if (!fileResult.ok) return showFileError(fileResult.error);
    const file = fileResult.value;
    if (!file) return;

    const previewResult = await runWithProgress('Checking the file…', () =>
      previewImport(runtime, file),
    );
    if (!previewResult.ok) return showFileError(previewResult.error);
    setPreview(previewResult.value);
  }

  async function confirmImport(backup: Backup): Promise<void> {
    setPreview(null);
    const result = await runWithProgress('Importing your backup…', (onProgress) =>
      importBackup(runtime, backup, onProgress),
    );
    if (result.ok) showToast(runtime, { message: 'Backup imported.', tone: 'info' });
  }

  const importDialogs = (
    <>
      {preview ? (
        <ImportDialog
          {...preview}
          onConfirm={() => confirmImport(preview.backup)}
          onClose={() => setPreview(null)}
        />
      ) : null}
      {progressDialog}
    </>
  );
  return { startImport, importDialogs };
}
