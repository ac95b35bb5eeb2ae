import type { WidgetBridge } from '../src/services/types';

/** Neither Expo Go nor a browser has widgets, so each snapshot is recorded in the console. */
export const loggingWidgetBridge: WidgetBridge = {
  publishSnapshot: async (snapshot) => console.debug('widget snapshot', snapshot),
  readPendingActions: async () => [],
};
