import { type ReactElement, useState } from 'react';

import { joinLabels } from '../../../components/joinLabels';
import { TextButton } from '../../../components/TextButton';
import { getRemainingBalance } from '../../../core/ledger/adjustments';
import { findRecoveryError } from '../../../core/ledger/closing';
import type { AdvanceRecovery } from '../../../core/salary/allocateAdjustments';
import type { Helper, MinorUnits } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { AdvanceCard } from './AdvanceCard';
import { RecoverySheet } from './RecoverySheet';

interface RecoveryCardProps {
  helper: Helper;
  recovery: AdvanceRecovery;
  /** The user's amount. Undefined leaves the proposed one. */
  override: MinorUnits | undefined;
  onOverride: (amount: MinorUnits | undefined) => void;
}

function describeLimit(
  { amount, maxAmount, limitCause }: AdvanceRecovery,
  helper: Helper,
): string | null {
  if (amount < maxAmount || limitCause === 'balance') return null;
  return limitCause === 'netPay'
    ? 'The pay covers no more'
    : `Limited to ${helper.recoveryLimitPercent}% of earnings`;
}

export function RecoveryCard({
  helper,
  recovery,
  override,
  onOverride,
}: RecoveryCardProps): ReactElement {
  const { currency } = useSettings();
  const formatMoney = useMoneyFormatter();
  const { getErrorMessage } = useErrorMessages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { adjustment: advance, amount } = recovery;
  // Changing the dates or another recovery can lower the maximum below an accepted override.
  const error = findRecoveryError(recovery, override ?? 0, currency);
  const newBalance = getRemainingBalance(advance) - amount;
  const balanceText =
    newBalance > 0 ? `${formatMoney(newBalance)} left after this` : 'Settled after this';

  return (
    <>
      <AdvanceCard
        advance={advance}
        value={override === 0 ? 'Skipped' : formatMoney(amount)}
        caption={joinLabels([balanceText, describeLimit(recovery, helper)], ' · ')}
        errorMessage={error ? getErrorMessage(error) : undefined}
      >
        <TextButton
          label="Change"
          accessibilityLabel="Change recovery"
          icon="create-outline"
          onPress={() => setIsSheetOpen(true)}
        />
        {amount > 0 ? (
          <TextButton
            label="Skip"
            accessibilityLabel="Skip recovery"
            icon="play-skip-forward-outline"
            onPress={() => onOverride(0)}
          />
        ) : null}
        {override === undefined ? null : (
          <TextButton
            label="Reset"
            accessibilityLabel="Reset recovery"
            icon="arrow-undo-outline"
            onPress={() => onOverride(undefined)}
          />
        )}
      </AdvanceCard>
      {isSheetOpen ? (
        <RecoverySheet
          recovery={recovery}
          onChange={onOverride}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
