import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { formatDate } from '../../../core/dates/formatDate';
import type { PaySummary } from '../../../core/reports/paySummary';
import { listAmountsDue } from '../../../core/reports/savedRecords';
import { BalanceRows } from './BalanceRows';
import { EstimateCard } from './EstimateCard';

interface PayOverviewProps extends HelperLedger {
  summary: PaySummary;
}

export function PayOverview({ helper, ledger, summary }: PayOverviewProps): ReactElement {
  const navigation = useNavigation();
  const balances = (
    <>
      <BalanceRows helper={helper} summary={summary} />
      {listAmountsDue(ledger).length > 0 ? (
        <Button
          label="See unpaid records"
          icon="cash-outline"
          variant="dashed"
          onPress={() => navigation.navigate('SavedRecords', { helperId: ledger.helperId })}
        />
      ) : null}
    </>
  );
  if (summary.currentItem) {
    return <EstimateCard item={summary.currentItem}>{balances}</EstimateCard>;
  }

  const lastClosedDate = ledger.salaryRecords.at(-1)?.periodEnd;
  return (
    <Card>
      <View style={styles.status}>
        <IconTile icon={lastClosedDate ? 'lock-closed' : 'time'} />
        <Text variant="bodyStrong" style={styles.text}>
          {lastClosedDate ? `Closed up to ${formatDate(lastClosedDate)}` : 'No days to pay yet'}
        </Text>
      </View>
      {balances}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
