import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorDot } from '../../../components/ColorDot';
import { Icon } from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import { Pressable } from '../../../components/Pressable';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/tokens';
import type { HelperColor } from '../../../core/helpers/helperColors';
import { createStyleHook } from '../../../hooks/createStyleHook';

interface ColorSwatchProps {
  color: HelperColor;
  /** Set when the colour cannot be chosen because that helper has it. */
  ownerName: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

const SWATCH_SIZE = 36;
const DISABLED_SWATCH_SIZE = 14;

export function ColorSwatch({
  color,
  ownerName,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  const isDisabled = ownerName !== undefined && !isSelected;
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={joinLabels([color.name, isDisabled && `taken by ${ownerName}`])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <ColorDot color={color.hex} size={isDisabled ? DISABLED_SWATCH_SIZE : SWATCH_SIZE} />
      </View>
      {isSelected ? (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size="lg" color="onPrimary" />
        </View>
      ) : null}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Slightly under a sixth, so that rounding never wraps the sixth swatch of a row.
  target: { width: '16%', flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: SPACING.xxs,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  selectedRing: { borderColor: colors.text },
  checkmark: { position: 'absolute' },
}));
