import type { ReactElement } from 'react';

import { formatDate, formatDateRange } from '../../core/dates/formatDate';
import type { StatementLine } from '../../core/ledger/statement';
import type { Adjustment } from '../../core/schema';
import { useConfirmedCommand } from '../../hooks/useConfirmedCommand';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { deleteRepayment } from '../../state/commands/adjustments';
import { LabelValueRow } from '../LabelValueRow';
import { RemovableRow } from '../RemovableRow';

interface StatementRowProps {
  adjustment: Adjustment;
  line: StatementLine;
}

export function StatementRow({ adjustment, line }: StatementRowProps): ReactElement {
  const runtime = useRuntime();
  const formatMoney = useMoneyFormatter();
  const runConfirmedCommand = useConfirmedCommand();
  const amountText = formatMoney(line.amount);
  const balanceText = `Balance ${formatMoney(line.balanceAfter)}`;
  const isWriteOff = line.kind === 'writeOff';

  async function handleRemove(): Promise<void> {
    const request = {
      title: `Remove this ${isWriteOff ? 'write-off' : 'repayment'}?`,
      message: `${amountText} goes back onto the ${adjustment.kind}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    const { id: adjustmentId, helperId } = adjustment;
    const { allocationIndex } = line;
    await runConfirmedCommand(request, () =>
      deleteRepayment(runtime, { helperId, adjustmentId, allocationIndex }),
    );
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
