import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface CheckboxProps {
  label: string;
  caption?: string;
  /** Leaves `label` to screen readers, for a box beside a row that has its own text. */
  isLabelHidden?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  caption,
  isLabelHidden,
  value,
  onChange,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      accessibilityHint={caption}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size="lg"
        color={value ? 'primary' : 'muted'}
      />
      {isLabelHidden ? null : (
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {caption ? (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          ) : null}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
