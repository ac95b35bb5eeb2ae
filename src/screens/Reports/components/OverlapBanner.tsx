import type { ReactElement } from 'react';

import { OpenPartsBanner } from '../../../components/salary/OpenPartsBanner';
import { formatDateRange } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import { findOverlappingRecord } from '../../../core/ledger/ledger';
import { isDailyPeriod, listOpenParts } from '../../../core/periods/payPeriods';
import type { DateRange, Helper } from '../../../core/schema';
import { formatCount } from '../../../core/text';
import { useAppData, usePeriodContext } from '../../../hooks/useAppData';

interface OverlapBannerProps {
  helpers: readonly Helper[];
  range: DateRange;
  onSelectRange: (range: DateRange) => void;
}

/** Names the first saved record that `range` overlaps and offers that helper's open parts. */
export function OverlapBanner({
  helpers,
  range,
  onSelectRange,
}: OverlapBannerProps): ReactElement | null {
  const ledgers = useAppData((data) => data.ledgers);
  const periodContext = usePeriodContext();
  // Weekly and monthly pay keep their own periods, whatever the range.
  const dailyHelpers = helpers.filter((helper) => isDailyPeriod(helper, range));
  const [overlap, ...otherOverlaps] = dailyHelpers.flatMap((helper) => {
    const ledger = ledgers.get(helper.id);
    const record = ledger && findOverlappingRecord(ledger, range);
    return record ? { helper, record } : [];
  });
  if (!overlap) return null;

  const openParts = listOpenParts(overlap.helper, range, periodContext);
  const periodText = formatDateRange(getPeriodRange(overlap.record));
  const otherHelpersText =
    otherOverlaps.length > 0
      ? `, and ${formatCount(otherOverlaps.length, 'other helper has', 'other helpers have')} closed days too`
      : '';
  return (
    <OpenPartsBanner
      icon="lock-closed"
      title="These dates overlap a saved record"
      message={`${periodText} is already closed for ${overlap.helper.name}${otherHelpersText}. No day is paid twice.`}
      openParts={openParts}
      onSelect={onSelectRange}
    />
  );
}
