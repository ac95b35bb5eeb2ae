import type { StatusChange } from '../core/attendance/bulkMarking';
import { undoStatusChanges } from '../state/commands/bulkAttendance';
import { showToast } from '../state/toast';
import { useErrorMessages } from './useErrorMessages';
import { useRuntime } from './useRuntime';

/** Returns a function that shows `message`, with an Undo action when there are `changes`. */
export function useUndoToast(): (message: string, changes: readonly StatusChange[]) => void {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();

  async function undoChanges(changes: readonly StatusChange[]): Promise<void> {
    const result = await undoStatusChanges(runtime, changes);
    if (!result.ok) showError(result.error);
  }

  return function showUndoToast(message, changes) {
    const undoAction = { label: 'Undo', onPress: () => void undoChanges(changes) };
    showToast(runtime, {
      message,
      tone: 'info',
      action: changes.length > 0 ? undoAction : undefined,
    });
  };
}
