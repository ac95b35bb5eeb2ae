import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { formatDateRange } from '../../core/dates/formatDate';
import { getPeriodRange } from '../../core/dates/ranges';
import type { OpenReportItem } from '../../core/reports/calculateReport';
import type { HelperPeriods } from '../../core/reports/reportPeriods';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';
import { useEarlierOpenPeriods } from './useEarlierOpenPeriods';

function listFirstPeriods(items: readonly OpenReportItem[]): HelperPeriods[] {
  return items
    .filter((item, index) => item.helper !== items[index - 1]?.helper)
    .map(({ helper, breakdown }) => ({ helper, periods: [getPeriodRange(breakdown)] }));
}

/**
 * Warns of the open periods with attendance that precede `items`.
 * `items` must be memoised, and each helper's must be adjacent and in date order.
 */
export function EarlierPeriodsBanner({
  items,
}: {
  items: readonly OpenReportItem[];
}): ReactElement | null {
  const navigation = useNavigation();
  const earlierPeriods = useEarlierOpenPeriods(useMemo(() => listFirstPeriods(items), [items]));
  const [firstPeriod, ...otherPeriods] = earlierPeriods;
  if (!firstPeriod) return null;

  const { helper, period } = firstPeriod;
  const periodText = formatDateRange(period);
  const hasSeveralPeriods = otherPeriods.length > 0;
  const helperIds = new Set(earlierPeriods.map((earlierPeriod) => earlierPeriod.helper.id));
  const hasAdjustments = items.some(
    (item) => helperIds.has(item.helper.id) && item.breakdown.appliedAdjustments.length > 0,
  );
  const adjustmentsText = hasAdjustments
    ? ' Close it first, or its advances, bonuses and deductions count here instead.'
    : '';
  return (
    <Banner
      tone="warning"
      title={
        hasSeveralPeriods
          ? `${earlierPeriods.length} earlier periods are still open`
          : 'An earlier period is still open'
      }
      message={`${helper.name} has marked days in ${periodText} that this close doesn't pay.${adjustmentsText}`}
    >
      <TextButton
        label={`Review ${periodText}`}
        onPress={() =>
          navigation.dispatch(StackActions.push('ClosePeriod', { helperId: helper.id, period }))
        }
      />
    </Banner>
  );
}
