import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ClosePaymentCaption } from '../../../components/salary/ClosePaymentCaption';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SPACING } from '../../../constants/tokens';
import { sumBy } from '../../../core/collections';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { formatCount } from '../../../core/text';
import { buildSelectionRows } from '../buildSelectionRows';
import type { BatchChoices } from '../useBatchClose';
import { ReviewHeader } from './ReviewHeader';
import { SelectionCheckbox } from './SelectionCheckbox';

interface BatchReviewProps {
  /** Must be memoised. */
  items: readonly OpenReportItem[];
  choices: BatchChoices;
  onChange: (changes: Partial<BatchChoices>) => void;
  onSubmit: (selectedItems: readonly OpenReportItem[]) => Promise<void>;
}

export function BatchReview({
  items,
  choices,
  onChange,
  onSubmit,
}: BatchReviewProps): ReactElement {
  const { excludedHelperIds } = choices;
  const rows = useMemo(() => buildSelectionRows(items), [items]);
  const selectedItems = useMemo(
    () => items.filter((item) => !excludedHelperIds.has(item.helper.id)),
    [items, excludedHelperIds],
  );
  const hasSelection = selectedItems.length > 0;
  const dueAmount = sumBy(selectedItems, (item) => item.paymentStatus.dueAmount);
  const payment = { ...choices.payment, amount: choices.paymentTiming === 'now' ? dueAmount : 0 };
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => (
          <SelectionCheckbox
            row={row}
            excludedHelperIds={excludedHelperIds}
            onChange={(helperIds) => onChange({ excludedHelperIds: helperIds })}
          />
        )}
        ListHeaderComponent={
          <ReviewHeader selectedItems={selectedItems} choices={choices} onChange={onChange} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <ClosePaymentCaption payment={payment} dueAmount={dueAmount} />
        <Button
          label={
            hasSelection
              ? `Close & save ${formatCount(selectedItems.length, 'period')}`
              : 'Select someone to pay'
          }
          icon="lock-closed-outline"
          disabled={!hasSelection}
          onPress={() => onSubmit(selectedItems)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
