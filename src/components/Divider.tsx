import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyAlpha } from '../constants/colors';
import { BORDER_WIDTH } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';

export function Divider({ indent = 0 }: { indent?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: indent }]} />;
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: BORDER_WIDTH.thin, backgroundColor: applyAlpha(colors.border, 'strong') },
}));
