import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Helper } from '../../core/schema';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useConfirmedCommand } from '../../hooks/useConfirmedCommand';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useReopenPrompt } from '../../hooks/useReopenPrompt';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteAdjustment, saveAdjustment } from '../../state/commands/adjustments';
import { showToast } from '../../state/toast';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { BottomSheet } from '../overlays/BottomSheet';
import { AdjustmentFields } from './AdjustmentFields';
import {
  type AdjustmentDraft,
  type AdjustmentFormOutput,
  buildFormValues,
  createAdjustmentFormSchema,
} from './adjustmentForm';
import { ADJUSTMENT_PRESENTATIONS } from './adjustmentPresentation';

interface AdjustmentFormSheetProps {
  helper: Helper;
  draft: AdjustmentDraft;
  onClose: () => void;
}

export function AdjustmentFormSheet({
  helper,
  draft,
  onClose,
}: AdjustmentFormSheetProps): ReactElement {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();
  const runConfirmedCommand = useConfirmedCommand();
  const promptReopen = useReopenPrompt();
  const { amountTextSchema, formatAmountText } = useAmountInput();
  const [adjustmentId] = useState(() => draft.id ?? runtime.services.createId());
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildFormValues(draft, formatAmountText),
    resolver: zodResolver(createAdjustmentFormSchema(amountTextSchema)),
  });
  const helperId = helper.id;
  const isNew = draft.id === undefined;

  async function handleSave(fields: AdjustmentFormOutput): Promise<void> {
    const result = await saveAdjustment(runtime, { ...fields, id: adjustmentId, helperId });
    if (!result.ok) return showError(result.error);
    onClose();
    showToast(runtime, {
      message: `${ADJUSTMENT_PRESENTATIONS[fields.kind].label} saved.`,
      tone: 'info',
    });
    // No later salary follows a closed final settlement, so only reopening it applies this amount.
    if (helper.endDate !== null) {
      const purpose = `count this ${fields.kind} in the final settlement`;
      await promptReopen({ helperId, date: helper.endDate, purpose });
    }
  }

  async function handleDelete(): Promise<void> {
    const request = {
      title: `Delete this ${draft.kind}?`,
      message: draft.allocations?.length
        ? 'Its repayments and write-offs are deleted with it.'
        : 'It will no longer change the pay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    const isDeleted = await runConfirmedCommand(request, () =>
      deleteAdjustment(runtime, { helperId, adjustmentId }),
    );
    if (isDeleted) onClose();
  }

  return (
    <BottomSheet
      title={isNew ? 'New adjustment' : `Edit ${draft.kind}`}
      subtitle={helper.name}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {isNew ? null : <Button label="Delete" variant="destructive" onPress={handleDelete} />}
          <Button label="Save" onPress={handleSubmit(handleSave)} />
        </ButtonRow>
      }
    >
      <AdjustmentFields helper={helper} control={control} />
    </BottomSheet>
  );
}
