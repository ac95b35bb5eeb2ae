import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useDoubleTapDelay } from '../../hooks/useDoubleTapDelay';

/**
 * Covers a new overlay until the user pauses tapping. Otherwise the remaining taps of a rapid
 * sequence would dismiss the overlay or press one of its buttons.
 */
export function RepeatedTapGuard(): ReactElement {
  const [tapCount, setTapCount] = useState(0);
  // A new key restarts the delay.
  return <TouchBlocker key={tapCount} onPress={() => setTapCount(tapCount + 1)} />;
}

function TouchBlocker({ onPress }: { onPress: () => void }): ReactElement | null {
  const isDelayed = useDoubleTapDelay();
  if (!isDelayed) return null;
  return (
    <Pressable
      aria-hidden
      testID="touch-blocker"
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
