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
    const counts = await countHelperRecords(runtime, helper);
    if (counts.ok) setConfirmation({ kind: 'delete', counts: counts.value });
    else showError(counts.error);
  }

  function leaveForm(outcome: 'archived' | 'deleted'): void {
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
          onArchived={() => leaveForm('archived')}
          onClose={closeConfirmation}
        />
      ) : null}
      {confirmation?.kind === 'delete' ? (
        <DeleteDialog
          helper={helper}
          counts={confirmation.counts}
          onDeleted={() => leaveForm('deleted')}
          onClose={closeConfirmation}
        />
      ) : null}
    </>
  );
}
