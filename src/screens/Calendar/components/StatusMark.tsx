import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyAlpha } from '../../../constants/colors';
import { BORDER_WIDTH, RADIUS } from '../../../constants/tokens';
import type { DisplayStatus } from '../../../core/attendance/roster';
import { createStyleHook } from '../../../hooks/createStyleHook';

export const MARK_HEIGHT = 18;
const MARK_WIDTH = 6;
const BAR = { width: MARK_WIDTH, height: MARK_HEIGHT, borderRadius: 2 };
const SQUARE = { width: MARK_WIDTH, height: MARK_WIDTH };

/** A grid column is too narrow for an icon, so each status has its own shape and colour. */
export function StatusMark({ status }: { status: DisplayStatus }): ReactElement {
  const styles = useStyles();
  return <View style={styles[status]} />;
}

const useStyles = createStyleHook((colors) => ({
  // Translucent, so that the other statuses have more contrast in a mostly present month.
  present: { ...BAR, backgroundColor: applyAlpha(colors.success, 'medium') },
  halfDay: {
    ...BAR,
    height: MARK_HEIGHT / 2,
    marginTop: MARK_HEIGHT / 2,
    backgroundColor: colors.primary,
  },
  absent: { ...BAR, backgroundColor: colors.danger },
  leave: { ...SQUARE, borderRadius: RADIUS.pill, backgroundColor: colors.warning },
  holiday: { ...SQUARE, transform: [{ rotate: '45deg' }], backgroundColor: colors.secondary },
  weeklyOff: { ...BAR, height: 2, backgroundColor: colors.outline },
  unmarked: { ...BAR, borderWidth: BORDER_WIDTH.thin, borderColor: colors.outline },
  notEmployed: { width: 3, height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
