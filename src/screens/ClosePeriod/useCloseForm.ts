import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { HelperLedger } from '../../components/HelperLedgerLoader';
import { formatDateRange } from '../../core/dates/formatDate';
import { getPeriodRange } from '../../core/dates/ranges';
import type { AppError, ClosingError } from '../../core/errors';
import { findPeriodError } from '../../core/ledger/closing';
import { getDefaultPaymentMethod } from '../../core/ledger/ledgerLists';
import type { OpenReportItem } from '../../core/reports/calculateReport';
import type { ClosePayment } from '../../core/reports/planClose';
import type { RecoveryChoices } from '../../core/salary/allocateAdjustments';
import type { DateRange, SalaryRecord } from '../../core/schema';
import { useAmountInput } from '../../hooks/useAmountInput';
import { usePeriodContext } from '../../hooks/useAppData';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useOpenItem } from '../../hooks/useReport';
import { useRuntime } from '../../hooks/useRuntime';
import type { LoadState } from '../../hooks/useStoredData';
import type { RootStackParamList } from '../../navigation/routes';
import { closePeriod } from '../../state/commands/closing';
import { showToast } from '../../state/toast';
import {
  createPaymentFormSchema,
  type PaymentFormControl,
  type PaymentFormValues,
} from './paymentForm';

export interface CloseFormOptions extends HelperLedger {
  params: RootStackParamList['ClosePeriod'];
}

interface CloseForm {
  period: DateRange;
  setPeriod: (period: DateRange) => void;
  periodError: ClosingError | null;
  choices: RecoveryChoices;
  setChoices: (choices: RecoveryChoices) => void;
  /** What the close would save. Null while it loads, and while there is a `periodError`. */
  item: OpenReportItem | null;
  loadState: LoadState;
  paymentControl: PaymentFormControl;
  submitForm: () => Promise<void>;
}

export function useCloseForm({ helper, ledger, params }: CloseFormOptions): CloseForm {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const periodContext = usePeriodContext();
  const { amountTextSchema } = useAmountInput();
  const { getErrorMessage, showError } = useErrorMessages();
  const [period, setPeriod] = useState(params.period);
  const [choices, setChoices] = useState<RecoveryChoices>({
    includedAdvanceIds: params.includedAdvanceIds,
  });
  const openItem = useOpenItem(helper, period, choices);

  // The new record is in the store before this screen is left, and would show as an overlap.
  const [submittedItem, setSubmittedItem] = useState<OpenReportItem | null>(null);
  const periodError = submittedItem ? null : findPeriodError(helper, ledger, period, periodContext);
  const item = periodError ? null : (submittedItem ?? openItem.value);

  const defaultValues: PaymentFormValues = {
    mode: 'full',
    amount: '',
    details: { paymentMethod: getDefaultPaymentMethod(ledger), date: periodContext.currentDate },
  };
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues,
    resolver: zodResolver(
      createPaymentFormSchema(amountTextSchema, item?.paymentStatus.dueAmount ?? 0),
    ),
  });
  const hasTypedAmount = Boolean(formState.dirtyFields.amount || choices.recoveryOverrides?.size);
  const disableDiscardGuard = useDiscardGuard(hasTypedAmount);

  function handleSuccess(record: SalaryRecord): void {
    showToast(runtime, {
      message: `${formatDateRange(getPeriodRange(record))} is closed and saved.`,
      tone: 'info',
    });
    disableDiscardGuard();
    if (!navigation.isFocused()) return;
    navigation.dispatch(
      StackActions.replace('SalaryRecord', { helperId: helper.id, salaryRecordId: record.id }),
    );
  }

  function handleFailure(error: AppError): void {
    setSubmittedItem(null);
    if (error.code !== 'paymentAboveDue') return showError(error);
    setError('amount', { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  async function closeItem(payment: ClosePayment): Promise<void> {
    if (!item || submittedItem) return;
    setSubmittedItem(item);
    const request = {
      ...choices,
      helperId: helper.id,
      period: getPeriodRange(item.breakdown),
      payment,
    };
    const result = await closePeriod(runtime, request);
    if (result.ok) handleSuccess(result.value);
    else handleFailure(result.error);
  }

  return {
    period,
    setPeriod,
    periodError,
    choices,
    setChoices,
    item,
    loadState: openItem,
    paymentControl: control,
    submitForm: handleSubmit(closeItem),
  };
}
