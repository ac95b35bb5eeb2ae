import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../constants/tokens';

interface PresenceDotProps {
  color: string;
  isHalfDay: boolean;
}

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

/** Reserves the same height in every cell, for a row of dots and the "+n" below it. */
export function DayMarks({ children }: { children?: ReactNode }): ReactElement {
  return <View style={styles.marks}>{children}</View>;
}

export function PresenceDots({ dots }: { dots: readonly PresenceDotProps[] }): ReactElement {
  const overflowCount = dots.length - MAX_DOT_COUNT;
  return (
    <>
      <View style={styles.dots}>
        {dots.slice(0, MAX_DOT_COUNT).map((dot, index) => (
          <PresenceDot key={index} {...dot} />
        ))}
      </View>
      {overflowCount > 0 ? (
        <Text variant="footnote" color="muted" allowFontScaling={false}>
          +{overflowCount}
        </Text>
      ) : null}
    </>
  );
}

/** A filled dot for a whole day and a ring for a half day. */
export function PresenceDot({ color, isHalfDay }: PresenceDotProps): ReactElement {
  return (
    <View
      testID="presence-dot"
      style={[
        styles.dot,
        { borderColor: color, backgroundColor: isHalfDay ? 'transparent' : color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  marks: { height: 30, alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.xs },
  dots: { flexDirection: 'row', gap: SPACING.xxs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.pill,
  },
});
