import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { AppError } from '../../core/errors';
import { needsEffectiveDate } from '../../core/helpers/editHelper';
import type { HelperFormValues } from '../../core/helpers/helperForm';
import type { Helper, HelperInput, IsoDate } from '../../core/schema';
import { usePeriodContext } from '../../hooks/useAppData';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useRuntime } from '../../hooks/useRuntime';
import { saveHelper } from '../../state/commands/helpers';
import { showToast } from '../../state/toast';
import type { HelperFormApi } from './useHelperForm';

interface HelperSubmission {
  submitForm: () => Promise<void>;
  /** Valid input with changed pay terms, pending until the user chooses `effectiveDate`. */
  pendingInput: HelperInput | null;
  clearPendingInput: () => void;
  saveInput: (input: HelperInput, effectiveDate: IsoDate) => Promise<void>;
}

const FIELD_NAMES_BY_ERROR: Partial<Record<AppError['code'], keyof HelperFormValues>> = {
  colorTaken: 'color',
  endDateBeforeStartDate: 'startDate',
  excludesClosedDay: 'startDate',
  excludesMarkedDay: 'startDate',
};

export function useHelperSubmission(
  form: HelperFormApi,
  helper: Helper | undefined,
): HelperSubmission {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const periodContext = usePeriodContext();
  const { getErrorMessage, showError } = useErrorMessages();
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const [pendingInput, setPendingInput] = useState<HelperInput | null>(null);

  async function saveInput(input: HelperInput, effectiveDate: IsoDate): Promise<void> {
    const result = await saveHelper(runtime, { input, effectiveDate });
    setPendingInput(null);
    if (!result.ok) return showSaveError(result.error);

    showToast(runtime, {
      message: helper ? 'Changes saved.' : `${input.name} was added.`,
      tone: 'info',
    });
    disableDiscardGuard();
    navigation.goBack();
  }

  function showSaveError(error: AppError): void {
    // The toast is needed even for a field's error, because that field may be scrolled out of view.
    showError(error);
    const fieldName = FIELD_NAMES_BY_ERROR[error.code];
    if (fieldName) form.setError(fieldName, { message: getErrorMessage(error) });
  }

  async function handleValidInput(input: HelperInput): Promise<void> {
    if (helper && needsEffectiveDate(helper, input, periodContext)) setPendingInput(input);
    else await saveInput(input, input.startDate);
  }

  function submitForm(): Promise<void> {
    // The first invalid field scrolls into view when it gains the focus, so none may have it yet.
    Keyboard.dismiss();
    return form.handleSubmit(handleValidInput)();
  }

  return {
    submitForm,
    pendingInput,
    clearPendingInput: () => setPendingInput(null),
    saveInput,
  };
}
