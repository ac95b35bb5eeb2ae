import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** With an icon it heads a group of settings or fields; without one it heads a list. */
  icon?: IconName;
  trailing?: ReactNode;
}

export function SectionHeading({ title, icon, trailing }: SectionHeadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      {icon ? <Icon name={icon} color="primary" /> : <ColorDot color={colors.primary} size={8} />}
      <Text
        variant={icon ? 'overline' : 'bodyStrong'}
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
