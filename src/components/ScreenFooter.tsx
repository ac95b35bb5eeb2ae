import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, SPACING } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';

interface ScreenFooterProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

/** Holds a stack screen's main action above the bottom inset, or above the keyboard when it is open. */
export function ScreenFooter({ children, onLayout }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
