import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/tokens';
import { TEXT_VARIANTS } from '../constants/typography';
import { Card } from './Card';
import { Text } from './Text';

interface HeroCardProps {
  title: string;
  figure: string;
  figureColor?: ForegroundColor;
  caption?: string;
  children?: ReactNode;
  testID?: string;
}

/** The number of characters that fit at the full font size on a screen 320 dp wide. */
const FULL_SIZE_FIGURE_LENGTH = 10;

export function HeroCard({
  title,
  figure,
  figureColor = 'primary',
  caption,
  children,
  testID,
}: HeroCardProps): ReactElement {
  const fontSize =
    TEXT_VARIANTS.figure.fontSize * Math.min(1, FULL_SIZE_FIGURE_LENGTH / figure.length);
  return (
    <Card testID={testID} style={styles.card}>
      <View accessible style={styles.summary}>
        <Text variant="label" color="muted" align="center">
          {title}
        </Text>
        <Text
          variant="figure"
          color={figureColor}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize }}
        >
          {figure}
        </Text>
        {caption ? (
          <Text variant="bodySmall" color="muted" align="center">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  summary: { gap: SPACING.xxs, paddingVertical: SPACING.xs },
});
