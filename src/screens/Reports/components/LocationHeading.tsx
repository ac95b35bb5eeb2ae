import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import type { SourceGroup } from '../../../core/payslip/groupByLocation';
import { formatNetTotal } from '../../../core/payslip/totals';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { useServices } from '../../../hooks/useRuntime';

export function LocationHeading({ group }: { group: SourceGroup<ReportItem> }): ReactElement {
  const totalText = formatNetTotal(group.sources, useServices().locale);
  return (
    <View accessible accessibilityRole="header" accessibilityLabel={`${group.title}: ${totalText}`}>
      <SectionHeading
        title={group.title}
        trailing={
          <Text variant="label" color="muted" align="right" style={styles.total}>
            {totalText}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { maxWidth: '60%' },
});
