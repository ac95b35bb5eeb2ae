import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { formatDate } from '../core/dates/formatDate';
import type { IsoDate } from '../core/schema';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface DatedCardProps {
  date: IsoDate;
  title: string;
  caption?: string;
  value?: string;
  tone?: Tone;
  /** Applies to the top row only, so that screen readers can reach the controls in `children`. */
  onPress?: () => void;
  children?: ReactNode;
}

export function DatedCard({
  date,
  title,
  caption,
  value,
  tone = 'primary',
  onPress,
  children,
}: DatedCardProps): ReactElement {
  const { colors } = useTheme();
  const accessibilityLabel = joinLabels([title, value, caption, formatDate(date)]);
  const summary = (
    <>
      <View style={[styles.dateTile, { backgroundColor: colors.tints[tone] }]}>
        <Text variant="bodyStrong" color={tone}>
          {formatDate(date, 'day')}
        </Text>
        <Text variant="footnoteStrong" color={tone} style={styles.month}>
          {formatDate(date, 'shortMonth')}
        </Text>
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {value ? <Text variant="bodyStrong">{value}</Text> : null}
        </View>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <Card>
      {onPress ? (
        <Pressable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          hitSlop={SPACING.md}
          style={styles.summary}
        >
          {summary}
          <Icon name="chevron-forward" size="sm" color="muted" />
        </Pressable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={styles.summary}>
          {summary}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  dateTile: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  month: { marginTop: -SPACING.xxs, textTransform: 'uppercase' },
  details: { flex: 1, gap: SPACING.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
