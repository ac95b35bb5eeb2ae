import { createFullDataset } from '../../test/createFullDataset';
import { createSeededServices, createTestRuntime } from '../../test/createTestRuntime';
import { truncateStoredValue } from '../../test/truncateStoredValue';
import { loadData } from './loadData';
import { getRuntime } from './runtime';
import { loadApp } from './startup';

test('start-up reads six keys', async () => {
  const { services } = await createTestRuntime(createFullDataset());
  expect(services.keyValueStore.calls.flatMap((call) => call.keys)).toHaveLength(6);
});

test('a retry after a failed read starts the app', async () => {
  const services = await createSeededServices(createFullDataset());
  const runtime = getRuntime(services);
  services.keyValueStore.shouldFail = () => true;
  await loadApp(runtime);
  services.keyValueStore.shouldFail = () => false;
  await loadApp(runtime);
  expect(runtime.startupStore.getState().status).toBe('ready');
});

test('an invalid day found after start-up leads to recovery', async () => {
  const runtime = await createTestRuntime(createFullDataset());
  truncateStoredValue(runtime.services.keyValueStore, 'attendance/2026-06-01');
  await loadData(runtime, { dates: ['2026-06-01'] });
  expect(runtime.startupStore.getState()).toMatchObject({
    status: 'failed',
    error: { code: 'storedDataInvalid' },
  });
});
