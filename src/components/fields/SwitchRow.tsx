import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 20;
const THUMB_INSET = 5;
const CHECKED_THUMB_OFFSET = 22;

export function SwitchRow({ label, caption, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? CHECKED_THUMB_OFFSET : 0, { duration: DURATION_MS.short }) },
    ],
  }));
  return (
    <Pressable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: THUMB_SIZE + CHECKED_THUMB_OFFSET + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
