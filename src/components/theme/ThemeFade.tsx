import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';

/** After a theme change, covers the app with the previous background and fades it out. */
export function ThemeFade(): ReactElement | null {
  const { background } = useTheme().colors;
  const [backgrounds, setBackgrounds] = useState({ previous: background, latest: background });
  if (backgrounds.latest !== background) {
    setBackgrounds({ previous: backgrounds.latest, latest: background });
  }

  if (backgrounds.previous === backgrounds.latest) return null;
  return <FadingLayer key={backgrounds.previous} backgroundColor={backgrounds.previous} />;
}

function FadingLayer({ backgroundColor }: { backgroundColor: string }): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, { duration: DURATION_MS.medium, easing: Easing.out(Easing.cubic) }));
  }, [opacity]);

  return <Animated.View style={[styles.layer, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
