import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { getPaymentPresentation } from '../../../components/salary/paymentPresentation';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../constants/tokens';
import { formatDateRange, formatTimestampDate } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import { getDefaultPaymentMethod } from '../../../core/ledger/ledgerLists';
import type { ClosedReportItem } from '../../../core/reports/calculateReport';
import type { Ledger } from '../../../core/schema';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { PaymentSheet } from './PaymentSheet';

export function RecordSummaryCard({
  item,
  ledger,
}: {
  item: ClosedReportItem;
  ledger: Ledger;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
  const { breakdown: record, currency, paymentStatus } = item;
  return (
    <HeroCard
      testID="record-summary"
      title={record.isFinalSettlement ? 'Final settlement' : 'Net pay'}
      figure={formatMoney(record.net, currency)}
      caption={formatDateRange(getPeriodRange(record))}
    >
      <View style={styles.tags}>
        <Tag {...getPaymentPresentation(paymentStatus, currency, formatMoney)} />
        <Tag icon="lock-closed" label={`Closed ${formatTimestampDate(record.closedAt)}`} />
      </View>
      {paymentStatus.dueAmount > 0 ? (
        <Button
          label="Record payment"
          icon="cash-outline"
          variant="dashed"
          onPress={() => setIsPaymentSheetOpen(true)}
        />
      ) : null}
      {isPaymentSheetOpen ? (
        <PaymentSheet
          item={item}
          defaultPaymentMethod={getDefaultPaymentMethod(ledger)}
          onClose={() => setIsPaymentSheetOpen(false)}
        />
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
