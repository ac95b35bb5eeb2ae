import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface OptionRowProps {
  label: string;
  caption?: string;
  dotColor?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  caption,
  dotColor,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={joinLabels([label, caption])}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {dotColor ? <ColorDot color={dotColor} /> : null}
      <View style={styles.labels}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={2}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {isSelected ? <Icon name="checkmark" color="primary" /> : null}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.tints.primary },
  labels: { flex: 1 },
}));
