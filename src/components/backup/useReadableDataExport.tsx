import { useState } from 'react';

import type { AppError } from '../../core/errors';
import { useDialogs } from '../../hooks/useDialogs';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { exportReadableData, readRecoverableData } from '../../state/commands/exportBackup';
import type { RecoverableDataset } from '../../storage/repository';
import { ReadableDataDialog } from './ReadableDataDialog';
import type { ExportFlow } from './useBackupExport';

export function useReadableDataExport(): ExportFlow {
  const runtime = useRuntime();
  const { showMessage } = useDialogs();
  const { getErrorMessage } = useErrorMessages();
  const { runWithProgress, progressDialog } = useProgressDialog();
  const [recoverableData, setRecoverableData] = useState<RecoverableDataset | null>(null);

  function showExportError(error: AppError): Promise<void> {
    return showMessage({ title: "Couldn't export", message: getErrorMessage(error) });
  }

  async function startExport(): Promise<void> {
    const result = await runWithProgress('Reading your data…', () => readRecoverableData(runtime));
    if (!result.ok) return showExportError(result.error);
    setRecoverableData(result.value);
  }

  async function shareData({ dataset }: RecoverableDataset): Promise<void> {
    setRecoverableData(null);
    const result = await runWithProgress('Preparing the file…', () =>
      exportReadableData(runtime, dataset),
    );
    if (!result.ok) await showExportError(result.error);
  }

  const exportDialogs = (
    <>
      {recoverableData ? (
        <ReadableDataDialog
          recoverableData={recoverableData}
          onConfirm={() => shareData(recoverableData)}
          onClose={() => setRecoverableData(null)}
        />
      ) : null}
      {progressDialog}
    </>
  );
  return { startExport, exportDialogs };
}
