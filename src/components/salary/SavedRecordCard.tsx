import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDateRange } from '../../core/dates/formatDate';
import { getPeriodRange } from '../../core/dates/ranges';
import type { PaymentStatus } from '../../core/ledger/payments';
import { formatMoney } from '../../core/money/formatMoney';
import type { SalaryRecordSummary } from '../../core/schema';
import { useServices } from '../../hooks/useRuntime';
import { DatedCard } from '../DatedCard';
import { getPaymentPresentation } from './paymentPresentation';

interface SavedRecordCardProps {
  /** Defaults to the record's period. */
  title?: string;
  record: SalaryRecordSummary;
  paymentStatus: PaymentStatus;
}

export function SavedRecordCard({
  title,
  record,
  paymentStatus,
}: SavedRecordCardProps): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { id: salaryRecordId, helperId, currency } = record;
  const period = formatDateRange(getPeriodRange(record));
  const { label, tone } = getPaymentPresentation(paymentStatus, currency, locale);
  return (
    <DatedCard
      date={record.periodEnd}
      title={title ?? period}
      caption={title ? `${period} · ${label}` : label}
      value={formatMoney(record.net, currency, locale)}
      tone={tone}
      onPress={() => navigation.navigate('SalaryRecord', { helperId, salaryRecordId })}
    />
  );
}
