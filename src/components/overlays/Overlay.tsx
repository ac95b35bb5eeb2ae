import { type ReactElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { pushOverlay, useOverlayStack } from './overlayStack';

/** A full-screen layer above the navigator. Screen readers reach only the top layer. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const overlayId = useId();
  const stack = useOverlayStack();
  const isCovered = useStore(stack, ({ overlayIds }) =>
    overlayIds.slice(0, -1).includes(overlayId),
  );

  // A layout effect runs before the Portal mounts `children`, so it cannot undo their autoFocus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return pushOverlay(stack, overlayId);
  }, [stack, overlayId]);

  return (
    <Portal>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
