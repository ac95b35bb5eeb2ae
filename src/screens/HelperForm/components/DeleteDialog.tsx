import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { joinLabels } from '../../../components/joinLabels';
import { Dialog } from '../../../components/overlays/Dialog';
import type { Helper } from '../../../core/schema';
import { formatCount } from '../../../core/text';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { deleteHelper } from '../../../state/commands/helpers';
import type { HelperRecordCounts } from '../../../state/countHelperRecords';
import { SettlementSummary } from './SettlementSummary';

interface DeleteDialogProps {
  helper: Helper;
  counts: HelperRecordCounts;
  onDeleted: () => void;
  onClose: () => void;
}

function describeDeletion(helper: Helper, counts: HelperRecordCounts): string {
  const recordList = joinLabels([
    counts.entryCount > 0 && formatCount(counts.entryCount, 'marked day'),
    counts.adjustmentCount > 0 && formatCount(counts.adjustmentCount, 'adjustment'),
    counts.salaryRecordCount > 0 && formatCount(counts.salaryRecordCount, 'saved record'),
    counts.paymentCount > 0 && formatCount(counts.paymentCount, 'payment'),
  ]);
  if (recordList === '') return 'They have no marked days, adjustments or saved records.';

  const warning = `Their history is deleted for good: ${recordList}.`;
  return helper.archived ? warning : `${warning} To keep it, archive them instead.`;
}

export function DeleteDialog({
  helper,
  counts,
  onDeleted,
  onClose,
}: DeleteDialogProps): ReactElement {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();

  async function handleDelete(): Promise<void> {
    const result = await deleteHelper(runtime, helper.id);
    if (result.ok) onDeleted();
    else showError(result.error);
  }

  return (
    <Dialog
      title={`Delete ${helper.name}?`}
      message={describeDeletion(helper, counts)}
      onClose={onClose}
      actions={
        <>
          <Button label="Delete" variant="destructive" onPress={handleDelete} />
          <Button label="Cancel" variant="cancel" onPress={onClose} />
        </>
      }
    >
      <SettlementSummary helper={helper} />
    </Dialog>
  );
}
