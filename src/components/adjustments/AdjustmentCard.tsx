import type { ReactElement } from 'react';

import type { Adjustment, Helper } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { DatedCard } from '../DatedCard';
import { joinLabels } from '../joinLabels';
import { ADJUSTMENT_PRESENTATIONS, describeAdjustmentState } from './adjustmentPresentation';
import { AdjustmentProgress } from './AdjustmentProgress';

interface AdjustmentCardProps {
  adjustment: Adjustment;
  helper: Helper;
  onPress: (adjustment: Adjustment) => void;
}

export function AdjustmentCard({ adjustment, helper, onPress }: AdjustmentCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const currentDate = useCurrentDate();
  const { kind, amount, date, reason, state } = adjustment;
  const { label, tone } = ADJUSTMENT_PRESENTATIONS[kind];
  const year = date.slice(0, 4);
  const isCurrentYear = currentDate.startsWith(year);
  const showsProgress = kind === 'advance' && state === 'open';
  const caption = joinLabels(
    [
      reason && label,
      !showsProgress && describeAdjustmentState(adjustment, formatMoney),
      !isCurrentYear && year,
    ],
    ' · ',
  );
  return (
    <DatedCard
      date={date}
      title={reason || label}
      caption={caption}
      value={formatMoney(amount)}
      tone={state === 'open' ? tone : 'muted'}
      onPress={() => onPress(adjustment)}
    >
      {showsProgress ? <AdjustmentProgress adjustment={adjustment} helper={helper} /> : null}
    </DatedCard>
  );
}
