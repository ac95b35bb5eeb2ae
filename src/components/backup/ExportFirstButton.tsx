import type { ReactElement } from 'react';

import { useAppData } from '../../hooks/useAppData';
import { Button } from '../Button';
import { useBackupExport } from './useBackupExport';
import { useReadableDataExport } from './useReadableDataExport';

/** Offers an export before the stored data is replaced. Null when there is no data to lose. */
export function ExportFirstButton({
  isDataReadable,
}: {
  isDataReadable: boolean;
}): ReactElement | null {
  const hasHelpers = useAppData((data) => data.helpers.length > 0);
  const backupExport = useBackupExport();
  const readableDataExport = useReadableDataExport();
  if (isDataReadable && !hasHelpers) return null;

  const { startExport, exportDialogs } = isDataReadable ? backupExport : readableDataExport;
  return (
    <>
      <Button label="Export my data first" variant="secondary" onPress={startExport} />
      {exportDialogs}
    </>
  );
}
