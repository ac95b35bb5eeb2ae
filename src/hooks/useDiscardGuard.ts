import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from './useDialogs';

/**
 * While `hasUnsavedChanges`, requires a confirmation for any action that removes the stack screen.
 * Returns a function that disables the guard, to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isDisabledRef = useRef(false);

  async function handleRemoval(action: NavigationAction): Promise<void> {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void handleRemoval(data.action));

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
