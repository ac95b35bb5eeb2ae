import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { LoadFallback } from '../../../components/LoadFallback';
import { SalaryBreakdownCard } from '../../../components/salary/SalaryBreakdownCard';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { createClosedItem } from '../../../core/reports/calculateReport';
import { useSalaryRecord } from '../../../hooks/useStoredData';
import { PaymentsSection } from './PaymentsSection';
import { RecordFooter } from './RecordFooter';
import { RecordSummaryCard } from './RecordSummaryCard';

export function RecordSections({
  helper,
  ledger,
  salaryRecordId,
}: HelperLedger & { salaryRecordId: string }): ReactElement {
  const { value: record, ...loadState } = useSalaryRecord(helper.id, salaryRecordId);
  const item = useMemo(
    () => record && createClosedItem(helper, ledger, record),
    [helper, ledger, record],
  );

  if (!loadState.isLoaded) return <LoadFallback loadState={loadState} />;
  if (!item) {
    return (
      <EmptyState
        icon="lock-open-outline"
        title="This period has been reopened"
        message="Go back to correct it and close it again."
      />
    );
  }
  return (
    <ScreenScrollView footer={<RecordFooter item={item} />}>
      <RecordSummaryCard item={item} ledger={ledger} />
      <SalaryBreakdownCard source={item} hidesPayments />
      <PaymentsSection item={item} />
    </ScreenScrollView>
  );
}
