import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { sumBy } from '../../../core/collections';
import { formatDateRange } from '../../../core/dates/formatDate';
import { getCoveredRange } from '../../../core/payslip/coverage';
import { formatNetTotal } from '../../../core/payslip/totals';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { formatCount } from '../../../core/text';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { useServices } from '../../../hooks/useRuntime';
import type { SelectionRow } from '../buildSelectionRows';

interface SelectionCheckboxProps {
  row: SelectionRow;
  excludedHelperIds: ReadonlySet<string>;
  onChange: (excludedHelperIds: ReadonlySet<string>) => void;
}

function describePeriods(items: readonly OpenReportItem[]): string {
  return joinLabels(
    [
      formatDateRange(getCoveredRange(items)),
      items.length > 1 && `${items.length} periods`,
      items.some((item) => item.breakdown.isFinalSettlement) && 'Final settlement',
    ],
    ' · ',
  );
}

function formatUnmarkedDayCount(items: readonly OpenReportItem[]): string | null {
  const dayCount = sumBy(items, (item) => item.breakdown.dayCounts.unmarked);
  return dayCount > 0 ? formatCount(dayCount, 'unmarked day') : null;
}

export function SelectionCheckbox({
  row,
  excludedHelperIds,
  onChange,
}: SelectionCheckboxProps): ReactElement {
  const styles = useStyles();
  const { locale } = useServices();
  const selectedItems = row.items.filter((item) => !excludedHelperIds.has(item.helper.id));
  const isChecked = selectedItems.length === row.items.length;
  const isMixed = !isChecked && selectedItems.length > 0;
  const isHelperRow = row.type === 'helper';
  const amountText = formatNetTotal(isMixed ? selectedItems : row.items, locale);
  const caption = isHelperRow ? describePeriods(row.items) : null;
  const warning = isHelperRow ? formatUnmarkedDayCount(row.items) : null;
  const textColor = selectedItems.length > 0 ? 'text' : 'muted';

  function toggleSelection(): void {
    const helperIds = new Set(excludedHelperIds);
    for (const { helper } of row.items) {
      if (isChecked) helperIds.add(helper.id);
      else helperIds.delete(helper.id);
    }
    onChange(helperIds);
  }

  return (
    <Pressable
      accessibilityRole="checkbox"
      accessibilityLabel={joinLabels([row.label, amountText, caption, warning])}
      aria-checked={isMixed ? 'mixed' : isChecked}
      onPress={toggleSelection}
      style={[styles.row, isHelperRow && styles.helperRow]}
    >
      {selectedItems.length > 0 ? (
        <Icon name={isMixed ? 'remove-circle' : 'checkbox'} size="lg" color="primary" />
      ) : (
        <Icon name="square-outline" size="lg" color="muted" />
      )}
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text
            variant={isHelperRow ? 'bodyStrong' : 'label'}
            color={textColor}
            numberOfLines={2}
            style={styles.title}
          >
            {row.label}
          </Text>
          <Text variant={isHelperRow ? 'bodyStrong' : 'label'} color={textColor}>
            {amountText}
          </Text>
        </View>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="captionStrong" color="warning">
            {warning}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  helperRow: {
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  details: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexBasis: '45%' },
}));
