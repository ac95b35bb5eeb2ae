import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { STATUS_PRESENTATIONS } from '../../constants/dayStatuses';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import type { DisplayStatus } from '../../core/attendance/roster';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface StatusChipProps {
  /** Precedes the status in the accessibility label, such as the helper's name. */
  labelPrefix: string;
  status: DisplayStatus;
  isClosed: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function StatusChip({
  labelPrefix,
  status,
  isClosed,
  onPress,
  onLongPress,
}: StatusChipProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = STATUS_PRESENTATIONS[status];
  const toneStyle: ViewStyle =
    tone === 'muted'
      ? { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.surface }
      : { borderStyle: 'solid', borderColor: colors[tone], backgroundColor: colors.tints[tone] };
  return (
    <Pressable
      accessibilityLabel={joinLabels([`${labelPrefix}: ${label}`, isClosed && 'pay closed'])}
      accessibilityHint="Changes to the next status"
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <View style={[styles.chip, toneStyle]}>
        <Icon name={icon} size="sm" color={tone} />
        <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  chip: {
    minWidth: 108,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH.thin,
    borderRadius: RADIUS.field,
  },
});
