import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog as PaperDialog } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';

interface DialogProps {
  title: string;
  message?: string;
  /** Handles the back button and a tap outside. Without it the dialog cannot be dismissed. */
  onClose?: () => void;
  /** Buttons, stacked below the content. */
  actions?: ReactNode;
  children?: ReactNode;
}

const MAX_WIDTH = 400;
const ENTERING_ANIMATION = FadeIn.duration(DURATION_MS.short);

/** Open while it is mounted. For a confirmation without fields, use `useDialogs`. */
export function Dialog({ title, message, onClose, actions, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const size = useDialogSize();

  function dismissDialog(): boolean {
    onClose?.();
    return onClose !== undefined;
  }

  return (
    <Overlay title={title} onDismissalRequest={dismissDialog}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Animated.View entering={ENTERING_ANIMATION} style={styles.viewport}>
          <PaperDialog
            visible
            dismissable={onClose !== undefined}
            onDismiss={onClose}
            style={[styles.dialog, size]}
            testID="dialog"
          >
            <View style={styles.body}>
              <OverlayScrollView>
                <View style={styles.text}>
                  <Text variant="heading" align="center" accessibilityRole="header">
                    {title}
                  </Text>
                  {message ? (
                    <Text color="muted" align="center">
                      {message}
                    </Text>
                  ) : null}
                </View>
                {children}
                {actions ? <View style={styles.actions}>{actions}</View> : null}
              </OverlayScrollView>
            </View>
          </PaperDialog>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Percentages would not work on iOS, where Paper splits the style between two nested views. */
function useDialogSize(): { width: number; maxHeight: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return {
    width: Math.min(width - 2 * SPACING.xl, MAX_WIDTH),
    maxHeight: height - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.sm,
  };
}

const useStyles = createStyleHook((colors) => ({
  viewport: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
  body: { flexShrink: 1, marginBottom: SPACING.xs },
  text: { gap: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
