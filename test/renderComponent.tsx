import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '../src/components/overlays/OverlayHost';
import { ThemeProvider } from '../src/components/theme/ThemeProvider';
import type { ThemePreference } from '../src/core/schema';
import { RuntimeContext } from '../src/hooks/useRuntime';
import { createTestRuntime } from './createTestRuntime';
import { waitUntilIdle } from './renderApp';

/** Mounts `element` inside the providers of the app, without a navigator. */
export async function renderComponent(element: ReactNode, preference: ThemePreference = 'light') {
  const runtime = await createTestRuntime();
  await render(
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <ThemeProvider preference={preference}>
          <OverlayHost>{element}</OverlayHost>
        </ThemeProvider>
      </RuntimeContext>
    </GestureHandlerRootView>,
  );
  await waitUntilIdle();
  return runtime;
}
