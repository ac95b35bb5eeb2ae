import type { ReactElement } from 'react';

import { useDialogs } from '../../hooks/useDialogs';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { confirmExport, exportBackup } from '../../state/commands/exportBackup';

export interface ExportFlow {
  startExport: () => Promise<void>;
  exportDialogs: ReactElement | null;
}

export function useBackupExport(): ExportFlow {
  const runtime = useRuntime();
  const { requestConfirmation, showMessage } = useDialogs();
  const { getErrorMessage } = useErrorMessages();
  const { runWithProgress, progressDialog } = useProgressDialog();

  async function startExport(): Promise<void> {
    const result = await runWithProgress('Preparing your backup…', (onProgress) =>
      exportBackup(runtime, onProgress),
    );
    if (!result.ok) {
      return showMessage({ title: "Couldn't export", message: getErrorMessage(result.error) });
    }

    const isSaved = await requestConfirmation({
      title: 'Did you save the file?',
      message: 'Keep it somewhere private, away from this phone, such as a computer or your email.',
      confirmLabel: "Yes, it's saved",
      cancelLabel: 'Not yet',
    });
    if (isSaved) await confirmExport(runtime, result.value);
  }

  return { startExport, exportDialogs: progressDialog };
}
