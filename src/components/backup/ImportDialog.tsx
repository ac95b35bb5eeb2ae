import type { ReactElement } from 'react';

import { countRecords } from '../../core/backup/countRecords';
import { formatTimestampDate } from '../../core/dates/formatDate';
import type { ImportPreview } from '../../state/commands/importBackup';
import { Button } from '../Button';
import { Dialog } from '../overlays/Dialog';
import { ExportFirstButton } from './ExportFirstButton';
import { RecordCountTable } from './RecordCountTable';

interface ImportDialogProps extends ImportPreview {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ImportDialog({
  backup,
  currentCounts,
  onConfirm,
  onClose,
}: ImportDialogProps): ReactElement {
  const replacesData = currentCounts === null || currentCounts.helpers > 0;
  const currentColumns = currentCounts ? [{ title: 'Now', counts: currentCounts }] : [];
  return (
    <Dialog
      title={
        backup.exportedAt
          ? `Backup from ${formatTimestampDate(backup.exportedAt)}`
          : 'Undated backup'
      }
      message={
        replacesData
          ? "Importing replaces all your current data. This can't be undone."
          : 'The file is complete and ready to import.'
      }
      onClose={onClose}
      actions={
        <>
          <ExportFirstButton isDataReadable={currentCounts !== null} />
          <Button
            label={replacesData ? 'Replace my data' : 'Import'}
            variant={replacesData ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label="Cancel" variant="cancel" onPress={onClose} />
        </>
      }
    >
      <RecordCountTable
        columns={[...currentColumns, { title: 'Backup', counts: countRecords(backup) }]}
      />
    </Dialog>
  );
}
