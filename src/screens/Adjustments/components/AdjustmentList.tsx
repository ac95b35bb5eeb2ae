import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdjustmentCard } from '../../../components/adjustments/AdjustmentCard';
import { useAdjustmentEditor } from '../../../components/adjustments/useAdjustmentEditor';
import { EmptyState } from '../../../components/EmptyState';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { SPACING } from '../../../constants/tokens';
import { listAdjustmentsOpenFirst } from '../../../core/ledger/ledgerLists';
import { useBottomPadding } from '../../../hooks/useBottomPadding';

export function AdjustmentList({ helper, ledger }: HelperLedger): ReactElement {
  const paddingBottom = useBottomPadding();
  const editor = useAdjustmentEditor(helper, ledger);
  const adjustments = useMemo(() => listAdjustmentsOpenFirst(ledger), [ledger]);
  return (
    <>
      <FlashList
        data={adjustments}
        keyExtractor={({ id }) => id}
        getItemType={({ state }) => state}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <AdjustmentCard adjustment={item} helper={helper} onPress={editor.openStatement} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cash-outline"
            title="No adjustments"
            message="Go back to add an advance, a bonus or a deduction."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      />
      {editor.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
