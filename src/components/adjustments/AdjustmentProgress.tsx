import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { sumAllocations } from '../../core/ledger/adjustments';
import type { Adjustment, Helper } from '../../core/schema';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import {
  ADJUSTMENT_PRESENTATIONS,
  describeAdjustmentState,
  describeRecovery,
} from './adjustmentPresentation';

interface AdjustmentProgressProps {
  adjustment: Adjustment;
  helper: Helper;
}

export function AdjustmentProgress({ adjustment, helper }: AdjustmentProgressProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { kind, amount, allocations, state } = adjustment;
  const settledAmount = sumAllocations(allocations);
  return (
    <View style={styles.container}>
      <ProgressBar
        // A recycled list row would otherwise animate from the previous adjustment's progress.
        key={adjustment.id}
        progress={settledAmount / amount}
        tone={state === 'settled' ? 'success' : ADJUSTMENT_PRESENTATIONS[kind].tone}
        accessibilityLabel={`${formatMoney(settledAmount)} of ${formatMoney(amount)} settled`}
      />
      <View style={styles.labels}>
        <Text variant="captionStrong">{describeAdjustmentState(adjustment, formatMoney)}</Text>
        {kind === 'advance' && state === 'open' && !helper.archived ? (
          <Text variant="caption" color="muted">
            Recover {describeRecovery(adjustment, helper.payType, formatMoney)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
