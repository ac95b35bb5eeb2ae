import { createHelper, createPayment, createSalaryRecord, HELPER_ID } from '../../../test/builders';
import { createTestRuntime, readStoredDataset } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { getLedger } from '../../../test/ledgerSteps';
import { recordDuePayments } from './batchPayment';

const TRANSFER = { paymentMethod: 'bankTransfer', date: '2026-08-01' };

/** June's net pay is 9,000.00 and July's 8,000.00. */
function createRuntimeWithJunePayment(amount) {
  return createTestRuntime({
    currentDate: '2026-08-01',
    helpers: [createHelper()],
    salaryRecords: [
      createSalaryRecord({ net: 9000_00 }),
      createSalaryRecord({
        id: 'july',
        periodStart: '2026-07-01',
        periodEnd: '2026-07-31',
        net: 8000_00,
      }),
    ],
    payments: [createPayment({ amount })],
  });
}

async function readPaymentAmounts({ services }) {
  const { payments } = await readStoredDataset(services);
  return payments.map((payment) => payment.amount);
}

test('each record gets a payment of what is still due on it', async () => {
  const runtime = await createRuntimeWithJunePayment(1000_00);

  await recordDuePayments(runtime, [HELPER_ID], TRANSFER);

  expect(await readPaymentAmounts(runtime)).toEqual([1000_00, 8000_00, 8000_00]);
});

test("one record's overpayment lowers the payment of the next", async () => {
  const runtime = await createRuntimeWithJunePayment(9300_00);

  await recordDuePayments(runtime, [HELPER_ID], TRANSFER);

  expect(await readPaymentAmounts(runtime)).toEqual([9300_00, 7700_00]);
});

test('a repeated call pays nothing twice', async () => {
  const runtime = await createRuntimeWithJunePayment(9000_00);

  await Promise.all([
    recordDuePayments(runtime, [HELPER_ID], TRANSFER),
    recordDuePayments(runtime, [HELPER_ID], TRANSFER),
  ]);

  expect(await readPaymentAmounts(runtime)).toEqual([9000_00, 8000_00]);
});

test('a failed write leaves the loaded payments unchanged', async () => {
  const runtime = await createRuntimeWithJunePayment(9000_00);
  runtime.services.keyValueStore.shouldFail = isWriteCall;

  await recordDuePayments(runtime, [HELPER_ID], TRANSFER);

  expect(getLedger(runtime).payments).toHaveLength(1);
});
