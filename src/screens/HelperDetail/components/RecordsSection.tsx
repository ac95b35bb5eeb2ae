import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../../components/Button';
import { SavedRecordCard } from '../../../components/salary/SavedRecordCard';
import { SectionHeading } from '../../../components/SectionHeading';
import { listRecordsDueFirst } from '../../../core/ledger/ledgerLists';
import { getPaymentStatus } from '../../../core/ledger/payments';
import type { Ledger } from '../../../core/schema';
import { SectionHint } from './SectionHint';

const MAX_VISIBLE_COUNT = 3;

export function RecordsSection({ ledger }: { ledger: Ledger }): ReactElement {
  const navigation = useNavigation();
  const records = useMemo(() => listRecordsDueFirst(ledger), [ledger]);
  return (
    <>
      <SectionHeading title="Saved records" />
      {records.length === 0 ? (
        <SectionHint text="Close a period and its payslip is kept here." />
      ) : null}
      {records.slice(0, MAX_VISIBLE_COUNT).map((record) => (
        <SavedRecordCard
          key={record.id}
          record={record}
          paymentStatus={getPaymentStatus(ledger, record.id)}
        />
      ))}
      {records.length > MAX_VISIBLE_COUNT ? (
        <Button
          label={`All ${records.length} saved records`}
          variant="dashed"
          onPress={() => navigation.navigate('SavedRecords', { helperId: ledger.helperId })}
        />
      ) : null}
    </>
  );
}
