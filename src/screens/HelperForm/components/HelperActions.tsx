import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { Helper } from '../../../core/schema';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { countHelperRecords, type HelperRecordCounts } from '../../../state/countHelperRecords';
import { showToast } from '../../../state/toast';
import { ArchiveSheet } from './ArchiveSheet';
import { DeleteDialog } from './DeleteDialog';

type Confirmation = { kind: 'archive' } | { kind: 'delete'; counts: HelperRecordCounts };

export function HelperActions({ helper }: { helper: Helper }): ReactElement {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();
  const navigation = useNavigation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function closeConfirmation(): void {
    setConfirmation(null);
  }

  async function openDeleteDialog(): Promise<void> {
    const result = await countHelperRecords(runtime, helper);
    if (result.ok) setConfirmation({ kind: 'delete', counts: result.value });
    else showError(result.error);
  }

  function closeForm(outcome: 'archived' | 'deleted'): void {
    closeConfirmation();
    showToast(runtime, { message: `${helper.name} was ${outcome}.`, tone: 'info' });
    navigation.dispatch(outcome === 'deleted' ? StackActions.popToTop() : StackActions.pop());
  }

  return (
    <>
      <ButtonRow>
        {helper.archived ? null : (
          <Button
            label="Archive"
            variant="secondary"
            icon="archive-outline"
            onPress={() => setConfirmation({ kind: 'archive' })}
          />
        )}
        <Button
          label="Delete"
          variant="destructive"
          icon="trash-outline"
          onPress={openDeleteDialog}
        />
      </ButtonRow>
      {confirmation?.kind === 'archive' ? (
        <ArchiveSheet
          helper={helper}
          onArchived={() => closeForm('archived')}
          onClose={closeConfirmation}
        />
      ) : null}
      {confirmation?.kind === 'delete' ? (
        <DeleteDialog
          helper={helper}
          counts={confirmation.counts}
          onDeleted={() => closeForm('deleted')}
          onClose={closeConfirmation}
        />
      ) : null}
    </>
  );
}
