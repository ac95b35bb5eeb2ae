import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '../constants/colors';
import { SPACING } from '../constants/tokens';
import { joinLabels } from './joinLabels';
import { Text } from './Text';

interface LabelValueRowProps {
  label: string;
  value: string;
  caption?: string;
  valueColor?: ForegroundColor;
  /** For a total. */
  isEmphasized?: boolean;
}

/** A value that does not fit beside its label moves to the next line. It is never truncated. */
export function LabelValueRow({
  label,
  value,
  caption,
  valueColor,
  isEmphasized,
}: LabelValueRowProps): ReactElement {
  return (
    <View accessible accessibilityLabel={joinLabels([`${label}: ${value}`, caption])}>
      <View style={styles.row}>
        <Text variant={isEmphasized ? 'heading' : 'body'} style={styles.label}>
          {label}
        </Text>
        <Text
          variant={isEmphasized ? 'heading' : 'bodyStrong'}
          color={valueColor}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexBasis: '40%' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
