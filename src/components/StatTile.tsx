import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
}

const MIN_TILE_WIDTH = 56;

export function StatTile({ label, value, icon, tone = 'primary' }: StatTileProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_TILE_WIDTH * fontScale;
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.tile, { flexBasis, backgroundColor: colors.tints[tone] }]}
    >
      <View style={styles.valueRow}>
        {icon ? <Icon name={icon} size="sm" color={tone} /> : null}
        <Text variant="title" color={tone}>
          {value}
        </Text>
      </View>
      <Text variant="footnoteStrong" color={tone} align="center">
        {label}
      </Text>
    </View>
  );
}

export function StatTileGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.card,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
