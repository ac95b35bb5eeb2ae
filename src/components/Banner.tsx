import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha } from '../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  /** `TextButton` actions, shown below the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const toneStyle = {
    backgroundColor: colors.tints[tone],
    borderColor: applyAlpha(colors[tone], 'subtle'),
  };
  return (
    <View style={[styles.banner, toneStyle]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        <View
          accessible
          accessibilityRole={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodySmall">{message}</Text>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH.thin,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1 },
  // A TextButton's touch target already includes vertical space, which replaces the padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginBottom: -SPACING.md,
  },
});
