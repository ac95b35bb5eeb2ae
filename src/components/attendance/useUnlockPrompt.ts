import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { formatDate, formatDateRange } from '../../core/dates/formatDate';
import type { AppError } from '../../core/errors';
import type { DateRange, IsoDate } from '../../core/schema';
import { useDialogs } from '../../hooks/useDialogs';
import { useReopenPrompt } from '../../hooks/useReopenPrompt';
import { useRuntime } from '../../hooks/useRuntime';
import { moveReturnDate, moveStartDate } from '../../state/commands/helpers';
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

  async function promptReturnDateMove(
    { helperId, date }: HelperDay,
    gap: DateRange,
  ): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Move the return date back?',
      message: `${formatDateRange(gap)} is a break without pay. If this helper was back on ${formatDate(date)}, pay is counted from that day.`,
      confirmLabel: 'Move return date',
    });
    if (!isConfirmed) return false;
    const result = await moveReturnDate(runtime, { helperId, returnDate: date });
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
    if (error.code === 'outsideEmployment' && error.gap) {
      return promptReturnDateMove(error, error.gap);
    }
    showErrorToast(runtime, error);
    return false;
  };
}
