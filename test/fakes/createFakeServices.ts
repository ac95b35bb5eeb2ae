import type { DeviceLocale } from '../../src/core/locale';
import { createSuccess, type Result, SUCCESS } from '../../src/core/result';
import type { WidgetSnapshot } from '../../src/core/schema';
import type { PickedFile, SharedFile } from '../../src/services/types';
import { createRepository } from '../../src/storage/createRepository';
import { INDIAN_LOCALE } from '../builders';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './createMemoryKeyValueStore';

export interface FakeServicesOptions {
  /** The clock starts at 10:00 local time on this date. */
  currentDate?: string;
  locale?: DeviceLocale;
  /** Pass the store of earlier services to simulate a restart. */
  keyValueStore?: MemoryKeyValueStore;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

// Shared by all services of a test file, so ids stay unique across simulated restarts.
let idCount = 0;

function createFakeClock(currentDate: string) {
  let now = new Date(`${currentDate}T10:00`);
  return {
    getNow: () => now,
    setDate(date: string, time = '10:00') {
      now = new Date(`${date}T${time}`);
    },
  };
}

function createFakeEvent() {
  const listeners = new Set<() => void>();
  return {
    addListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: () => listeners.forEach((listener) => listener()),
  };
}

function createFakeAppLifecycle() {
  const foregroundEvent = createFakeEvent();
  const backgroundEvent = createFakeEvent();
  return {
    subscribeToForeground: foregroundEvent.addListener,
    subscribeToBackground: backgroundEvent.addListener,
    enterForeground: foregroundEvent.emitEvent,
    enterBackground: backgroundEvent.emitEvent,
  };
}

function createFakeWidgetBridge() {
  const bridge = {
    lastSnapshot: null as WidgetSnapshot | null,
    pendingActions: [] as unknown[],
    // Like the iOS timeline, a published snapshot replaces the taps that the widget held.
    publishSnapshot: jest.fn(async (snapshot: WidgetSnapshot): Promise<void> => {
      bridge.lastSnapshot = snapshot;
      bridge.pendingActions = [];
    }),
    readPendingActions: jest.fn(async (): Promise<unknown[]> => [...bridge.pendingActions]),
  };
  return bridge;
}

function createSucceedingMock<Argument>() {
  return jest.fn<Promise<Result>, [Argument]>().mockResolvedValue(SUCCESS);
}

/** Device calls are Jest mocks that succeed; the repository is the real one on a memory store. */
export function createFakeServices({
  currentDate = '2026-06-30',
  locale = INDIAN_LOCALE,
  keyValueStore = createMemoryKeyValueStore(),
}: FakeServicesOptions = {}) {
  return {
    keyValueStore,
    repository: createRepository(keyValueStore),
    widgetBridge: createFakeWidgetBridge(),
    clock: createFakeClock(currentDate),
    appLifecycle: createFakeAppLifecycle(),
    createId: () => `id-${++idCount}`,
    locale,
    dialer: { callNumber: createSucceedingMock<string>() },
    sharing: {
      shareText: createSucceedingMock<string>(),
      shareFile: createSucceedingMock<SharedFile>(),
      deleteCachedFiles: createSucceedingMock<void>(),
    },
    printing: { sharePdf: createSucceedingMock<{ fileName: string; html: string }>() },
    filePicker: {
      pickFile: jest.fn(async (): Promise<Result<PickedFile | null>> => createSuccess(null)),
    },
  };
}
