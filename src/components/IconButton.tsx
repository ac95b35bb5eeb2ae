import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/tokens';
import { useBusyAction } from '../hooks/useBusyAction';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  /** While a returned promise is pending, the button ignores presses. */
  onPress: () => unknown;
  /** Colours the icon and draws a tinted circle behind it. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isBusy, runAction } = useBusyAction(onPress);
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={runAction}
      style={[styles.button, tone && { backgroundColor: colors.tints[tone] }]}
    >
      <Icon name={icon} size="lg" color={disabled ? 'muted' : tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
