import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkCard } from '../../../components/LinkCard';
import { formatDateRange } from '../../../core/dates/formatDate';
import { describeHelpers, getEnclosingRange } from '../../../core/payslip/coverage';
import { useDueRanges } from '../../../hooks/useReportPeriods';

/** Links to the report of the periods that have ended unclosed. Renders nothing without any. */
export function PayDueCard(): ReactElement | null {
  const navigation = useNavigation();
  const helperPeriods = useDueRanges().value ?? [];
  const dueHelperPeriods = helperPeriods.filter(({ periods }) => periods.length > 0);
  if (dueHelperPeriods.length === 0) return null;

  const dueHelpers = dueHelperPeriods.map(({ helper }) => helper);
  const range = getEnclosingRange(dueHelperPeriods.flatMap(({ periods }) => periods));
  return (
    <LinkCard
      icon="wallet-outline"
      title="Pay due"
      subtitle={`${formatDateRange(range)} · ${describeHelpers(dueHelpers)}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Reports', params: { scope: 'due' } })}
    />
  );
}
