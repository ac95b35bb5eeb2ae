import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Divider';
import { TextButton } from '../../../components/TextButton';
import { TextButtonRow } from '../../../components/TextButtonRow';
import { formatDate } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import { getRemainingBalance } from '../../../core/ledger/adjustments';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { isOpenItem } from '../../../core/reports/reportItems';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

interface ReportItemActionsProps {
  item: ReportItem;
  onShare: () => void;
}

export function ReportItemActions({ item, onShare }: ReportItemActionsProps): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const { salaryRecordId } = item;
  const helperId = item.helper.id;
  const laterAdvances = isOpenItem(item) ? item.breakdown.laterAdvances : [];

  function reviewPeriod(includedAdvanceIds?: string[]): void {
    const period = getPeriodRange(item.breakdown);
    navigation.navigate('ClosePeriod', { helperId, period, includedAdvanceIds });
  }

  return (
    <>
      {laterAdvances.map((advance) => (
        <Banner
          key={advance.id}
          message={`The advance of ${formatDate(advance.date)} came after this period, so its ${formatMoney(getRemainingBalance(advance))} is not taken off.`}
        >
          <TextButton label="Recover now too" onPress={() => reviewPeriod([advance.id])} />
        </Banner>
      ))}
      <Divider />
      <TextButtonRow>
        {salaryRecordId === null ? (
          <TextButton
            label="Review & close"
            icon="lock-closed-outline"
            onPress={() => reviewPeriod()}
          />
        ) : (
          <TextButton
            label="View record"
            icon="receipt-outline"
            onPress={() => navigation.navigate('SalaryRecord', { helperId, salaryRecordId })}
          />
        )}
        <TextButton label="Share payslip" icon="share-outline" onPress={onShare} />
      </TextButtonRow>
    </>
  );
}
