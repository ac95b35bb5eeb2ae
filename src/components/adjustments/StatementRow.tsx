import type { ReactElement } from 'react';

import { formatDate, formatDateRange } from '../../core/dates/formatDate';
import type { StatementLine } from '../../core/ledger/statement';
import type { Adjustment } from '../../core/schema';
import { useDialogs } from '../../hooks/useDialogs';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteRepayment } from '../../state/commands/adjustments';
import { showErrorToast } from '../../state/toast';
import { LabelValueRow } from '../LabelValueRow';
import { RemovableRow } from '../RemovableRow';

interface StatementRowProps {
  adjustment: Adjustment;
  line: StatementLine;
}

export function StatementRow({ adjustment, line }: StatementRowProps): ReactElement {
  const runtime = useRuntime();
  const formatMoney = useMoneyFormatter();
  const { requestConfirmation } = useDialogs();
  const amountText = formatMoney(line.amount);
  const balanceText = `Balance ${formatMoney(line.balanceAfter)}`;
  const isWriteOff = line.kind === 'writeOff';

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${isWriteOff ? 'write-off' : 'repayment'}?`,
      message: `${amountText} goes back onto the ${adjustment.kind}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { id: adjustmentId, helperId } = adjustment;
    const { allocationIndex } = line;
    const result = await deleteRepayment(runtime, { helperId, adjustmentId, allocationIndex });
    if (!result.ok) showErrorToast(runtime, result.error);
  }

  if (line.period) {
    const isBonus = adjustment.kind === 'bonus';
    return (
      <LabelValueRow
        label={`${isBonus ? 'Added to' : 'Taken off'} ${formatDateRange(line.period)} pay`}
        value={amountText}
        caption={isBonus ? undefined : balanceText}
      />
    );
  }
  return (
    <RemovableRow
      label={isWriteOff ? 'Written off' : 'Repaid'}
      value={amountText}
      caption={`${formatDate(line.date)} · ${balanceText}`}
      onRemove={handleRemove}
    />
  );
}
