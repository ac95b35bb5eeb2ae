import type { AppError } from '../../core/errors';
import { useDialogs } from '../../hooks/useDialogs';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { exportReadableData, readRecoverableData } from '../../state/commands/exportBackup';
import { describeReadableData } from './describeReadableData';
import type { ExportFlow } from './useBackupExport';

export function useReadableDataExport(): ExportFlow {
  const runtime = useRuntime();
  const { requestConfirmation, showMessage } = useDialogs();
  const { getErrorMessage } = useErrorMessages();
  const { runWithProgress, progressDialog } = useProgressDialog();

  function showExportError(error: AppError): Promise<void> {
    return showMessage({ title: "Couldn't export", message: getErrorMessage(error) });
  }

  async function startExport(): Promise<void> {
    const data = await runWithProgress('Reading your data…', () => readRecoverableData(runtime));
    if (!data.ok) return showExportError(data.error);

    const isConfirmed = await requestConfirmation({
      title: 'What could be read',
      message: describeReadableData(data.value),
      confirmLabel: 'Export',
    });
    if (!isConfirmed) return;

    const shared = await runWithProgress('Preparing the file…', () =>
      exportReadableData(runtime, data.value.dataset),
    );
    if (!shared.ok) await showExportError(shared.error);
  }

  return { startExport, progressDialog };
}
