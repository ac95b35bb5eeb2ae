import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShareSheet } from '../../../components/salary/ShareSheet';
import { SPACING } from '../../../constants/tokens';
import { groupByLocation, type SourceGroup } from '../../../core/payslip/groupByLocation';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { getItemKey } from '../../../core/reports/reportItems';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useFilteredHelpers } from '../../../hooks/useFilteredHelpers';
import { useReport } from '../../../hooks/useReport';
import type { ReportFilter } from '../useReportFilter';
import { LocationHeading } from './LocationHeading';
import { ReportHeader } from './ReportHeader';
import { ReportItemCard } from './ReportItemCard';

type ReportRow =
  | { type: 'location'; key: string; group: SourceGroup<ReportItem> }
  | { type: 'item'; key: string; item: ReportItem };

function buildRows(items: readonly ReportItem[]): ReportRow[] {
  const groups = groupByLocation(items);
  return groups.flatMap((group): ReportRow[] => {
    const itemRows = group.sources.map((item): ReportRow => ({
      type: 'item',
      key: getItemKey(item),
      item,
    }));
    return groups.length > 1
      ? [{ type: 'location', key: `location/${group.key}`, group }, ...itemRows]
      : itemRows;
  });
}

export function ReportList({ filter }: { filter: ReportFilter }): ReactElement {
  const listRef = useRef<FlashListRef<ReportRow>>(null);
  useScrollToTop(listRef);
  const paddingBottom = useBottomPadding();
  const helpers = useFilteredHelpers(filter.helperId);
  const report = useReport(helpers, filter.scope);
  const rows = useMemo(() => buildRows(report.value ?? []), [report.value]);
  // Kept outside the rows, which the list recycles.
  const [isExpandedByKey, setIsExpandedByKey] = useState<Record<string, boolean>>({});
  const [sharedItem, setSharedItem] = useState<ReportItem | null>(null);

  // The helper selector and Today's card change the filter while the list can be scrolled down.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow(row: ReportRow): ReactElement {
    if (row.type === 'location') return <LocationHeading group={row.group} />;
    const isExpanded = isExpandedByKey[row.key] ?? rows.length === 1;
    return (
      <ReportItemCard
        item={row.item}
        isExpanded={isExpanded}
        onToggle={() => setIsExpandedByKey({ ...isExpandedByKey, [row.key]: !isExpanded })}
        onShare={() => setSharedItem(row.item)}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
        ListHeaderComponent={<ReportHeader helpers={helpers} filter={filter} report={report} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      />
      {sharedItem ? (
        <ShareSheet sources={[sharedItem]} onClose={() => setSharedItem(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
});
