import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../constants/tokens';
import { TEXT_VARIANTS } from '../../constants/typography';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useRuntime } from '../../hooks/useRuntime';
import { dismissToast } from '../../state/toast';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useHasOverlay } from './overlayStack';

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const toast = useStore(runtime.toastStore, (state) => state.toast);
  const hasOverlay = useHasOverlay();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // Snackbar is a live region, which iOS does not support.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;

  const isError = toast.tone === 'error';
  // At the bottom, the toast would cover a sheet's controls or be covered by the keyboard.
  const position =
    hasOverlay || isKeyboardVisible
      ? { top: insets.top, bottom: 'auto' as const }
      : { bottom: TAB_BAR_HEIGHT };
  return (
    <Snackbar
      // Snackbar does not restart its timer when its message changes.
      key={toast.id}
      testID="toast"
      visible
      duration={isError || toast.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      onDismiss={() => dismissToast(runtime, toast.id)}
      action={
        toast.action && {
          ...toast.action,
          style: styles.action,
          contentStyle: styles.actionContent,
          labelStyle: TEXT_VARIANTS.label,
        }
      }
      icon="close"
      iconAccessibilityLabel="Dismiss message"
      onIconPress={() => dismissToast(runtime, toast.id)}
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={position}
      style={[styles.toast, isError && styles.errorToast]}
    >
      <View style={styles.content}>
        {isError ? <Icon name="alert-circle" color="danger" /> : null}
        <Text variant="bodySmall" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </Snackbar>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    marginHorizontal: SPACING.lg,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
  },
  errorToast: { borderColor: colors.danger },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
  action: { marginRight: 0 },
  actionContent: { minHeight: MIN_TOUCH_SIZE },
}));
