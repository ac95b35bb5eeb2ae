import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import type { Option, OptionValue } from '../option';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

export interface ChoiceOption<Value extends OptionValue> extends Option<Value> {
  /** For an abbreviated `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

interface ChoiceGridProps<Value extends OptionValue> {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  /** No option is selected when it is undefined. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** A row holds fewer options when their labels do not fit. */
  maxColumnCount?: keyof typeof MIN_CELL_WIDTHS;
}

// Just under an equal share, so that rounding cannot wrap the last cell of a row.
const MIN_CELL_WIDTHS = { 3: '33.3%', 4: '24.9%' } as const;

export function ChoiceGrid<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
  maxColumnCount = 3,
}: ChoiceGridProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.grid}
    >
      {options.map(({ tone = 'primary', ...option }) => {
        const isSelected = option.value === value;
        return (
          <View
            key={JSON.stringify(option.value)}
            style={[styles.cell, { minWidth: MIN_CELL_WIDTHS[maxColumnCount] }]}
          >
            <Pressable
              accessibilityRole="radio"
              accessibilityLabel={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.choice,
                isSelected && { borderColor: colors[tone], backgroundColor: colors.tints[tone] },
              ]}
            >
              {option.icon ? <Icon name={option.icon} color={tone} /> : null}
              <Text variant="label" color={isSelected ? tone : 'text'} align="center">
                {option.label}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
}));
