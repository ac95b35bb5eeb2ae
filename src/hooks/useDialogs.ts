import { createContext, useContext, useMemo } from 'react';

interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

interface DialogText {
  title: string;
  message?: string;
}

export interface ChoiceRequest<Value> extends DialogText {
  choices: readonly DialogChoice<Value>[];
  cancelLabel?: string;
}

export interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to null when the user cancels. */
export type RequestChoice = <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;

export interface Dialogs {
  requestChoice: RequestChoice;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Resolves to true when the user agrees to discard unsaved input. */
  confirmDiscard: () => Promise<boolean>;
  showMessage: (text: DialogText) => Promise<void>;
}

export const RequestChoiceContext = createContext<RequestChoice | null>(null);

export function useDialogs(): Dialogs {
  const requestChoice = useContext(RequestChoiceContext);
  if (!requestChoice) throw new Error('useDialogs requires an OverlayHost ancestor');
  return useMemo(() => createDialogs(requestChoice), [requestChoice]);
}

function createDialogs(requestChoice: RequestChoice): Dialogs {
  async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    const { confirmLabel, isDestructive, ...text } = request;
    const variant = isDestructive ? 'destructive' : 'primary';
    const choice = await requestChoice({
      ...text,
      choices: [{ value: true, label: confirmLabel, variant }],
    });
    return choice !== null;
  }

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function showMessage(text: DialogText): Promise<void> {
    await requestChoice({ ...text, choices: [], cancelLabel: 'OK' });
  }

  return { requestChoice, requestConfirmation, confirmDiscard, showMessage };
}
