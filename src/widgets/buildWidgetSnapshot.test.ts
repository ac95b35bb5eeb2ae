import { createEntries, createHelper } from '../../test/builders';
import { createTestRuntime, type TestOptions } from '../../test/createTestRuntime';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

async function buildSnapshot(options: TestOptions) {
  const runtime = await createTestRuntime(options);
  return buildWidgetSnapshot(runtime.dataStore.getState(), '2026-06-30');
}

test('holds only the date, the currency symbol and each helper’s id, name, colour and status', async () => {
  const snapshot = await buildSnapshot({
    helpers: [createHelper({ phone: '+919876543210' })],
    attendanceEntries: createEntries('leave', '2026-06-30'),
  });

  expect(snapshot).toEqual({
    date: '2026-06-30',
    currencySymbol: '₹',
    helpers: [{ id: 'helper-1', name: 'Asha', color: '#e5484d', status: 'leave' }],
  });
});

test('lists pinned helpers first, and the others by name', async () => {
  const snapshot = await buildSnapshot({
    helpers: [
      createHelper({ id: 'meena', name: 'Meena' }),
      createHelper({ id: 'ravi', name: 'Ravi', pinnedToWidget: true }),
      createHelper({ id: 'asha', name: 'Asha' }),
    ],
  });

  expect(snapshot.helpers.map(({ name }) => name)).toEqual(['Ravi', 'Asha', 'Meena']);
});

test('excludes archived helpers', async () => {
  const snapshot = await buildSnapshot({
    helpers: [createHelper({ archived: true, endDate: '2026-06-30' })],
  });

  expect(snapshot.helpers).toEqual([]);
});

test('excludes helpers who have not started yet', async () => {
  const snapshot = await buildSnapshot({ helpers: [createHelper({ startDate: '2026-07-01' })] });

  expect(snapshot.helpers).toEqual([]);
});
