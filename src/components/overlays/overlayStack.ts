import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The ids of the open sheets and dialogs, bottom first. */
export type OverlayStack = StoreApi<{ overlayIds: string[] }>;

export const OverlayStackContext = createContext<OverlayStack | null>(null);

export function createOverlayStack(): OverlayStack {
  return createStore(() => ({ overlayIds: [] as string[] }));
}

/** Returns the function that removes `overlayId` again. */
export function pushOverlay(stack: OverlayStack, overlayId: string): () => void {
  stack.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () => {
    stack.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
  };
}

export function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('useOverlayStack requires an OverlayHost ancestor');
  return stack;
}
