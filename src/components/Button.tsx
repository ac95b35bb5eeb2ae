import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ForegroundColor } from '../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { useBusyAction } from '../hooks/useBusyAction';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  dashed: 'primary',
  cancel: 'muted',
  destructive: 'danger',
} satisfies Record<string, ForegroundColor>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isBusy, runAction } = useBusyAction(onPress);
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={runAction}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[labelColor]} /> : null}
      {icon && !isBusy ? <Icon name={icon} color={labelColor} /> : null}
      <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH.thick,
    borderStyle: 'solid',
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  secondary: { borderColor: colors.primary },
  dashed: { borderColor: colors.primary, borderStyle: 'dashed' },
  cancel: { borderColor: colors.outline, borderStyle: 'dashed' },
  destructive: { borderColor: colors.danger },
}));
