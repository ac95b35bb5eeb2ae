import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../../constants/tokens';
import { shiftMonth } from '../../core/dates/calendar';
import type { IsoMonth } from '../../core/schema';
import { type DateLimits, isWithinLimits } from './dateLimits';

interface MonthSwipeAreaProps extends DateLimits {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
/** The ratio of the content's offset to the gesture's `translationX`. */
const DRAG_RATIO = 0.15;

/** Changes the month on a horizontal swipe, and leaves vertical movement to scroll views. */
export function MonthSwipeArea({
  month,
  onChange,
  style,
  children,
  ...limits
}: MonthSwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function stepMonth(monthCount: number): void {
    const newMonth = shiftMonth(month, monthCount);
    if (isWithinLimits(newMonth, limits)) onChange(newMonth);
  }

  const swipeGesture = usePanGesture({
    testID: 'month-swipe',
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
      scheduleOnRN(stepMonth, event.translationX < 0 ? 1 : -1);
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
