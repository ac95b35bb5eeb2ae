import { type ReactElement, useState } from 'react';

import { formatDate } from '../../core/dates/formatDate';
import { buildStatement } from '../../core/ledger/statement';
import type { Adjustment, Helper, Ledger } from '../../core/schema';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useReopenPeriodsPrompt } from '../../hooks/useReopenPeriodsPrompt';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Divider } from '../Divider';
import { ExpandableText } from '../ExpandableText';
import { BottomSheet } from '../overlays/BottomSheet';
import { Text } from '../Text';
import { ADJUSTMENT_PRESENTATIONS, describeAdjustmentState } from './adjustmentPresentation';
import { AdjustmentProgress } from './AdjustmentProgress';
import { type RepaymentKind, RepaymentSheet } from './RepaymentSheet';
import { StatementRow } from './StatementRow';

interface StatementSheetProps {
  helper: Helper;
  ledger: Ledger;
  adjustment: Adjustment;
  /** Called once no saved record uses the adjustment. */
  onEdit: () => void;
  onClose: () => void;
}

export function StatementSheet({
  helper,
  ledger,
  adjustment,
  onEdit,
  onClose,
}: StatementSheetProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const promptReopenPeriods = useReopenPeriodsPrompt();
  const [repaymentKind, setRepaymentKind] = useState<RepaymentKind | null>(null);
  const { kind, amount, date, reason, state } = adjustment;
  const lines = buildStatement(ledger, adjustment);
  const isRepayable = kind !== 'bonus' && state === 'open';

  async function handleEdit(): Promise<void> {
    const periods = lines.flatMap((line) => line.period ?? []);
    const purpose = `change this ${kind}`;
    if (await promptReopenPeriods({ helperId: helper.id, periods, purpose })) onEdit();
  }

  if (repaymentKind) {
    return (
      <RepaymentSheet
        adjustment={adjustment}
        kind={repaymentKind}
        onClose={() => setRepaymentKind(null)}
      />
    );
  }
  return (
    <BottomSheet
      title={`${ADJUSTMENT_PRESENTATIONS[kind].label} of ${formatMoney(amount)}`}
      subtitle={formatDate(date, 'full')}
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            <Button label="Edit or delete" variant="secondary" onPress={handleEdit} />
            {isRepayable ? (
              <Button
                label="Write off"
                variant="secondary"
                onPress={() => setRepaymentKind('writeOff')}
              />
            ) : null}
          </ButtonRow>
          {isRepayable ? (
            <Button label="Record repayment" onPress={() => setRepaymentKind('repayment')} />
          ) : null}
        </>
      }
    >
      {reason ? <ExpandableText text={reason} /> : null}
      {kind === 'bonus' ? (
        <Text variant="captionStrong">{describeAdjustmentState(adjustment, formatMoney)}</Text>
      ) : (
        <AdjustmentProgress adjustment={adjustment} helper={helper} />
      )}
      {lines.length > 0 ? <Divider /> : null}
      {lines.map((line) => (
        <StatementRow key={line.allocationIndex} adjustment={adjustment} line={line} />
      ))}
    </BottomSheet>
  );
}
