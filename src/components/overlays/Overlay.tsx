import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { type OverlayEntry, pushOverlay, useOverlayStack } from './overlayStack';
import { RepeatedTapGuard } from './RepeatedTapGuard';

interface OverlayProps {
  title: string;
  onDismissalRequest: OverlayEntry['requestDismissal'];
  children: ReactNode;
}

/** A full-screen layer above the navigator. Screen readers reach only the top layer. */
export function Overlay({ title, onDismissalRequest, children }: OverlayProps): ReactElement {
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

  // A Portal is not a native window, so screen readers do not report that it opened.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Portal>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
        <RepeatedTapGuard />
      </View>
    </Portal>
  );
}
