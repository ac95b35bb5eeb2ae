import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/tokens';
import { createStyleHook } from '../../../hooks/createStyleHook';

/** Sets figures apart inside a sheet or dialog, where a card would have the same colour. */
export function SummaryPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
}));
