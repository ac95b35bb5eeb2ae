import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, type Tone } from '../constants/colors';
import { BORDER_WIDTH, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { joinLabels } from './joinLabels';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
  /** A second control, which replaces the chevron. */
  trailing?: ReactElement;
}

export function LinkCard({
  icon,
  title,
  subtitle,
  tone = 'primary',
  onPress,
  trailing,
}: LinkCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: applyAlpha(colors[tone], 'subtle') }]}>
      <Pressable
        accessibilityLabel={joinLabels([title, subtitle])}
        onPress={onPress}
        style={styles.link}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? null : <Icon name="chevron-forward" color="muted" />}
      </Pressable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    borderWidth: BORDER_WIDTH.thin,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  titles: { flex: 1 },
});
