import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getMinDate } from '../../core/dates/ranges';
import { getRemainingBalance } from '../../core/ledger/adjustments';
import type { RepaymentInput } from '../../core/ledger/editAdjustments';
import { type Adjustment, dateSchema, positiveAmountSchema } from '../../core/schema';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useCurrentDate } from '../../hooks/useAppData';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { recordRepayment } from '../../state/commands/adjustments';
import { Button } from '../Button';
import { FormAmountField } from '../fields/FormAmountField';
import { FormDateField } from '../fields/FormDateField';
import { BottomSheet } from '../overlays/BottomSheet';
import { Text } from '../Text';
import { ADJUSTMENT_PRESENTATIONS, describeAdjustmentState } from './adjustmentPresentation';

export type RepaymentKind = RepaymentInput['kind'];

interface RepaymentSheetProps {
  adjustment: Adjustment;
  kind: RepaymentKind;
  onClose: () => void;
}

const SHEET_TEXTS: Record<RepaymentKind, { title: string; explanation: string }> = {
  repayment: {
    title: 'Record repayment',
    explanation: "Money handed back to you. It won't be taken off the pay.",
  },
  writeOff: {
    title: 'Write off',
    explanation: "Money you no longer expect back. It won't be taken off the pay.",
  },
};

export function RepaymentSheet({ adjustment, kind, onClose }: RepaymentSheetProps): ReactElement {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const formatMoney = useMoneyFormatter();
  const { getErrorMessage, showError } = useErrorMessages();
  const { amountTextSchema, formatAmountText } = useAmountInput();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { amount: formatAmountText(getRemainingBalance(adjustment)), date: currentDate },
    resolver: zodResolver(
      z.object({ amount: amountTextSchema.pipe(positiveAmountSchema), date: dateSchema }),
    ),
  });

  async function handleSave(fields: Pick<RepaymentInput, 'amount' | 'date'>): Promise<void> {
    const { id: adjustmentId, helperId } = adjustment;
    const result = await recordRepayment(runtime, { ...fields, helperId, adjustmentId, kind });
    if (result.ok) return onClose();
    if (result.error.code !== 'amountAboveBalance') return showError(result.error);
    setError('amount', { message: getErrorMessage(result.error) });
  }

  return (
    <BottomSheet
      title={SHEET_TEXTS[kind].title}
      subtitle={`${ADJUSTMENT_PRESENTATIONS[adjustment.kind].label} · ${describeAdjustmentState(adjustment, formatMoney)}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSubmit(handleSave)} />}
    >
      <Text variant="bodySmall" color="muted">
        {SHEET_TEXTS[kind].explanation}
      </Text>
      <FormAmountField control={control} name="amount" label="Amount" selectTextOnFocus />
      <FormDateField
        control={control}
        name="date"
        label="Date"
        minDate={getMinDate(adjustment.date, currentDate)}
        maxDate={currentDate}
      />
    </BottomSheet>
  );
}
