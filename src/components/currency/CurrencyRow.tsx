import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import type { Currency } from '../../core/money/currencies';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_TILE_SIZE } from '../IconTile';
import { Pressable, type PressableProps } from '../Pressable';
import { Text } from '../Text';

interface CurrencyRowProps extends Omit<PressableProps, 'children'> {
  currency: Currency;
  trailing: ReactNode;
}

const MAX_LARGE_SYMBOL_LENGTH = 2;

export function CurrencyRow({
  currency,
  trailing,
  style,
  ...pressableProps
}: CurrencyRowProps): ReactElement {
  const styles = useStyles();
  const { code, name, symbol } = currency;
  return (
    <Pressable style={[styles.row, style]} {...pressableProps}>
      <View style={styles.symbolTile}>
        <Text
          variant={symbol.length > MAX_LARGE_SYMBOL_LENGTH ? 'footnoteStrong' : 'heading'}
          color="primary"
          maxFontSizeMultiplier={1}
        >
          {symbol}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{code}</Text>
        <Text variant="caption" color="muted">
          {name}
        </Text>
      </View>
      {trailing}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  symbolTile: {
    minWidth: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  labels: { flex: 1 },
}));
