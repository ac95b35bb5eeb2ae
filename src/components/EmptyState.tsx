import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../constants/colors';
import { OPACITY, SPACING } from '../constants/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** States the user's next action. */
  message: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'muted',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Icon name={icon} size="illustration" color={tone} />
      </View>
      <Text variant="heading" align="center" accessibilityRole="header">
        {title}
      </Text>
      <Text variant="bodySmall" color="muted" align="center">
        {message}
      </Text>
      {action ? <Button {...action} style={styles.button} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 2 * SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
  },
  illustration: { marginBottom: SPACING.sm, opacity: OPACITY.disabled },
  button: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xxl },
});
