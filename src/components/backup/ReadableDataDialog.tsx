import type { ReactElement } from 'react';

import { countRecords } from '../../core/backup/countRecords';
import type { RecoverableDataset } from '../../storage/repository';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../overlays/Dialog';
import { describeUnreadableData } from './describeUnreadableData';
import { RecordCountTable } from './RecordCountTable';

interface ReadableDataDialogProps {
  recoverableData: RecoverableDataset;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ReadableDataDialog({
  recoverableData,
  onConfirm,
  onClose,
}: ReadableDataDialogProps): ReactElement {
  const unreadableText = describeUnreadableData(recoverableData);
  return (
    <Dialog
      title="What could be read"
      onClose={onClose}
      actions={
        <>
          <Button label="Export" onPress={onConfirm} />
          <Button label="Cancel" variant="cancel" onPress={onClose} />
        </>
      }
    >
      <RecordCountTable
        columns={[{ title: 'In the file', counts: countRecords(recoverableData.dataset) }]}
      />
      {unreadableText ? (
        <Banner tone="warning" title="Left out" message={unreadableText} />
      ) : (
        <Banner tone="success" message="No damaged records were found." />
      )}
    </Dialog>
  );
}
