import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { PaymentDetailsFields } from '../../../components/salary/PaymentDetailsFields';
import type { ClosedReportItem } from '../../../core/reports/calculateReport';
import { type PaymentMethod, paymentSchema } from '../../../core/schema';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useRuntime } from '../../../hooks/useRuntime';
import { recordPayment } from '../../../state/commands/payments';

interface PaymentSheetProps {
  item: ClosedReportItem;
  defaultPaymentMethod: PaymentMethod;
  onClose: () => void;
}

export function PaymentSheet({
  item,
  defaultPaymentMethod,
  onClose,
}: PaymentSheetProps): ReactElement {
  const { helper, salaryRecordId, currency, paymentStatus } = item;
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const formatMoney = useMoneyFormatter();
  const { getErrorMessage, showError } = useErrorMessages();
  const { amountTextSchema, formatAmountText } = useAmountInput(currency);
  const [paymentId] = useState(runtime.services.createId);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      amount: formatAmountText(paymentStatus.dueAmount),
      details: { paymentMethod: defaultPaymentMethod, date: currentDate },
    },
    resolver: zodResolver(
      z.object({
        amount: amountTextSchema.pipe(paymentSchema.shape.amount),
        details: paymentSchema.pick({ paymentMethod: true, date: true }),
      }),
    ),
  });

  const handleSave = handleSubmit(async ({ amount, details }) => {
    const result = await recordPayment(runtime, {
      ...details,
      id: paymentId,
      helperId: helper.id,
      salaryRecordId,
      amount,
    });
    if (result.ok) return onClose();
    if (result.error.code !== 'paymentAboveDue') return showError(result.error);
    setError('amount', { message: getErrorMessage(result.error) });
  });

  return (
    <BottomSheet
      title="Record payment"
      subtitle={`${formatMoney(paymentStatus.dueAmount, currency)} is due to ${helper.name}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <FormAmountField
        control={control}
        name="amount"
        label="Amount paid"
        currency={currency}
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="details"
        render={({ field }) => (
          <PaymentDetailsFields value={field.value} onChange={field.onChange} />
        )}
      />
    </BottomSheet>
  );
}
