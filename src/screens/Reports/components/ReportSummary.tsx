import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { HeroCard } from '../../../components/HeroCard';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { getPeriodRange } from '../../../core/dates/ranges';
import { describeCoverage } from '../../../core/payslip/coverage';
import { formatNetTotal, formatPaymentTotal, formatSum } from '../../../core/payslip/totals';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { isOpenItem, listPaidAmounts } from '../../../core/reports/reportItems';
import { useServices } from '../../../hooks/useRuntime';
import type { ReportFilter } from '../useReportFilter';

interface ReportSummaryProps {
  /** Must not be empty. */
  items: readonly ReportItem[];
  filter: ReportFilter;
  onShare: () => void;
}

export function ReportSummary({ items, filter, onShare }: ReportSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices();
  const openItems = items.filter(isOpenItem);
  const paidAmounts = listPaidAmounts(items);

  function startClose(): void {
    const [firstItem] = openItems;
    if (firstItem && openItems.length === 1) {
      const period = getPeriodRange(firstItem.breakdown);
      navigation.navigate('ClosePeriod', { helperId: firstItem.helper.id, period });
    } else {
      navigation.navigate('BatchClose', { scope: filter.scope, helperId: filter.helperId });
    }
  }

  return (
    <HeroCard
      title="Total net pay"
      figure={formatNetTotal(items, locale)}
      caption={describeCoverage(items)}
    >
      {paidAmounts.length > 0 ? (
        <View>
          <LabelValueRow label="Already paid" value={formatSum(paidAmounts, locale)} />
          <LabelValueRow
            label="Left to pay"
            value={formatPaymentTotal(items, 'dueAmount', locale)}
          />
        </View>
      ) : null}
      <ButtonRow>
        {openItems.length > 0 ? <Button label="Close & save" onPress={startClose} /> : null}
        <Button label="Share" icon="share-outline" variant="secondary" onPress={onShare} />
      </ButtonRow>
    </HeroCard>
  );
}
