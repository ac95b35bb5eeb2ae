import { useCallback } from 'react';

import { formatDateRange } from '../core/dates/formatDate';
import { getPeriodRange } from '../core/dates/ranges';
import { findRecordOnDate } from '../core/ledger/ledger';
import { getPaymentStatus } from '../core/ledger/payments';
import { formatMoney } from '../core/money/formatMoney';
import { createSuccess, type Result } from '../core/result';
import type { IsoDate } from '../core/schema';
import { reopenPeriod } from '../state/commands/closing';
import { findHelper, readLedger } from '../state/loadData';
import { runQuery } from '../state/runCommand';
import type { Runtime } from '../state/runtime';
import { showErrorToast, showToast } from '../state/toast';
import { type Dialogs, useDialogs } from './useDialogs';
import { useRuntime } from './useRuntime';

export interface ReopenPromptRequest {
  helperId: string;
  /** Any day of the saved record. */
  date: IsoDate;
  /** Completes "Reopen it to …", such as "change this day". */
  purpose: string;
}

/** Resolves to true when `date` is open afterwards. It shows its own errors. */
type PromptReopen = (request: ReopenPromptRequest) => Promise<boolean>;

export function useReopenPrompt(): PromptReopen {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  return useCallback(
    async (request) => {
      const result = await reopenAfterConfirmation(runtime, dialogs, request);
      if (!result.ok) showErrorToast(runtime, result.error);
      return result.ok && result.value;
    },
    [runtime, dialogs],
  );
}

/** The value is false when the user cancels. */
async function reopenAfterConfirmation(
  runtime: Runtime,
  dialogs: Dialogs,
  { helperId, date, purpose }: ReopenPromptRequest,
): Promise<Result<boolean>> {
  const helper = findHelper(runtime, helperId);
  if (!helper.ok) return helper;
  const ledger = await runQuery(runtime, () => readLedger(runtime, helperId));
  if (!ledger.ok) return ledger;
  const record = findRecordOnDate(ledger.value, date);
  if (!record) return createSuccess(true);

  const periodText = formatDateRange(getPeriodRange(record));
  const isConfirmed = await dialogs.requestConfirmation({
    title: `${periodText} is closed`,
    message: `Reopen it to ${purpose}. This deletes ${helper.value.name}'s saved record and puts back any advance it recovered, until you close it again.`,
    confirmLabel: 'Reopen',
  });
  if (!isConfirmed) return createSuccess(false);

  const { paidAmount } = getPaymentStatus(ledger.value, record.id);
  const paidText = formatMoney(paidAmount, record.currency, runtime.services.locale);
  const keepPayments =
    paidAmount > 0 ? await requestKeepPayments(dialogs, paidText, periodText) : false;
  if (keepPayments === null) return createSuccess(false);

  const result = await reopenPeriod(runtime, { helperId, salaryRecordId: record.id, keepPayments });
  if (!result.ok) return result;
  showToast(runtime, { message: `${periodText} is open again.`, tone: 'info' });
  return createSuccess(true);
}

/** Resolves to null when the user cancels. */
function requestKeepPayments(
  { requestChoice }: Dialogs,
  paidText: string,
  periodText: string,
): Promise<boolean | null> {
  return requestChoice<boolean>({
    title: `Did you pay the ${paidText}?`,
    message: `It is recorded as paid for ${periodText}. If you keep it, it counts when you close again.`,
    choices: [
      { value: true, label: 'Yes, keep the payment', variant: 'primary' },
      { value: false, label: 'No, remove the payment', variant: 'destructive' },
    ],
  });
}
