import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';

interface SummaryPanelProps {
  gap?: number;
  children: ReactNode;
}

/** Groups rows inside a card, sheet or dialog, where a nested `Card` would have the same colour. */
export function SummaryPanel({ gap = SPACING.sm, children }: SummaryPanelProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, { gap }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
}));
