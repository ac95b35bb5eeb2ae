import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { PaymentDetailsFields } from '../../../components/salary/PaymentDetailsFields';
import { formatSum } from '../../../core/payslip/totals';
import type { SavedRecordItem } from '../../../core/reports/savedRecords';
import { formatCount } from '../../../core/text';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { recordDuePayments, type BatchPayment } from '../../../state/commands/batchPayment';
import { showToast } from '../../../state/toast';

/** The total of `dueItems`, with one action that records all of them as paid. */
export function DuePaymentsCard({
  dueItems,
}: {
  dueItems: readonly SavedRecordItem[];
}): ReactElement {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();
  const currentDate = useCurrentDate();
  // Null while the sheet is closed.
  const [payment, setPayment] = useState<BatchPayment | null>(null);
  const recordCountText = formatCount(dueItems.length, 'saved record');
  const totalText = formatSum(
    dueItems.map(({ record, paymentStatus }) => ({
      currency: record.currency,
      amount: paymentStatus.dueAmount,
    })),
    runtime.services.locale,
  );

  async function savePayments(batchPayment: BatchPayment): Promise<void> {
    const helperIds = dueItems.map((item) => item.helper.id);
    const result = await recordDuePayments(runtime, helperIds, batchPayment);
    if (result.ok) showToast(runtime, { message: `Recorded ${totalText} as paid.`, tone: 'info' });
    else showError(result.error);
  }

  return (
    <HeroCard title="Still due" figure={totalText} figureColor="warning" caption={recordCountText}>
      <Button
        label="Record as paid"
        icon="cash-outline"
        onPress={() => setPayment({ paymentMethod: 'cash', date: currentDate })}
      />
      {payment ? (
        <BottomSheet
          title="Record as paid"
          subtitle={`${totalText} on ${recordCountText}`}
          onClose={() => setPayment(null)}
          footer={<Button label="Save payments" onPress={() => savePayments(payment)} />}
        >
          <PaymentDetailsFields value={payment} onChange={setPayment} />
        </BottomSheet>
      ) : null}
    </HeroCard>
  );
}
