import { type ReactElement, useMemo } from 'react';

import { Banner } from '../../../components/Banner';
import { EarlierPeriodsBanner } from '../../../components/salary/EarlierPeriodsBanner';
import { UnmarkedDaysBanner } from '../../../components/salary/UnmarkedDaysBanner';
import { formatDate } from '../../../core/dates/formatDate';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { isRunningItem } from '../../../core/reports/reportItems';
import { usePeriodContext } from '../../../hooks/useAppData';
import { type MoneyFormatter, useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

function describeFinalSettlement(
  { helper, breakdown }: OpenReportItem,
  formatMoney: MoneyFormatter,
): string {
  const owedAmount = breakdown.advanceBalance + breakdown.carriedDeductions;
  return owedAmount > 0
    ? `${helper.name} will still owe you ${formatMoney(owedAmount)}. You can record a repayment or write it off afterwards.`
    : 'This settles every open advance, bonus and deduction.';
}

/** The warnings and information that apply to closing `item`. */
export function CloseBanners({ item }: { item: OpenReportItem }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const periodContext = usePeriodContext();
  const items = useMemo(() => [item], [item]);
  const { isFinalSettlement, periodEnd } = item.breakdown;
  return (
    <>
      <EarlierPeriodsBanner items={items} />
      <UnmarkedDaysBanner items={items} />
      {isFinalSettlement ? (
        <Banner
          icon="flag"
          title="Final settlement"
          message={describeFinalSettlement(item, formatMoney)}
        />
      ) : null}
      {isRunningItem(item, periodContext) ? (
        <Banner
          title="This period hasn't ended"
          message={`The days after ${formatDate(periodEnd, 'dayMonth')} stay open, to be paid later at the same day rate.`}
        />
      ) : null}
    </>
  );
}
