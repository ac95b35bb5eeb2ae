import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import { getDayOfMonth } from '../../core/dates/calendar';
import { formatDate } from '../../core/dates/formatDate';
import type { IsoDate } from '../../core/schema';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTheme } from '../../hooks/useTheme';
import { joinLabels } from '../joinLabels';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

export interface DayDecoration {
  /** Drawn below the day number. Give every day content of one height to keep the numbers aligned. */
  content?: ReactNode;
  /** Tints the cell. */
  tone?: Tone;
  /** What `content` and `tone` mean, for screen readers. */
  description?: string;
}

interface DayCellProps extends DayDecoration {
  date: IsoDate;
  isCurrentDate: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: (date: IsoDate) => void;
}

export function DayCell({
  date,
  isCurrentDate,
  isSelected,
  disabled,
  onPress,
  content,
  tone,
  description,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      accessibilityLabel={joinLabels([
        formatDate(date, 'full'),
        isCurrentDate && 'today',
        description,
      ])}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          tone && { backgroundColor: colors.tints[tone] },
          disabled && styles.disabledCell,
          isCurrentDate && styles.currentCell,
          isSelected && styles.selectedCell,
        ]}
      >
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
        {content}
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { flex: 1 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1.5,
    paddingVertical: SPACING.xxs,
    borderWidth: BORDER_WIDTH.thick,
    borderStyle: 'solid',
    borderColor: 'transparent',
    borderRadius: RADIUS.tag,
    backgroundColor: colors.tints.muted,
  },
  disabledCell: { backgroundColor: 'transparent' },
  currentCell: { borderStyle: 'dashed', borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primary },
}));
