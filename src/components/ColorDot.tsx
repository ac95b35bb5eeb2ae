import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 12 }: ColorDotProps): ReactElement {
  return (
    <View
      testID="color-dot"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }}
    />
  );
}
