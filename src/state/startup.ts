import { createAppData, createDefaultSettings } from '../core/appData';
import { type Result, SUCCESS } from '../core/result';
import { refreshCurrentDate } from './currentDate';
import { readMissingData } from './loadData';
import type { Runtime } from './runtime';

/** Loads what Today shows, and no history. It does nothing once loaded, and retries after a failure. */
export function loadApp(runtime: Runtime): Promise<Result> {
  const { queue, startupStore } = runtime;
  return queue.enqueueTask(async () => {
    if (startupStore.getState().status === 'ready') return SUCCESS;
    const result = await readStartupData(runtime);
    startupStore.setState(
      result.ok ? { status: 'ready', error: null } : { status: 'failed', error: result.error },
    );
    return result;
  });
}

async function readStartupData(runtime: Runtime): Promise<Result> {
  const { repository, locale } = runtime.services;
  const rootData = await repository.openStore(createDefaultSettings(locale));
  if (!rootData.ok) return rootData;
  runtime.dataStore.setState(createAppData(rootData.value));
  const data = await readMissingData(runtime, { dates: [refreshCurrentDate(runtime)] });
  return data.ok ? SUCCESS : data;
}
