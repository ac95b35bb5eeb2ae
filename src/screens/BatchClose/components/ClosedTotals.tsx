import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { describeCoverage } from '../../../core/payslip/coverage';
import { groupByLocation } from '../../../core/payslip/groupByLocation';
import { formatNetTotal, formatPaymentTotal } from '../../../core/payslip/totals';
import type { ClosedReportItem } from '../../../core/reports/calculateReport';
import { useServices } from '../../../hooks/useRuntime';

export function ClosedTotals({ items }: { items: readonly ClosedReportItem[] }): ReactElement {
  const { locale } = useServices();
  const groups = groupByLocation(items);
  return (
    <>
      <EmptyState
        icon="checkmark-done-circle"
        tone="success"
        title="Closed and saved"
        message={describeCoverage(items)}
      />
      <Card>
        <LabelValueRow label="Net pay" value={formatNetTotal(items, locale)} />
        <LabelValueRow label="Paid" value={formatPaymentTotal(items, 'paidAmount', locale)} />
        {items.some((item) => item.paymentStatus.creditAmount > 0) ? (
          <LabelValueRow
            label="Overpaid in other periods"
            value={formatPaymentTotal(items, 'creditAmount', locale)}
          />
        ) : null}
        <Divider />
        <LabelValueRow
          label="Still due"
          value={formatPaymentTotal(items, 'dueAmount', locale)}
          isEmphasized
        />
      </Card>
      {groups.length > 1 ? (
        <>
          <SectionHeading title="Net pay by location" />
          <Card>
            {groups.map(({ key, title, sources }) => (
              <LabelValueRow key={key} label={title} value={formatNetTotal(sources, locale)} />
            ))}
          </Card>
        </>
      ) : null}
    </>
  );
}
