import type { ReactElement } from 'react';

import { formatDate } from '../../core/dates/formatDate';
import { ENGLISH_STRINGS } from '../../core/payslip/languages/english';
import type { Payment } from '../../core/schema';
import { useConfirmedCommand } from '../../hooks/useConfirmedCommand';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { deletePayment } from '../../state/commands/payments';
import { RemovableRow } from '../RemovableRow';

export function PaymentRow({ label, payment }: { label: string; payment: Payment }): ReactElement {
  const runtime = useRuntime();
  const formatMoney = useMoneyFormatter();
  const runConfirmedCommand = useConfirmedCommand();
  const { id: paymentId, helperId, amount, currency, date, paymentMethod } = payment;
  const amountText = formatMoney(amount, currency);

  async function handleRemove(): Promise<void> {
    const request = {
      title: 'Remove this payment?',
      message: `${amountText} will no longer count as paid.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    await runConfirmedCommand(request, () => deletePayment(runtime, { helperId, paymentId }));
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
