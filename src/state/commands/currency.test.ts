import {
  createAdjustment,
  createHelper,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { createTestRuntime, readStoredDataset } from '../../../test/createTestRuntime';
import { changeCurrency, listRoundedAmounts } from './currency';

test('a currency with the same exponent writes only the settings', async () => {
  const runtime = await createTestRuntime({ helpers: [createHelper()] });
  const { calls } = runtime.services.keyValueStore;
  calls.length = 0;
  await changeCurrency(runtime, 'EUR');
  expect(calls).toEqual([{ method: 'setMany', keys: [expect.stringMatching(/\/settings$/)] }]);
});

test('a currency with another exponent stores the rescaled amounts with it', async () => {
  const runtime = await createTestRuntime({
    helpers: [createHelper({ rate: 500_00 })],
    adjustments: [createAdjustment({ amount: 1000_00 })],
  });
  await changeCurrency(runtime, 'JPY');
  expect(await readStoredDataset(runtime.services)).toMatchObject({
    settings: { currency: 'JPY' },
    helpers: [{ rate: 500 }],
    adjustments: [{ amount: 1000 }],
  });
});

test('saved records and payments keep their currency and amounts', async () => {
  const runtime = await createTestRuntime({
    helpers: [createHelper()],
    salaryRecords: [createSalaryRecord({ gross: 1500_50, net: 1500_50 })],
    payments: [createPayment({ amount: 1000_50 })],
  });
  await changeCurrency(runtime, 'JPY');
  expect(await readStoredDataset(runtime.services)).toMatchObject({
    salaryRecords: [{ currency: 'INR', net: 1500_50 }],
    payments: [{ currency: 'INR', amount: 1000_50 }],
  });
});

test('a refused change keeps the old currency', async () => {
  const runtime = await createTestRuntime({ helpers: [createHelper({ rate: 10_000_000_000 })] });
  await changeCurrency(runtime, 'KWD');
  expect((await readStoredDataset(runtime.services)).settings.currency).toBe('INR');
});

test('listRoundedAmounts includes an adjustment that no screen has loaded', async () => {
  const runtime = await createTestRuntime({
    helpers: [createHelper()],
    adjustments: [createAdjustment({ amount: 99_50 })],
  });
  expect((await listRoundedAmounts(runtime, 'JPY')).value).toEqual([
    { helperName: 'Asha', amountKind: 'advance', amount: 99_50, newAmount: 100 },
  ]);
});
