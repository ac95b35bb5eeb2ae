import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { HeroCard } from '../../../components/HeroCard';
import { LabelValueRow } from '../../../components/LabelValueRow';
import type { Option } from '../../../components/option';
import { EarlierPeriodsBanner } from '../../../components/salary/EarlierPeriodsBanner';
import { PaymentDetailsFields } from '../../../components/salary/PaymentDetailsFields';
import { UnmarkedDaysBanner } from '../../../components/salary/UnmarkedDaysBanner';
import { SPACING } from '../../../constants/tokens';
import { sumBy } from '../../../core/collections';
import { describeHelpers, listDistinctHelpers } from '../../../core/payslip/coverage';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { isRunningItem, listPaidAmounts } from '../../../core/reports/reportItems';
import { formatCount } from '../../../core/text';
import { usePeriodContext } from '../../../hooks/useAppData';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import type { BatchChoices } from '../useBatchClose';

interface ReviewHeaderProps {
  /** Must be memoised. */
  selectedItems: readonly OpenReportItem[];
  choices: BatchChoices;
  onChange: (changes: Partial<BatchChoices>) => void;
}

const PAYMENT_TIMING_OPTIONS: readonly Option<BatchChoices['paymentTiming']>[] = [
  { value: 'now', label: 'Paid in full' },
  { value: 'later', label: 'Pay later' },
];

export function ReviewHeader({
  selectedItems,
  choices,
  onChange,
}: ReviewHeaderProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const periodContext = usePeriodContext();
  // Open periods are all in the currency of the settings.
  const netTotal = sumBy(selectedItems, (item) => item.breakdown.net);
  const dueTotal = sumBy(selectedItems, (item) => item.paymentStatus.dueAmount);
  const paidTotal = sumBy(listPaidAmounts(selectedItems), ({ amount }) => amount);
  const runningCount = selectedItems.filter((item) => isRunningItem(item, periodContext)).length;
  return (
    <View style={styles.header}>
      <UnmarkedDaysBanner items={selectedItems} />
      <EarlierPeriodsBanner items={selectedItems} />
      <HeroCard
        title="To pay"
        figure={formatMoney(dueTotal)}
        caption={describeHelpers(listDistinctHelpers(selectedItems))}
      >
        {paidTotal > 0 ? (
          <>
            <LabelValueRow label="Net pay" value={formatMoney(netTotal)} />
            <LabelValueRow label="Already paid" value={formatMoney(paidTotal)} />
          </>
        ) : null}
        <SegmentedControl
          accessibilityLabel="Payment"
          options={PAYMENT_TIMING_OPTIONS}
          value={choices.paymentTiming}
          onChange={(paymentTiming) => onChange({ paymentTiming })}
        />
        {choices.paymentTiming === 'now' ? (
          <PaymentDetailsFields
            value={choices.payment}
            onChange={(payment) => onChange({ payment })}
          />
        ) : null}
      </HeroCard>
      {runningCount > 0 ? (
        <Banner
          title={formatCount(runningCount, "period hasn't ended", "periods haven't ended")}
          message="Days up to today are closed. The rest stay open, to be paid later at the same day rate."
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
