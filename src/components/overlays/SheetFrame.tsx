import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS, RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';

interface SheetFrameProps {
  /** Dragging it down dismisses the sheet. */
  header: ReactNode;
  children: ReactNode;
  /** Handles the drag, a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: DURATION_MS.medium, easing: Easing.out(Easing.cubic) };
const EXITING_ANIMATION = FadeOut.duration(DURATION_MS.short);

/** The scrim, motion, gestures and keyboard avoidance of a `BottomSheet`. */
export function SheetFrame({ header, children, onDismiss }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  useBackButton(onDismiss);

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: (event) => {
      'worklet';
      offsetY.set(Math.max(event.translationY, 0));
    },
    onDeactivate: (event) => {
      'worklet';
      // `offsetY` always resets, because the user can cancel the confirmation of `onDismiss`.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      const isDismissal =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissal && !event.canceled) scheduleOnRN(onDismiss);
    },
  });

  return (
    <Animated.View exiting={EXITING_ANIMATION} style={StyleSheet.absoluteFill}>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable testID="sheet-scrim" onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.viewport, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Animated.View
          testID="sheet"
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** BackHandler calls the newest listener first, so subscribing once per mount keeps the z-order. */
function useBackButton(onPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

const useStyles = createStyleHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  viewport: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
