import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { buildPayslip } from '../../core/payslip/buildPayslip';
import type { PayslipRow, PayslipSource } from '../../core/payslip/payslip';
import { useServices } from '../../hooks/useRuntime';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { LabelValueRow } from '../LabelValueRow';
import { SalaryDayCounts } from './SalaryDayCounts';

interface SalaryBreakdownProps {
  source: PayslipSource;
  /** For a screen that lists the payments itself. */
  hidesPayments?: boolean;
}

function renderRow({ label, value, detail, isTotal }: PayslipRow, index: number): ReactElement {
  return (
    <Fragment key={index}>
      {isTotal && index > 0 ? <Divider /> : null}
      <LabelValueRow label={label} value={value} caption={detail} />
    </Fragment>
  );
}

/** Draws the payslip of `source` in the app's language, for use inside a card. */
export function SalaryBreakdownRows({ source, hidesPayments }: SalaryBreakdownProps): ReactElement {
  const { locale } = useServices();
  const { dayRows, payRows, netRow, balanceRows, paymentRows } = useMemo(
    () => buildPayslip(source, { employerName: '', locale, language: 'en' }),
    [source, locale],
  );
  return (
    <View style={styles.rows}>
      {dayRows.length > 0 ? <SalaryDayCounts rows={dayRows} /> : null}
      {payRows.map(renderRow)}
      <Divider />
      <LabelValueRow label={netRow.label} value={netRow.value} valueColor="primary" isEmphasized />
      {balanceRows.map(renderRow)}
      {paymentRows.length > 0 && !hidesPayments ? (
        <>
          <Divider />
          {paymentRows.map(renderRow)}
        </>
      ) : null}
    </View>
  );
}

export function SalaryBreakdownCard(props: SalaryBreakdownProps): ReactElement {
  return (
    <Card>
      <SalaryBreakdownRows {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});
