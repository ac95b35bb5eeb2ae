import { useCallback, useRef, useState } from 'react';

import type { ChoiceRequest, RequestChoice } from '../../hooks/useDialogs';

export interface PendingChoice {
  request: ChoiceRequest<unknown>;
  /** `choiceIndex` is null for a cancellation. */
  onSelect: (choiceIndex: number | null) => void;
}

interface PendingChoiceState {
  pendingChoice: PendingChoice | null;
  requestChoice: RequestChoice;
}

/** A new request resolves the pending one to null, so a double tap shows one dialog. */
export function usePendingChoice(): PendingChoiceState {
  const [pendingChoice, setPendingChoice] = useState<PendingChoice | null>(null);
  const cancelPreviousRef = useRef<() => void>(null);

  const requestChoice = useCallback(<Value>(request: ChoiceRequest<Value>) => {
    cancelPreviousRef.current?.();
    return new Promise<Value | null>((resolve) => {
      function handleSelect(choiceIndex: number | null): void {
        setPendingChoice(null);
        resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
      }
      cancelPreviousRef.current = () => resolve(null);
      setPendingChoice({ request, onSelect: handleSelect });
    });
  }, []);

  return { pendingChoice, requestChoice };
}
