import type { DateRange } from '../core/schema';
import { useDialogs } from './useDialogs';
import { type ReopenPromptRequest, useReopenPrompt } from './useReopenPrompt';

interface ReopenPeriodsRequest extends Omit<ReopenPromptRequest, 'date'> {
  /** The periods of the saved records that block the change, oldest first. */
  periods: readonly DateRange[];
}

/** As `useReopenPrompt`, for a change that any number of records block. */
export function useReopenPeriodsPrompt(): (request: ReopenPeriodsRequest) => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  const promptReopen = useReopenPrompt();

  return async function promptReopenPeriods({ helperId, periods, purpose }) {
    if (periods.length > 1) {
      const isConfirmed = await requestConfirmation({
        title: `${periods.length} closed periods use this`,
        message: `To ${purpose}, reopen each of them, and close them again afterwards.`,
        confirmLabel: 'Continue',
      });
      if (!isConfirmed) return false;
    }
    for (const { startDate } of periods.toReversed()) {
      if (!(await promptReopen({ helperId, date: startDate, purpose }))) return false;
    }
    return true;
  };
}
