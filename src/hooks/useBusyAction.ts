import { useRef, useState } from 'react';

interface BusyAction {
  isBusy: boolean;
  runAction: () => void;
}

/** Ignores calls to `runAction` while the promise from the previous `action` call is pending. */
export function useBusyAction(action: () => unknown): BusyAction {
  // A second press can arrive before React renders the new state, so the guard reads a ref.
  const isPendingRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function runAction(): void {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsBusy(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, runAction };
}
