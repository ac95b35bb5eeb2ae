import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/overlays/Dialog';
import type { Helper } from '../../../core/schema';
import { formatCount } from '../../../core/text';
import { useRuntime } from '../../../hooks/useRuntime';
import { deleteHelper } from '../../../state/commands/helpers';
import type { HelperRecordCounts } from '../../../state/countHelperRecords';
import { showErrorToast } from '../../../state/toast';
import { SettlementSummary } from './SettlementSummary';

interface DeleteDialogProps {
  helper: Helper;
  counts: HelperRecordCounts;
  onDeleted: () => void;
  onClose: () => void;
}

function describeCounts(counts: HelperRecordCounts): string {
  const entries = formatCount(counts.entryCount, 'marked day');
  const adjustments = formatCount(counts.adjustmentCount, 'adjustment');
  const records = formatCount(counts.salaryRecordCount, 'saved record');
  const payments = formatCount(counts.paymentCount, 'payment');
  return `This also deletes ${entries}, ${adjustments}, ${records} and ${payments}. It can't be undone.`;
}

export function DeleteDialog({
  helper,
  counts,
  onDeleted,
  onClose,
}: DeleteDialogProps): ReactElement {
  const runtime = useRuntime();

  async function handleDelete(): Promise<void> {
    const result = await deleteHelper(runtime, helper.id);
    if (result.ok) onDeleted();
    else showErrorToast(runtime, result.error);
  }

  return (
    <Dialog
      title={`Delete ${helper.name}?`}
      message={describeCounts(counts)}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button label="Cancel" variant="cancel" onPress={onClose} />
          <Button label="Delete" variant="destructive" onPress={handleDelete} />
        </ButtonRow>
      }
    >
      <SettlementSummary helper={helper} />
    </Dialog>
  );
}
