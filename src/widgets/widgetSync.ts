import type { AppData } from '../core/appData';
import { createSuccess, type Result } from '../core/result';
import type { WidgetSnapshot } from '../core/schema';
import { refreshCurrentDate } from '../state/currentDate';
import { readMissingData } from '../state/loadData';
import { runCommand } from '../state/runCommand';
import type { Runtime } from '../state/runtime';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { drainPendingActions } from './pendingActions';

/** Long enough for a tap to be drawn and stored first. */
const DEBOUNCE_DELAY_MS = 200;

/**
 * Applies the pending taps and publishes a new snapshot. Resolves to false when nothing was
 * published; the widgets then keep their last snapshot and their taps. It never rejects.
 */
export async function syncWidgets(runtime: Runtime): Promise<boolean> {
  try {
    const snapshot = await runCommand(runtime, () => prepareSnapshot(runtime));
    if (!snapshot.ok || !snapshot.value) return false;
    // Published outside the command queue, so that no command waits for a widget.
    await runtime.services.widgetBridge.publishSnapshot(snapshot.value);
    return true;
  } catch {
    return false;
  }
}

/** The value is null while the app's data is not loaded. */
async function prepareSnapshot(runtime: Runtime): Promise<Result<WidgetSnapshot | null>> {
  if (runtime.startupStore.getState().status !== 'ready') return createSuccess(null);

  // Publishing discards the taps that the iOS timeline holds, so they must be stored first.
  const drainResult = await drainPendingActions(runtime);
  if (!drainResult.ok) return drainResult;

  const currentDate = refreshCurrentDate(runtime);
  const data = await readMissingData(runtime, { dates: [currentDate] });
  return data.ok ? createSuccess(buildWidgetSnapshot(data.value, currentDate)) : data;
}

/**
 * Keeps the widgets and the app's data in sync, and returns the stop function. Call it right after
 * `loadApp`, so that pending taps are queued before any command of the user.
 */
export function startWidgetSync(runtime: Runtime): () => void {
  const { services, queue, dataStore, dateStore, startupStore } = runtime;
  let syncedData = dataStore.getState();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueSync(): void {
    clearTimeout(debounceTimer);
    syncedData = dataStore.getState();
    void syncWidgets(runtime);
  }

  function enqueueSyncIfChanged(): void {
    if (hasSnapshotInputChanged(dataStore.getState(), syncedData)) enqueueSync();
  }

  // Compared after the delay: a failed drain rolls its change back, and must not retry in a loop.
  function scheduleSync(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(enqueueSyncIfChanged, DEBOUNCE_DELAY_MS);
  }

  const unsubscribeFunctions = [
    services.appLifecycle.subscribeToForeground(enqueueSync),
    // Android pauses timers in the background, so `debounceTimer` would not fire there.
    services.appLifecycle.subscribeToBackground(() => {
      void queue.waitUntilIdle().then(enqueueSyncIfChanged);
    }),
    startupStore.subscribe(({ status }, previous) => {
      if (previous.status === 'failed' && status === 'ready') enqueueSync();
    }),
    dateStore.subscribe(({ currentDate }, previous) => {
      if (currentDate !== previous.currentDate) enqueueSync();
    }),
    dataStore.subscribe(() => {
      if (startupStore.getState().status === 'ready') scheduleSync();
    }),
  ];
  enqueueSync();

  return () => {
    clearTimeout(debounceTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

function hasSnapshotInputChanged(data: AppData, previousData: AppData): boolean {
  return (
    data.attendanceDays !== previousData.attendanceDays ||
    data.helpers !== previousData.helpers ||
    data.settings.currency !== previousData.settings.currency
  );
}
