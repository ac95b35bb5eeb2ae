import type { ReactElement } from 'react';

import type { Adjustment, Helper } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { DatedCard } from '../DatedCard';
import { joinLabels } from '../joinLabels';
import { describeState, KIND_PRESENTATIONS } from './adjustmentPresentation';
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
  const { label, tone } = KIND_PRESENTATIONS[kind];
  const year = date.slice(0, 4);
  const showsProgress = kind === 'advance' && state === 'open';
  const caption = joinLabels(
    [
      reason && label,
      !showsProgress && describeState(adjustment, formatMoney),
      !currentDate.startsWith(year) && year,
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
