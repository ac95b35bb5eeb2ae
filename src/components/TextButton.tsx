import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/tokens';
import { useBusyAction } from '../hooks/useBusyAction';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  /** While a returned promise is pending, the button is disabled. */
  onPress: () => unknown;
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
}

/** A borderless action for a card, a banner or a heading. */
export function TextButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  const { isBusy, runAction } = useBusyAction(onPress);
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={runAction}
      style={styles.button}
    >
      {icon ? <Icon name={icon} size="sm" color={tone} /> : null}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
