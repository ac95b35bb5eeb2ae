import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type AppData,
  createAppData,
  createDefaultSettings,
  createEmptyRootData,
} from '../core/appData';
import { getLocalDate } from '../core/dates/calendar';
import type { AppError } from '../core/errors';
import { memoizeByIdentity } from '../core/memoize';
import type { IsoDate } from '../core/schema';
import type { Services } from '../services/types';
import { type CommandQueue, createCommandQueue } from './commandQueue';
import type { ToastState } from './toast';

export type StartupState =
  { status: 'loading' | 'ready'; error: null } | { status: 'failed'; error: AppError };

interface DateState {
  currentDate: IsoDate;
  /** The date that the Today screen shows. */
  selectedDate: IsoDate;
}

/** The app's state and command queue. It needs no mounted component. */
export interface Runtime {
  services: Services;
  queue: CommandQueue;
  dataStore: StoreApi<AppData>;
  startupStore: StoreApi<StartupState>;
  dateStore: StoreApi<DateState>;
  toastStore: StoreApi<ToastState>;
}

/** Returns the one runtime of `services`, so the screens and the widget handler share a queue. */
export const getRuntime = memoizeByIdentity(createRuntime);

function createRuntime(services: Services): Runtime {
  const currentDate = getLocalDate(services.clock.getNow());
  const rootData = createEmptyRootData(createDefaultSettings(services.locale));
  return {
    services,
    queue: createCommandQueue(),
    dataStore: createStore<AppData>(() => createAppData(rootData)),
    startupStore: createStore<StartupState>(() => ({ status: 'loading', error: null })),
    dateStore: createStore<DateState>(() => ({ currentDate, selectedDate: currentDate })),
    toastStore: createStore<ToastState>(() => ({ toast: null, lastToastId: 0 })),
  };
}

export function getTimestamp(runtime: Runtime): string {
  return runtime.services.clock.getNow().toISOString();
}
