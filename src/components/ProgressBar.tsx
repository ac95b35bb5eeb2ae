import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Tone } from '../constants/colors';
import { DURATION_MS, RADIUS } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

const FILL_TIMING = { duration: DURATION_MS.long, easing: Easing.out(Easing.exp) };

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, FILL_TIMING),
  }));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
