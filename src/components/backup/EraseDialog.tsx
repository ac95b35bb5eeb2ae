import { useState, type ReactElement } from 'react';

import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { eraseAllData } from '../../state/commands/eraseAllData';
import { showToast, type ToastInput } from '../../state/toast';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Dialog } from '../overlays/Dialog';
import { ExportFirstButton } from './ExportFirstButton';

interface EraseDialogProps {
  isDataReadable: boolean;
  onClose: () => void;
}

const CONFIRMATION_WORD = 'ERASE';
const ERASED_TOAST: ToastInput = { message: 'All data erased.', tone: 'info' };
const REMAINING_COPIES_TOAST: ToastInput = {
  message: 'Your data was erased, but copies remain on this phone. Erase again to remove them.',
  tone: 'error',
};

export function EraseDialog({ isDataReadable, onClose }: EraseDialogProps): ReactElement {
  const runtime = useRuntime();
  const { runWithProgress, progressDialog } = useProgressDialog();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  async function handleErase(): Promise<void> {
    const result = await runWithProgress('Erasing your data…', () => eraseAllData(runtime));
    if (!result.ok) return;
    onClose();
    showToast(runtime, result.value.areCopiesDeleted ? ERASED_TOAST : REMAINING_COPIES_TOAST);
  }

  if (progressDialog) return progressDialog;
  return (
    <Dialog
      title="Erase all data?"
      message="Every helper, their attendance and pay, and your settings will be deleted. This can't be undone."
      onClose={onClose}
      actions={
        <>
          <Button
            label="Erase everything"
            variant="destructive"
            disabled={!isConfirmed}
            onPress={handleErase}
          />
          <ExportFirstButton isDataReadable={isDataReadable} />
          <Button label="Cancel" variant="cancel" onPress={onClose} />
        </>
      }
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
