import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import type { RecordCounts } from '../../core/backup/countRecords';
import { createStyleHook } from '../../hooks/createStyleHook';
import { joinLabels } from '../joinLabels';
import { Text, type TextProps } from '../Text';

interface CountColumn {
  title: string;
  counts: RecordCounts;
}

const ROWS: { key: keyof RecordCounts; label: string }[] = [
  { key: 'helpers', label: 'Helpers' },
  { key: 'attendanceEntries', label: 'Marked days' },
  { key: 'adjustments', label: 'Adjustments' },
  { key: 'salaryRecords', label: 'Saved records' },
  { key: 'payments', label: 'Payments' },
];

export function RecordCountTable({ columns }: { columns: CountColumn[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden>
        <Cells values={columns.map(({ title }) => title)} variant="footnoteStrong" color="muted" />
      </View>
      {ROWS.map(({ key, label }) => {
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
            <Cells values={columns.map(({ counts }) => counts[key])} variant="label" />
          </View>
        );
      })}
    </View>
  );
}

function Cells({
  values,
  ...textProps
}: TextProps & { values: (string | number)[] }): ReactElement {
  const styles = useStyles();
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

const useStyles = createStyleHook((colors) => ({
  table: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cells: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  cell: { minWidth: 52, fontVariant: ['tabular-nums'] },
}));
