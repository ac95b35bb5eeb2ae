import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import type { RecordCounts } from '../../core/backup/countRecords';
import { joinLabels } from '../joinLabels';
import { SummaryPanel } from '../SummaryPanel';
import { Text, type TextProps } from '../Text';

interface CountColumn {
  title: string;
  counts: RecordCounts;
}

const TABLE_ROWS: { key: keyof RecordCounts; label: string }[] = [
  { key: 'helpers', label: 'Helpers' },
  { key: 'attendanceEntries', label: 'Marked days' },
  { key: 'adjustments', label: 'Adjustments' },
  { key: 'salaryRecords', label: 'Saved records' },
  { key: 'payments', label: 'Payments' },
];

export function RecordCountTable({ columns }: { columns: CountColumn[] }): ReactElement {
  return (
    <SummaryPanel gap={SPACING.xs}>
      <View aria-hidden>
        <TableCells
          values={columns.map(({ title }) => title)}
          variant="footnoteStrong"
          color="muted"
        />
      </View>
      {TABLE_ROWS.map(({ key, label }) => {
        const countsText = joinLabels(
          columns.map(({ title, counts }) => `${title} ${counts[key]}`),
        );
        return (
          <View
            key={key}
            accessible
            accessibilityLabel={`${label}: ${countsText}`}
            style={styles.row}
          >
            <Text variant="bodySmall">{label}</Text>
            <TableCells values={columns.map(({ counts }) => counts[key])} variant="label" />
          </View>
        );
      })}
    </SummaryPanel>
  );
}

function TableCells({
  values,
  ...textProps
}: TextProps & { values: (string | number)[] }): ReactElement {
  return (
    <View style={styles.cells}>
      {values.map((value, index) => (
        <Text
          key={index}
          align="right"
          maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
          style={styles.cell}
          {...textProps}
        >
          {value}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cells: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  cell: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
