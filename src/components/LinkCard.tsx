import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, type Tone } from '../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { joinLabels } from './joinLabels';
import { Text } from './Text';

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
}

export function LinkCard({
  icon,
  title,
  subtitle,
  tone = 'primary',
  onPress,
}: LinkCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      accessibilityLabel={joinLabels([title, subtitle])}
      onPress={onPress}
      style={[styles.card, { borderColor: applyAlpha(colors[tone], 'subtle') }]}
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
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderWidth: BORDER_WIDTH.thin,
    borderRadius: RADIUS.hero,
  },
  titles: { flex: 1 },
});
