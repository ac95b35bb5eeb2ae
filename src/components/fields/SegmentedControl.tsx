import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import { createStyleHook } from '../../hooks/createStyleHook';
import type { Option, OptionValue } from '../option';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface SegmentedControlProps<Value extends OptionValue> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'text'}
                align="center"
                // At most one line per word, so a word that is too wide shrinks instead of breaking.
                numberOfLines={option.label.split(' ').length}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.border },
  target: { flex: 1, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.border,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: SHADOW.card },
  // A fixed line height does not shrink with the font, so iOS might never find a size that fits.
  label: { lineHeight: undefined },
}));
