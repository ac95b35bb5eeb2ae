import type { Result } from '../core/result';
import { type ConfirmationRequest, useDialogs } from './useDialogs';
import { useErrorMessages } from './useErrorMessages';

/** Resolves to true when the user confirms `request` and `command` succeeds. */
type RunConfirmedCommand = (
  request: ConfirmationRequest,
  command: () => Promise<Result<unknown>>,
) => Promise<boolean>;

/** The returned function shows the error toast when its command fails. */
export function useConfirmedCommand(): RunConfirmedCommand {
  const { requestConfirmation } = useDialogs();
  const { showError } = useErrorMessages();

  return async function runConfirmedCommand(request, command) {
    if (!(await requestConfirmation(request))) return false;
    const result = await command();
    if (!result.ok) showError(result.error);
    return result.ok;
  };
}
