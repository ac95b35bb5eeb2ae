import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDateRange } from '../../core/dates/formatDate';
import { getPeriodRange } from '../../core/dates/ranges';
import type { PaymentStatus } from '../../core/ledger/payments';
import type { SalaryRecordSummary } from '../../core/schema';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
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
  const formatMoney = useMoneyFormatter();
  const { id: salaryRecordId, helperId, currency } = record;
  const periodText = formatDateRange(getPeriodRange(record));
  const { label, tone } = getPaymentPresentation(paymentStatus, currency, formatMoney);
  return (
    <DatedCard
      date={record.periodEnd}
      title={title ?? periodText}
      caption={title ? `${periodText} · ${label}` : label}
      value={formatMoney(record.net, currency)}
      tone={tone}
      onPress={() => navigation.navigate('SalaryRecord', { helperId, salaryRecordId })}
    />
  );
}
