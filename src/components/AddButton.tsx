import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ADD_BUTTON_SIZE, BORDER_WIDTH, DURATION_MS, SPACING } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useRuntime } from '../hooks/useRuntime';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface AddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** The upward offset that keeps the button above a two-line toast. */
const TOAST_OFFSET = 76;

/** Absolutely positioned over a list, which must add `ADD_BUTTON_SIZE` to its bottom padding. */
export function AddButton({ accessibilityLabel, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomPadding() - SPACING.lg;
  const hasToast = useStore(useRuntime().toastStore, (state) => state.toast !== null);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(hasToast ? -TOAST_OFFSET : 0, { duration: DURATION_MS.short }) },
    ],
  }));
  return (
    <Animated.View style={[styles.container, { bottom }, offsetStyle]}>
      <Pressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
        <Icon name="add" size="xl" color="primary" />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { position: 'absolute', right: SPACING.xl },
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.thick,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: colors.background,
  },
}));
