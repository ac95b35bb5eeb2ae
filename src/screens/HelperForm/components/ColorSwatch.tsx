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
const TAKEN_SWATCH_SIZE = 14;

export function ColorSwatch({
  color,
  ownerName,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  const isTaken = ownerName !== undefined && !isSelected;
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={joinLabels([color.name, isTaken && `taken by ${ownerName}`])}
      aria-checked={isSelected}
      disabled={isTaken}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <ColorDot color={color.hex} size={isTaken ? TAKEN_SWATCH_SIZE : SWATCH_SIZE} />
      </View>
      {isSelected ? (
        <View style={styles.tick}>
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
  tick: { position: 'absolute' },
}));
