import { useCallback, useRef, useState } from 'react';

import type { ChoiceRequest, RequestChoice } from '../../hooks/useDialogs';

export interface PendingChoice {
  request: ChoiceRequest<unknown>;
  /** `choiceIndex` is null for a cancellation. */
  onAnswer: (choiceIndex: number | null) => void;
}

interface PendingChoiceState {
  pendingChoice: PendingChoice | null;
  requestChoice: RequestChoice;
}

/** Holds one request at a time. A new request cancels an unanswered one, so a double tap asks once. */
export function usePendingChoice(): PendingChoiceState {
  const [pendingChoice, setPendingChoice] = useState<PendingChoice | null>(null);
  const cancelPreviousRef = useRef<() => void>(null);

  const requestChoice = useCallback(<Value>(request: ChoiceRequest<Value>) => {
    cancelPreviousRef.current?.();
    return new Promise<Value | null>((resolve) => {
      function handleAnswer(choiceIndex: number | null): void {
        setPendingChoice(null);
        resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
      }
      cancelPreviousRef.current = () => resolve(null);
      setPendingChoice({ request, onAnswer: handleAnswer });
    });
  }, []);

  return { pendingChoice, requestChoice };
}
