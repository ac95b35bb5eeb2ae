import type { ReactElement } from 'react';

import { formatDate } from '../../core/dates/formatDate';
import { ENGLISH_STRINGS } from '../../core/payslip/languages/english';
import type { Payment } from '../../core/schema';
import { useDialogs } from '../../hooks/useDialogs';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { deletePayment } from '../../state/commands/payments';
import { showErrorToast } from '../../state/toast';
import { RemovableRow } from '../RemovableRow';

export function PaymentRow({ label, payment }: { label: string; payment: Payment }): ReactElement {
  const runtime = useRuntime();
  const formatMoney = useMoneyFormatter();
  const { requestConfirmation } = useDialogs();
  const { id: paymentId, helperId, amount, currency, date, paymentMethod } = payment;
  const amountText = formatMoney(amount, currency);

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this payment?',
      message: `${amountText} will no longer count as paid.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deletePayment(runtime, { helperId, paymentId });
    if (!result.ok) showErrorToast(runtime, result.error);
  }

  return (
    <RemovableRow
      label={label}
      value={amountText}
      caption={`${formatDate(date)} · ${ENGLISH_STRINGS.paymentMethods[paymentMethod]}`}
      onRemove={handleRemove}
    />
  );
}
