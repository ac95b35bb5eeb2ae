import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { formatDate, formatDateRange } from '../../core/dates/formatDate';
import type { AppError } from '../../core/errors';
import type { DateRange, IsoDate } from '../../core/schema';
import { useConfirmedCommand } from '../../hooks/useConfirmedCommand';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useReopenPrompt } from '../../hooks/useReopenPrompt';
import { useRuntime } from '../../hooks/useRuntime';
import { moveReturnDate, moveStartDate } from '../../state/commands/helpers';

/**
 * Returns a function that shows the `error` of an attendance edit and, where possible, offers to
 * remove its cause. It resolves to true when the edit should be retried.
 */
export function useUnlockPrompt(): (error: AppError) => Promise<boolean> {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();
  const runConfirmedCommand = useConfirmedCommand();
  const promptReopen = useReopenPrompt();

  function promptStartDateMove({
    helperId,
    date,
    startDate,
  }: HelperDay & { startDate: IsoDate }): Promise<boolean> {
    const request = {
      title: 'Move the start date back?',
      message: `This helper's start date is ${formatDate(startDate)}. Move it to ${formatDate(date)} to mark that day. Pay is then counted from the new date.`,
      confirmLabel: 'Move start date',
    };
    return runConfirmedCommand(request, () =>
      moveStartDate(runtime, { helperId, startDate: date }),
    );
  }

  function promptReturnDateMove({ helperId, date }: HelperDay, gap: DateRange): Promise<boolean> {
    const request = {
      title: 'Move the return date back?',
      message: `${formatDateRange(gap)} is a break without pay. If this helper was back on ${formatDate(date)}, pay is counted from that day.`,
      confirmLabel: 'Move return date',
    };
    return runConfirmedCommand(request, () =>
      moveReturnDate(runtime, { helperId, returnDate: date }),
    );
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
    showError(error);
    return false;
  };
}
