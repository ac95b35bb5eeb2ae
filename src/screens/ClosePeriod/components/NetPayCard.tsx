import type { ReactElement } from 'react';

import { HeroCard } from '../../../components/HeroCard';
import type { PaymentStatus } from '../../../core/ledger/payments';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { type MoneyFormatter, useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

function describeEarlierPayments(
  { paidAmount, creditAmount, dueAmount, overpaidAmount }: PaymentStatus,
  formatMoney: MoneyFormatter,
): string | undefined {
  if (paidAmount + creditAmount === 0) return undefined;
  const remainderText =
    overpaidAmount > 0
      ? `overpaid by ${formatMoney(overpaidAmount)}`
      : `due ${formatMoney(dueAmount)}`;
  return `Already paid ${formatMoney(paidAmount + creditAmount)}, ${remainderText}`;
}

export function NetPayCard({
  item: { breakdown, paymentStatus },
}: {
  item: OpenReportItem;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <HeroCard
      testID="net-pay"
      title="Net pay"
      figure={formatMoney(breakdown.net)}
      caption={describeEarlierPayments(paymentStatus, formatMoney)}
    />
  );
}
