import type { ReactElement } from 'react';

import { describeAdjustmentState } from '../../../components/adjustments/adjustmentPresentation';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextButton } from '../../../components/TextButton';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import type { RecoveryChoices } from '../../../core/salary/allocateAdjustments';
import type { MinorUnits } from '../../../core/schema';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { AdvanceCard } from './AdvanceCard';
import { RecoveryCard } from './RecoveryCard';

interface RecoverySectionProps {
  item: OpenReportItem;
  choices: RecoveryChoices;
  onChange: (choices: RecoveryChoices) => void;
}

export function RecoverySection({
  item,
  choices,
  onChange,
}: RecoverySectionProps): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const { recoveries, laterAdvances } = item.breakdown;
  if (recoveries.length + laterAdvances.length === 0) return null;

  function setOverride(advanceId: string, amount: MinorUnits | undefined): void {
    const recoveryOverrides = new Map(choices.recoveryOverrides);
    if (amount === undefined) recoveryOverrides.delete(advanceId);
    else recoveryOverrides.set(advanceId, amount);
    onChange({ ...choices, recoveryOverrides });
  }

  function includeAdvance(advanceId: string): void {
    onChange({
      ...choices,
      includedAdvanceIds: [...(choices.includedAdvanceIds ?? []), advanceId],
    });
  }

  return (
    <>
      <SectionHeading title="Advances to recover" />
      {recoveries.map((recovery) => (
        <RecoveryCard
          key={recovery.adjustment.id}
          helper={item.helper}
          recovery={recovery}
          override={choices.recoveryOverrides?.get(recovery.adjustment.id)}
          onOverride={(amount) => setOverride(recovery.adjustment.id, amount)}
        />
      ))}
      {laterAdvances.map((advance) => (
        <AdvanceCard
          key={advance.id}
          advance={advance}
          caption={`${describeAdjustmentState(advance, formatMoney)} · Given after this period`}
        >
          <TextButton
            label="Recover now too"
            icon="add"
            onPress={() => includeAdvance(advance.id)}
          />
        </AdvanceCard>
      ))}
    </>
  );
}
