import { type ReactElement, useState } from 'react';
import { Chip } from 'react-native-paper';

import { BORDER_WIDTH, OPACITY, RADIUS, SPACING } from '../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';
import { createStyleHook } from '../hooks/createStyleHook';
import { ColorDot } from './ColorDot';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotColor?: string;
}

/** Extends the chip's 35 dp to the minimum touch height. */
const HIT_SLOP = { top: SPACING.sm, bottom: SPACING.sm };

export function FilterChip({
  label,
  isSelected,
  onPress,
  dotColor,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Chip
      compact
      accessibilityLabel={label}
      selected={isSelected}
      showSelectedCheck={false}
      icon={dotColor ? () => <ColorDot color={dotColor} size={10} /> : undefined}
      hitSlop={HIT_SLOP}
      rippleColor="transparent"
      maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.chip, isSelected && styles.selectedChip, isPressed && styles.pressedChip]}
      textStyle={[styles.label, isSelected && styles.selectedLabel]}
    >
      {label}
    </Chip>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    maxWidth: 220,
    marginVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  pressedChip: { opacity: OPACITY.pressed },
  label: { ...TEXT_VARIANTS.label, color: colors.muted },
  selectedLabel: { color: colors.primary },
}));
