import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useSettings } from '../../../hooks/useAppData';
import { useRuntime } from '../../../hooks/useRuntime';
import { updateSettings } from '../../../state/commands/settings';

export function EmployerNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const savedName = useSettings().employerName;
  const [employerName, setEmployerName] = useState(savedName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChangeText(text: string): void {
    setEmployerName(text);
    setErrorMessage(undefined);
  }

  async function handleSave(): Promise<void> {
    const result = await updateSettings(runtime, { employerName });
    if (result.ok) onClose();
    else if (result.error.code === 'invalidField') setErrorMessage(result.error.message);
  }

  return (
    <BottomSheet
      title="Employer name"
      hasUnsavedChanges={employerName !== savedName}
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <TextField
        label="Your name or business"
        isOptional
        hint="Shown on the payslips that you share."
        errorMessage={errorMessage}
        value={employerName}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
