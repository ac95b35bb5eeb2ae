import { type ReactElement, type ReactNode, useEffectEvent, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { type OverlayEntry, pushOverlay, useOverlayStack } from './overlayStack';
import { RepeatedTapGuard } from './RepeatedTapGuard';

interface OverlayProps {
  onDismissalRequest: OverlayEntry['requestDismissal'];
  children: ReactNode;
}

/** A full-screen layer above the navigator. Screen readers reach only the top layer. */
export function Overlay({ onDismissalRequest, children }: OverlayProps): ReactElement {
  const id = useId();
  const stack = useOverlayStack();
  const isCovered = useStore(stack, ({ overlays }) =>
    overlays.slice(0, -1).some((overlay) => overlay.id === id),
  );
  const handleDismissalRequest = useEffectEvent(onDismissalRequest);

  // A layout effect runs before the Portal mounts `children`, so it cannot undo their autoFocus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return pushOverlay(stack, { id, requestDismissal: () => handleDismissalRequest() });
  }, [stack, id]);

  return (
    <Portal>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
        <RepeatedTapGuard />
      </View>
    </Portal>
  );
}
