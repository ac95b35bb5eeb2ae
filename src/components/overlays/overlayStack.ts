import { createContext, useContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

export interface OverlayEntry {
  id: string;
  /** Returns false when the overlay stays open, such as to keep unsaved input. */
  requestDismissal: () => boolean | Promise<boolean>;
}

/** The open sheets and dialogs, bottom first. */
type OverlayStack = StoreApi<{ overlays: OverlayEntry[] }>;

export const OverlayStackContext = createContext<OverlayStack | null>(null);

export function createOverlayStack(): OverlayStack {
  return createStore(() => ({ overlays: [] as OverlayEntry[] }));
}

/** Returns the function that removes `entry` again. */
export function pushOverlay(stack: OverlayStack, entry: OverlayEntry): () => void {
  stack.setState(({ overlays }) => ({ overlays: [...overlays, entry] }));
  return () => {
    stack.setState(({ overlays }) => ({ overlays: overlays.filter((other) => other !== entry) }));
  };
}

/** Dismisses from the top down, and resolves to false at the first overlay that stays open. */
export async function dismissOverlays(stack: OverlayStack): Promise<boolean> {
  for (const overlay of stack.getState().overlays.toReversed()) {
    if (!(await overlay.requestDismissal())) return false;
  }
  return true;
}

export function useOverlayStack(): OverlayStack {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('useOverlayStack requires an OverlayHost ancestor');
  return stack;
}

export function useHasOverlay(): boolean {
  return useStore(useOverlayStack(), ({ overlays }) => overlays.length > 0);
}
