import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { Pressable } from './Pressable';

type PressProps =
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined };

type CardProps = PressProps & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  style,
  testID,
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View testID={testID} style={[styles.card, style]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      testID={testID}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, style]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
