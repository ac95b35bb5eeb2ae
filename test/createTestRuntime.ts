import type { Dataset } from '../src/core/schema';
import { getRuntime, type Runtime } from '../src/state/runtime';
import { loadApp } from '../src/state/startup';
import { createRepository } from '../src/storage/createRepository';
import { createDataset, createSettings, unwrapResult } from './builders';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './fakes/createFakeServices';
import { copyKeyValueStore } from './fakes/createMemoryKeyValueStore';

export type TestRuntime = Runtime & { services: FakeServices };

/** The records to store first, beside the options of the fake services. */
export type TestOptions = FakeServicesOptions & Partial<Dataset>;

export async function createSeededServices(options: TestOptions = {}) {
  const { currentDate, locale, keyValueStore, ...records } = options;
  const services = createFakeServices({ currentDate, locale, keyValueStore });
  if (Object.keys(records).length > 0) {
    unwrapResult(await services.repository.replaceAll(createDataset(records)));
    services.keyValueStore.calls.length = 0;
  }
  return services;
}

/** Returns a loaded runtime with no UI. */
export async function createTestRuntime(options: TestOptions = {}) {
  const runtime = getRuntime(await createSeededServices(options)) as TestRuntime;
  unwrapResult(await loadApp(runtime));
  return runtime;
}

/** Returns what a restarted app would read from the storage of `services`. */
export async function readStoredDataset({ keyValueStore }: Pick<FakeServices, 'keyValueStore'>) {
  const repository = createRepository(copyKeyValueStore(keyValueStore));
  unwrapResult(await repository.openStore(createSettings()));
  return unwrapResult(await repository.readDataset());
}
