import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../constants/tokens';

interface SwipeAreaProps {
  /** `offset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (offset: -1 | 1) => void;
  testID: string;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
/** The share of the finger's movement that the content follows. */
const DRAG_RATIO = 0.15;

/** Detects horizontal swipes and leaves vertical movement to the enclosing scroll view. */
export function SwipeArea({ onSwipe, testID, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const swipeGesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      'worklet';
      offsetX.set(event.translationX * DRAG_RATIO);
    },
    onDeactivate: (event) => {
      'worklet';
      offsetX.set(withTiming(0, { duration: DURATION_MS.short }));
      if (event.canceled || Math.abs(event.translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
