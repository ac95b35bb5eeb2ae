import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="bodySmall" color="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: 2 * SPACING.xxl },
});
