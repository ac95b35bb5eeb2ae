import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { PaymentRow } from '../../../components/salary/PaymentRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { ENGLISH_STRINGS } from '../../../core/payslip/languages/english';
import type { ClosedReportItem } from '../../../core/reports/calculateReport';
import { useSettings } from '../../../hooks/useAppData';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

export function PaymentsSection({
  item: { currency, paymentStatus },
}: {
  item: ClosedReportItem;
}): ReactElement | null {
  const settings = useSettings();
  const formatMoney = useMoneyFormatter();
  const { payments, creditAmount, dueAmount, overpaidAmount } = paymentStatus;
  if (payments.length === 0 && creditAmount === 0) return null;
  return (
    <>
      <SectionHeading title="Payments" />
      <Card>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} label="Paid" payment={payment} />
        ))}
        {creditAmount > 0 ? (
          <LabelValueRow
            label={ENGLISH_STRINGS.credit}
            value={formatMoney(creditAmount, currency)}
          />
        ) : null}
        <Divider />
        {overpaidAmount > 0 ? (
          <LabelValueRow
            label="Overpaid"
            value={formatMoney(overpaidAmount, currency)}
            caption={
              currency === settings.currency
                ? 'Counts toward the pay for other periods.'
                : `Counts only toward other pay in ${currency}.`
            }
            isEmphasized
          />
        ) : (
          <LabelValueRow label="Still due" value={formatMoney(dueAmount, currency)} isEmphasized />
        )}
      </Card>
    </>
  );
}
