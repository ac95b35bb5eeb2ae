import { getRuntime } from '../../src/state/runtime';
import { loadApp } from '../../src/state/startup';
import { unwrapResult } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createSampleServices } from './createSampleServices';

function createServices(sample) {
  return createSampleServices(createFakeServices(), { sample, date: null });
}

test.each([
  ['empty', 0],
  ['household', 6],
  ['manager', 60],
  ['extremes', 4],
])('the %s sample has %i helpers', async (sample, expectedCount) => {
  const runtime = getRuntime(await createServices(sample));
  unwrapResult(await loadApp(runtime));
  expect(runtime.dataStore.getState().helpers).toHaveLength(expectedCount);
});

test.each([
  ['unreadable', 'storedDataInvalid'],
  ['newer', 'storedDataNewer'],
])('the %s sample fails to load with %s', async (sample, expectedCode) => {
  const result = await loadApp(getRuntime(await createServices(sample)));
  expect(result.error.code).toBe(expectedCode);
});
