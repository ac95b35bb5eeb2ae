import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import type { RecordCounts } from '../../core/backup/countRecords';
import { createStyleHook } from '../../hooks/createStyleHook';
import { joinLabels } from '../joinLabels';
import { Text, type TextProps } from '../Text';

interface RecordCountTableProps {
  backupCounts: RecordCounts;
  /** Null when the stored data is unreadable. */
  currentCounts: RecordCounts | null;
}

const ROWS: { key: keyof RecordCounts; label: string }[] = [
  { key: 'helpers', label: 'Helpers' },
  { key: 'attendanceEntries', label: 'Marked days' },
  { key: 'adjustments', label: 'Adjustments' },
  { key: 'salaryRecords', label: 'Salary records' },
  { key: 'payments', label: 'Payments' },
];

export function RecordCountTable({
  backupCounts,
  currentCounts,
}: RecordCountTableProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.cells}>
        {currentCounts ? (
          <Cell variant="footnoteStrong" color="muted">
            Now
          </Cell>
        ) : null}
        <Cell variant="footnoteStrong" color="primary">
          Backup
        </Cell>
      </View>
      {ROWS.map(({ key, label }) => (
        <View
          key={key}
          accessible
          accessibilityLabel={joinLabels([
            `${label}: ${backupCounts[key]} in the backup`,
            currentCounts && `${currentCounts[key]} now`,
          ])}
          style={styles.row}
        >
          <Text variant="bodySmall">{label}</Text>
          <View style={styles.cells}>
            {currentCounts ? (
              <Cell variant="bodySmall" color="muted">
                {currentCounts[key]}
              </Cell>
            ) : null}
            <Cell variant="label">{backupCounts[key]}</Cell>
          </View>
        </View>
      ))}
    </View>
  );
}

function Cell(textProps: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      align="right"
      maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
      style={styles.cell}
      {...textProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  table: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cells: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  cell: { minWidth: 52, fontVariant: ['tabular-nums'] },
}));
