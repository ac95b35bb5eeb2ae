import { useEffect } from 'react';
import { useStore } from 'zustand';

import { cleanUpStorage } from '../state/cleanUpStorage';
import { watchCurrentDate } from '../state/currentDate';
import type { StartupState } from '../state/runtime';
import { loadApp } from '../state/startup';
import { startWidgetSync } from '../widgets/widgetSync';
import { useRuntime } from './useRuntime';

/** Loads the stored data, and runs the date watcher and the widget sync while mounted. */
export function useStartup(): StartupState['status'] {
  const runtime = useRuntime();
  const status = useStore(runtime.startupStore, (state) => state.status);

  useEffect(() => {
    void loadApp(runtime);
    // Queued directly behind the load, so widget taps are applied before any other command.
    return startWidgetSync(runtime);
  }, [runtime]);

  useEffect(() => watchCurrentDate(runtime), [runtime]);

  useEffect(() => {
    if (status === 'ready') void cleanUpStorage(runtime);
  }, [runtime, status]);

  return status;
}
