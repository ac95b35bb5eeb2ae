import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { SavedRecordCard } from '../../../components/salary/SavedRecordCard';
import { SectionHeading } from '../../../components/SectionHeading';
import { SPACING } from '../../../constants/tokens';
import type { SavedRecordItem } from '../../../core/reports/savedRecords';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { DuePaymentsCard } from './DuePaymentsCard';

interface SavedRecordListProps {
  items: readonly SavedRecordItem[];
  showsHelperNames: boolean;
}

/** A string is a section heading. */
type Row = string | SavedRecordItem;

function buildSection(heading: string, items: readonly SavedRecordItem[]): Row[] {
  return items.length > 0 ? [heading, ...items] : [];
}

export function SavedRecordList({ items, showsHelperNames }: SavedRecordListProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const dueItems = useMemo(() => items.filter((item) => item.paymentStatus.dueAmount > 0), [items]);
  const rows = useMemo(() => {
    const paidItems = items.filter((item) => item.paymentStatus.dueAmount === 0);
    return [...buildSection('To pay', dueItems), ...buildSection('Paid', paidItems)];
  }, [items, dueItems]);

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <SectionHeading title={row} />;
    const title = showsHelperNames ? row.helper.name : undefined;
    return <SavedRecordCard title={title} record={row.record} paymentStatus={row.paymentStatus} />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.record.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
      ListHeaderComponent={dueItems.length > 0 ? <DuePaymentsCard dueItems={dueItems} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          title="No saved records"
          message="Close a pay period in Reports and it is kept here."
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
});
