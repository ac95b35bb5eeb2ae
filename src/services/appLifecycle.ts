import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from './types';

function subscribeToAppState(targetState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === targetState) listener();
  });
  return () => subscription.remove();
}

export const appLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) => subscribeToAppState('active', listener),
  subscribeToBackground: (listener) => subscribeToAppState('background', listener),
};
