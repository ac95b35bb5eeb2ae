import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';

/** Lays out `TextButton` actions below the content that they act on. */
export function TextButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // A TextButton's touch target already includes vertical space.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
});
