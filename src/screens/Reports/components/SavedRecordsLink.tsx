import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkCard } from '../../../components/LinkCard';
import { sumBy } from '../../../core/collections';
import { formatSum } from '../../../core/payslip/totals';
import { listAmountsDue } from '../../../core/reports/savedRecords';
import { formatCount } from '../../../core/text';
import { useAppData } from '../../../hooks/useAppData';
import { useFilteredHelpers } from '../../../hooks/useFilteredHelpers';
import { useServices } from '../../../hooks/useRuntime';

/** Shows the total due on all saved records, regardless of the report's scope. */
export function SavedRecordsLink({
  helperId,
}: {
  helperId: string | undefined;
}): ReactElement | null {
  const navigation = useNavigation();
  const { locale } = useServices();
  const loadedLedgers = useAppData((data) => data.ledgers);
  const ledgers = useFilteredHelpers(helperId).flatMap(({ id }) => loadedLedgers.get(id) ?? []);
  const recordCount = sumBy(ledgers, (ledger) => ledger.salaryRecords.length);
  if (recordCount === 0) return null;

  const amountsDue = ledgers.flatMap(listAmountsDue);
  const isAllPaid = amountsDue.length === 0;
  return (
    <LinkCard
      icon="receipt-outline"
      title="Saved records"
      subtitle={
        isAllPaid
          ? `${formatCount(recordCount, 'record')}, nothing due`
          : `${formatSum(amountsDue, locale)} still due`
      }
      tone={isAllPaid ? 'primary' : 'warning'}
      onPress={() => navigation.navigate('SavedRecords', { helperId })}
    />
  );
}
