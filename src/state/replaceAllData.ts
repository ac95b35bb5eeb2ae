import { createAppData, type PendingActions } from '../core/appData';
import { createAttendanceDay } from '../core/attendance/attendanceDay';
import { type Result, SUCCESS } from '../core/result';
import { type Dataset, parsePendingActions } from '../core/schema';
import type { ProgressListener } from '../storage/repository';
import { applyChanges } from './commitChanges';
import { refreshCurrentDate } from './currentDate';
import type { Runtime } from './runtime';

interface ReplaceAllOptions {
  /** True for a currency change. Import and erase discard the widget's pending taps. */
  keepPendingActions?: boolean;
  onProgress?: ProgressListener;
}

/**
 * Replaces every record in one step, also after a failed start-up.
 * Call it only from a task of the command queue.
 */
export async function replaceAllData(
  runtime: Runtime,
  dataset: Dataset,
  { keepPendingActions = false, onProgress }: ReplaceAllOptions = {},
): Promise<Result> {
  const { dataStore, startupStore, toastStore, services } = runtime;
  const pendingActions = keepPendingActions
    ? dataStore.getState().pendingActions
    : await discardPendingActions(runtime);
  const rootData = await services.repository.replaceAll(dataset, { pendingActions, onProgress });
  if (!rootData.ok) return rootData;

  const currentDate = refreshCurrentDate(runtime);
  const currentDay = createAttendanceDay(
    currentDate,
    dataset.attendanceEntries.filter((entry) => entry.date === currentDate),
    dataset.dayNotes.filter((dayNote) => dayNote.date === currentDate),
  );
  dataStore.setState(applyChanges(createAppData(rootData.value), { attendanceDays: [currentDay] }));
  startupStore.setState({ status: 'ready', error: null });
  // A visible Undo refers to the replaced data.
  toastStore.setState({ toast: null });
  return SUCCESS;
}

/** Lists the taps that the widget still holds as applied, so they never reach the new data. */
async function discardPendingActions({ services }: Runtime): Promise<PendingActions> {
  const items = await services.widgetBridge.readPendingActions().catch(() => []);
  return { actions: [], appliedActionIds: parsePendingActions(items).map(({ id }) => id) };
}
