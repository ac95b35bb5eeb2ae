import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../constants/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function StackHeader({ title, subtitle, trailing }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          variant={subtitle ? 'title' : 'headline'}
          accessibilityRole="header"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1 },
});
