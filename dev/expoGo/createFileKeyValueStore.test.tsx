import { createFileKeyValueStore } from './createFileKeyValueStore';

test('a new store reads the result of earlier writes and removals', async () => {
  const store = createFileKeyValueStore();
  await store.setMany({ kept: '₹', removed: '1' });
  await store.removeMany(['removed']);

  expect(await createFileKeyValueStore().getMany(['kept', 'removed'])).toEqual({
    kept: '₹',
    removed: null,
  });
});
