import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { formatDate } from '../../core/dates/formatDate';
import type { AppError } from '../../core/errors';
import type { IsoDate } from '../../core/schema';
import { useDialogs } from '../../hooks/useDialogs';
import { useReopenPrompt } from '../../hooks/useReopenPrompt';
import { useRuntime } from '../../hooks/useRuntime';
import { moveStartDate } from '../../state/commands/helpers';
import { showErrorToast } from '../../state/toast';

/**
 * Returns a function that explains why an attendance edit was refused and, where possible, offers
 * to remove the cause. It resolves to true when the edit should be tried again.
 */
export function useUnlockPrompt(): (error: AppError) => Promise<boolean> {
  const runtime = useRuntime();
  const { requestConfirmation } = useDialogs();
  const promptReopen = useReopenPrompt();

  async function promptStartDateMove({
    helperId,
    date,
    startDate,
  }: HelperDay & { startDate: IsoDate }): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Move the start date back?',
      message: `This helper's start date is ${formatDate(startDate)}. Move it to ${formatDate(date)} to mark that day. Pay is then counted from the new date.`,
      confirmLabel: 'Move start date',
    });
    if (!isConfirmed) return false;
    const result = await moveStartDate(runtime, { helperId, startDate: date });
    if (!result.ok) showErrorToast(runtime, result.error);
    return result.ok;
  }

  return async function promptUnlock(error) {
    if (error.code === 'periodClosed') {
      return promptReopen({
        helperId: error.helperId,
        date: error.date,
        purpose: 'change this day',
      });
    }
    if (error.code === 'beforeStartDate') return promptStartDateMove(error);
    showErrorToast(runtime, error);
    return false;
  };
}
