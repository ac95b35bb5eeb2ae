import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TwoColumnRowProps {
  gap: number;
  children: ReactNode;
}

/** Lays out two children side by side, or stacks them when their content does not fit. */
export function TwoColumnRow({ gap, children }: TwoColumnRowProps): ReactElement {
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) =>
        child ? <View style={styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
