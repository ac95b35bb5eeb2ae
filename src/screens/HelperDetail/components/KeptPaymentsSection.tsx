import { type ReactElement, useMemo } from 'react';

import { Card } from '../../../components/Card';
import { PaymentRow } from '../../../components/salary/PaymentRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import { listUnassignedPayments } from '../../../core/ledger/payments';
import type { Ledger } from '../../../core/schema';

export function KeptPaymentsSection({ ledger }: { ledger: Ledger }): ReactElement | null {
  const payments = useMemo(() => listUnassignedPayments(ledger), [ledger]);
  if (payments.length === 0) return null;
  return (
    <>
      <SectionHeading title="Paid before reopening" />
      <Card>
        <Text variant="bodySmall" color="muted">
          A payment counts when you close its period again.
        </Text>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            label={formatDateRange(getPeriodRange(payment))}
            payment={payment}
          />
        ))}
      </Card>
    </>
  );
}
