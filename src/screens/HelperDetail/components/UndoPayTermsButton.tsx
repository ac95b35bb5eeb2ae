import type { ReactElement } from 'react';

import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { TextButton } from '../../../components/TextButton';
import { formatDate } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import { describeRate } from '../../../core/helpers/describePayTerms';
import { extractPayTerms } from '../../../core/helpers/payTerms';
import { listRecordsSince } from '../../../core/ledger/trimLedger';
import type { IsoDate, PayTerms } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useDialogs } from '../../../hooks/useDialogs';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useReopenPeriodsPrompt } from '../../../hooks/useReopenPeriodsPrompt';
import { useRuntime } from '../../../hooks/useRuntime';
import { saveHelper } from '../../../state/commands/helpers';

interface UndoPayTermsButtonProps extends HelperLedger {
  previousTerms: PayTerms;
  /** The first day of the terms that replaced `previousTerms`. */
  effectiveDate: IsoDate;
}

export function UndoPayTermsButton({
  helper,
  ledger,
  previousTerms,
  effectiveDate,
}: UndoPayTermsButtonProps): ReactElement {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();
  const { currency } = useSettings();
  const { requestConfirmation } = useDialogs();
  const promptReopenPeriods = useReopenPeriodsPrompt();

  async function handleUndo(): Promise<void> {
    const rateText = describeRate(previousTerms, currency, runtime.services.locale);
    const isConfirmed = await requestConfirmation({
      title: 'Undo this change?',
      message: `From ${formatDate(effectiveDate)} on, the earlier terms apply again, at ${rateText}.`,
      confirmLabel: 'Undo change',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const periods = listRecordsSince(ledger, effectiveDate).map(getPeriodRange);
    const isOpen = await promptReopenPeriods({
      helperId: helper.id,
      periods,
      purpose: 'undo this change',
    });
    if (!isOpen) return;

    const input = { ...helper, ...extractPayTerms(previousTerms) };
    const result = await saveHelper(runtime, { input, effectiveDate });
    if (!result.ok) showError(result.error);
  }

  return <TextButton label="Undo this change" icon="arrow-undo-outline" onPress={handleUndo} />;
}
