import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Divider';
import { TextButton } from '../../../components/TextButton';
import { SPACING } from '../../../constants/tokens';
import { formatDate } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import { getRemainingBalance } from '../../../core/ledger/adjustments';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { isOpenItem } from '../../../core/reports/reportItems';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

interface ReportItemActionsProps {
  item: ReportItem;
  onShare: () => void;
}

export function ReportItemActions({ item, onShare }: ReportItemActionsProps): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const { salaryRecordId } = item;
  const helperId = item.helper.id;
  const laterAdvances = isOpenItem(item) ? item.breakdown.laterAdvances : [];

  function reviewPeriod(includedAdvanceIds?: string[]): void {
    const period = getPeriodRange(item.breakdown);
    navigation.navigate('ClosePeriod', { helperId, period, includedAdvanceIds });
  }

  return (
    <>
      {laterAdvances.map((advance) => (
        <Banner
          key={advance.id}
          message={`The advance of ${formatDate(advance.date)} came after this period, so its ${formatMoney(getRemainingBalance(advance))} is not taken off.`}
        >
          <TextButton label="Recover now too" onPress={() => reviewPeriod([advance.id])} />
        </Banner>
      ))}
      <Divider />
      <View style={styles.actions}>
        {salaryRecordId === null ? (
          <TextButton
            label="Review & close"
            icon="lock-closed-outline"
            onPress={() => reviewPeriod()}
          />
        ) : (
          <TextButton
            label="View record"
            icon="receipt-outline"
            onPress={() => navigation.navigate('SalaryRecord', { helperId, salaryRecordId })}
          />
        )}
        <TextButton label="Share payslip" icon="share-outline" onPress={onShare} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A TextButton's touch target already includes the vertical space.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.md,
  },
});
