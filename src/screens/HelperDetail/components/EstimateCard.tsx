import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../../components/HeroCard';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SalaryBreakdownRows } from '../../../components/salary/SalaryBreakdownCard';
import { TextButton } from '../../../components/TextButton';
import { SPACING } from '../../../constants/tokens';
import { formatDateRange } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

interface EstimateCardProps {
  item: OpenReportItem;
  children: ReactNode;
}

export function EstimateCard({ item, children }: EstimateCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const { breakdown } = item;
  const title = breakdown.isFinalSettlement ? 'Final pay' : 'Pay so far';
  const periodText = formatDateRange(getPeriodRange(breakdown));
  return (
    <HeroCard
      testID="pay-estimate"
      title={title}
      figure={formatMoney(breakdown.net)}
      caption={`Estimate for ${periodText}`}
    >
      <View style={styles.action}>
        <TextButton
          label="See the calculation"
          icon="calculator-outline"
          onPress={() => setIsBreakdownOpen(true)}
        />
      </View>
      {children}
      {isBreakdownOpen ? (
        <BottomSheet title={title} subtitle={periodText} onClose={() => setIsBreakdownOpen(false)}>
          <SalaryBreakdownRows source={item} />
        </BottomSheet>
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', marginTop: -SPACING.xl, marginBottom: -SPACING.sm },
});
