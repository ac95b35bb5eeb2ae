import {
  createDataset,
  createHelper,
  createSettings,
  HELPER_ID,
  unwrapResult,
} from '../../test/builders';
import { createFullDataset } from '../../test/createFullDataset';
import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { createRepository } from './createRepository';
import type { Repository } from './repository';

const dataset = createFullDataset();
const DELETE_FIRST_HELPER = {
  helpers: dataset.helpers.slice(1),
  closedRanges: new Map(),
  deletedHelperId: HELPER_ID,
};

async function createFilledStore() {
  const store = createMemoryKeyValueStore();
  const repository = createRepository(store);
  unwrapResult(await repository.replaceAll(dataset));
  const { generation } = JSON.parse(store.values.get('metadata')!);
  return { store, repository, generation };
}

async function runCleanup(repository: Repository) {
  for (const step of unwrapResult(await repository.listCleanupSteps())) unwrapResult(await step());
}

describe('unreadable data', () => {
  test.each(['{"helpers":[', 'null', '{"helpers":[{"id":"x"}],"deletedHelperIds":[]}'])(
    'the helpers value %s is reported, not read as empty',
    async (text) => {
      const { store, repository, generation } = await createFilledStore();
      store.values.set(`${generation}/helpers`, text);
      expect(await repository.openStore(createSettings())).toMatchObject({
        error: { code: 'storedDataInvalid' },
      });
    },
  );

  test('data without metadata is not treated as a new install', async () => {
    const { store, repository } = await createFilledStore();
    store.values.delete('metadata');
    expect(await repository.openStore(createSettings())).toMatchObject({
      error: { code: 'storedDataInvalid' },
    });
  });

  test('a newer schemaVersion is reported as newer', async () => {
    const repository = createRepository(
      createMemoryKeyValueStore({ metadata: '{"schemaVersion":2}' }),
    );
    expect(await repository.openStore(createSettings())).toMatchObject({
      error: { code: 'storedDataNewer' },
    });
  });

  test('an invalid value cannot be overwritten after a failed open', async () => {
    const { store, repository, generation } = await createFilledStore();
    store.values.set(`${generation}/helpers`, 'invalid');
    await repository.openStore(createSettings());
    await repository.writeChanges({ helpers: [] });
    expect(store.values.get(`${generation}/helpers`)).toBe('invalid');
  });

  test('recovery reports an invalid day and keeps the others', async () => {
    const { store, repository, generation } = await createFilledStore();
    store.values.set(`${generation}/attendance/2026-06-01`, 'invalid');
    expect(unwrapResult(await repository.readRecoverableDataset(createSettings()))).toMatchObject({
      dataset: { attendanceEntries: dataset.attendanceEntries.slice(1) },
      unreadableData: { attendanceDates: ['2026-06-01'] },
    });
  });

  test('recovery finds the whole dataset without metadata', async () => {
    const { store, repository } = await createFilledStore();
    store.values.delete('metadata');
    expect(unwrapResult(await repository.readRecoverableDataset(createSettings())).dataset).toEqual(
      dataset,
    );
  });
});

test('a value that Android could not read back is refused', async () => {
  const { repository } = await createFilledStore();
  const helpers = Array.from({ length: 700 }, () => createHelper({ notes: 'क'.repeat(1000) }));
  expect(await repository.writeChanges({ helpers })).toMatchObject({
    error: { code: 'storageLimitExceeded' },
  });
});

describe('clean-up', () => {
  test('replaceAll deletes every older generation', async () => {
    const { store, repository } = await createFilledStore();
    store.values.set('older/helpers', 'Asha');
    await repository.replaceAll(createDataset());
    expect([...store.values.values()].join()).not.toContain('Asha');
  });

  test('deletes an unreferenced generation', async () => {
    const { store, repository } = await createFilledStore();
    store.values.set('older/helpers', '{}');
    await runCleanup(repository);
    expect(store.values.has('older/helpers')).toBe(false);
  });

  test('deletes nothing while the metadata is invalid', async () => {
    const { store, repository } = await createFilledStore();
    const [deleteGenerations] = unwrapResult(await repository.listCleanupSteps());
    store.values.set('older/helpers', '{}').set('metadata', 'invalid');
    await deleteGenerations!();
    expect(store.values.has('older/helpers')).toBe(true);
  });

  test('removes every trace of a deleted helper after a restart', async () => {
    const { store, repository } = await createFilledStore();
    await repository.writeChanges(DELETE_FIRST_HELPER);
    const restartedRepository = createRepository(store);
    await restartedRepository.openStore(createSettings());
    await runCleanup(restartedRepository);
    expect([...store.values].join()).not.toContain(HELPER_ID);
  });

  test('does not touch a deleted helper whom an import has brought back', async () => {
    const { repository } = await createFilledStore();
    await repository.writeChanges(DELETE_FIRST_HELPER);
    const steps = unwrapResult(await repository.listCleanupSteps());
    await repository.replaceAll(dataset);
    for (const step of steps) await step();
    expect(unwrapResult(await repository.readDataset())).toEqual(dataset);
  });
});
