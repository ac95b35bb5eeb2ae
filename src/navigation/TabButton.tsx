import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '../components/Icon';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { BORDER_WIDTH, DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../constants/typography';
import { createStyleHook } from '../hooks/createStyleHook';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_LABEL_WIDTH = 96;

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const progress = useDerivedValue(() =>
    withTiming(isSelected ? 1 : 0, { duration: DURATION_MS.short }),
  );
  const outlineStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    maxWidth: progress.get() * MAX_LABEL_WIDTH,
  }));

  return (
    <Pressable
      accessibilityRole="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Icon name={icon} size="lg" color={isSelected ? 'primary' : 'muted'} />
      <Animated.View aria-hidden style={[styles.labelClip, labelStyle]}>
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.thick,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  labelClip: { flexShrink: 1, overflow: 'hidden' },
  label: { paddingLeft: SPACING.xs + SPACING.xxs },
}));
