import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { RequestChoiceContext } from '../../hooks/useDialogs';
import { ChoiceDialog } from './ChoiceDialog';
import { createOverlayStack, OverlayStackContext, useHasOverlay } from './overlayStack';
import { ToastHost } from './ToastHost';
import { usePendingChoice } from './usePendingChoice';

/**
 * Draws sheets and dialogs above `children`, and the toast above all of them. The content of a
 * sheet or dialog can read only the contexts that are provided above this component.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [stack] = useState(createOverlayStack);
  const { pendingChoice, requestChoice } = usePendingChoice();
  return (
    <OverlayStackContext value={stack}>
      <RequestChoiceContext value={requestChoice}>
        <Portal.Host>
          <BaseLayer>{children}</BaseLayer>
          {pendingChoice ? (
            <ChoiceDialog key={pendingChoice.request.title} {...pendingChoice} />
          ) : null}
        </Portal.Host>
        <ToastHost />
      </RequestChoiceContext>
    </OverlayStackContext>
  );
}

function BaseLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useHasOverlay();
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.baseLayer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  baseLayer: { flex: 1 },
});
