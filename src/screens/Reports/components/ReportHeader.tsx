import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadFallback } from '../../../components/LoadFallback';
import { UnmarkedDaysBanner } from '../../../components/salary/UnmarkedDaysBanner';
import { SPACING } from '../../../constants/tokens';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { isOpenItem } from '../../../core/reports/reportItems';
import type { Helper } from '../../../core/schema';
import type { Loadable } from '../../../hooks/useStoredData';
import type { ReportFilter } from '../useReportFilter';
import { OverlapBanner } from './OverlapBanner';
import { ReportControls } from './ReportControls';
import { ReportEmptyState } from './ReportEmptyState';
import { ReportShareSheet } from './ReportShareSheet';
import { ReportSummary } from './ReportSummary';
import { SavedRecordsLink } from './SavedRecordsLink';

interface ReportHeaderProps {
  helpers: readonly Helper[];
  filter: ReportFilter;
  report: Loadable<ReportItem[]>;
}

/** Everything above the report's list of periods. */
export function ReportHeader({ helpers, filter, report }: ReportHeaderProps): ReactElement {
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { periodMode, dateRange, updateFilter } = filter;
  const items = report.value;
  return (
    <View style={styles.header}>
      <ReportControls filter={filter} />
      {items === null ? (
        <LoadFallback loadState={report} />
      ) : (
        <>
          {periodMode === 'dates' ? (
            <OverlapBanner
              helpers={helpers}
              range={dateRange}
              onSelectRange={(range) => updateFilter({ dateRange: range })}
            />
          ) : null}
          {items.length > 0 ? (
            <ReportSummary
              items={items}
              filter={filter}
              onShare={() => setIsShareSheetOpen(true)}
            />
          ) : (
            <ReportEmptyState periodMode={periodMode} />
          )}
          <UnmarkedDaysBanner items={items.filter(isOpenItem)} />
          <SavedRecordsLink helperId={filter.helperId} />
          {isShareSheetOpen && items.length > 0 ? (
            <ReportShareSheet
              items={items}
              filter={filter}
              onClose={() => setIsShareSheetOpen(false)}
            />
          ) : null}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
});
