import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { PayslipRow } from '../../core/payslip/payslip';
import { joinLabels } from '../joinLabels';
import { SummaryPanel } from '../SummaryPanel';
import { Text } from '../Text';

/** The payable and unpaid days of a payslip, each total above its kinds of day. */
export function SalaryDayCounts({ rows }: { rows: readonly PayslipRow[] }): ReactElement {
  return (
    <SummaryPanel gap={SPACING.xxs}>
      {rows.map(({ label, value, detail, isTotal }, index) => {
        const variant = isTotal ? 'label' : 'caption';
        const color = isTotal ? 'text' : 'muted';
        return (
          <View
            key={index}
            accessible
            accessibilityLabel={joinLabels([`${label}: ${value}`, detail])}
            style={[styles.row, isTotal && index > 0 && styles.laterTotalRow]}
          >
            <Text variant={variant} color={color} style={styles.label}>
              {joinLabels([label, detail], ' · ')}
            </Text>
            <Text variant={variant} color={color}>
              {value}
            </Text>
          </View>
        );
      })}
    </SummaryPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  laterTotalRow: { marginTop: SPACING.sm },
  label: { flex: 1 },
});
