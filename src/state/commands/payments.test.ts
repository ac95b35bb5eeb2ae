import { createEntries, createHelper, HELPER_ID, unwrapResult } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { closeDates, getLedger, reopenRecord } from '../../../test/ledgerSteps';
import { calculateBalances } from '../../core/ledger/balances';
import { getPaymentStatus } from '../../core/ledger/payments';
import type { ClosePayment } from '../../core/reports/planClose';
import type { Runtime } from '../runtime';
import { setAttendanceStatus } from './attendance';
import { changeCurrency } from './currency';
import { recordPayment } from './payments';

const PAY_LATER = { amount: 0 };

/** 300.00 a day: 9,000.00 for 1–30 July, and 3,000.00 for August. */
function createRuntime(helperFields = {}) {
  return createTestRuntime({
    currentDate: '2026-09-01',
    helpers: [createHelper({ rate: 300_00, ...helperFields })],
    attendanceEntries: [
      ...createEntries('present', '2026-07-01', '2026-07-30'),
      ...createEntries('present', '2026-08-01', '2026-08-10'),
    ],
  });
}

function closeJuly(runtime: Runtime, payment?: ClosePayment) {
  return closeDates(runtime, '2026-07-01', '2026-07-31', payment);
}

async function createRuntimeWithKeptPayment() {
  const runtime = await createRuntime();
  await reopenRecord(runtime, await closeJuly(runtime), { keepPayments: true });
  return runtime;
}

test('a close records payment in full, in cash, today', async () => {
  const runtime = await createRuntime();
  await closeJuly(runtime);
  expect(getLedger(runtime).payments).toMatchObject([
    { amount: 9000_00, paymentMethod: 'cash', date: '2026-09-01' },
  ]);
});

test('a part payment leaves the rest due', async () => {
  const runtime = await createRuntime();
  await closeJuly(runtime, { amount: 4000_00 });
  expect(calculateBalances(getLedger(runtime)).dueAmounts).toEqual([
    { currency: 'INR', amount: 5000_00 },
  ]);
});

test('amounts due are kept apart by currency', async () => {
  const runtime = await createRuntime();
  await closeJuly(runtime, PAY_LATER);
  unwrapResult(await changeCurrency(runtime, 'EUR'));
  await closeDates(runtime, '2026-08-01', '2026-08-31', PAY_LATER);
  expect(calculateBalances(getLedger(runtime)).dueAmounts).toEqual([
    { currency: 'INR', amount: 9000_00 },
    { currency: 'EUR', amount: 3000_00 },
  ]);
});

test('a payment above the amount due is refused', async () => {
  const runtime = await createRuntime();
  const record = await closeJuly(runtime, { amount: 4000_00 });
  const result = await recordPayment(runtime, {
    id: 'second',
    helperId: HELPER_ID,
    salaryRecordId: record.id,
    date: '2026-09-01',
    amount: 5000_01,
    paymentMethod: 'cash',
  });
  expect(result).toMatchObject({ error: { code: 'paymentAboveDue', dueAmount: 5000_00 } });
});

test('reopening removes a payment that was not really made', async () => {
  const runtime = await createRuntime();
  await reopenRecord(runtime, await closeJuly(runtime), { keepPayments: false });
  expect(getLedger(runtime).payments).toEqual([]);
});

describe('a kept payment of 9,000', () => {
  test('leaves 300 due on a corrected record of 9,300', async () => {
    const runtime = await createRuntimeWithKeptPayment();
    await setAttendanceStatus(runtime, {
      helperId: HELPER_ID,
      date: '2026-07-31',
      status: 'present',
    });
    const record = await closeJuly(runtime, PAY_LATER);
    expect(getPaymentStatus(getLedger(runtime), record.id)).toMatchObject({
      paidAmount: 9000_00,
      dueAmount: 300_00,
    });
  });

  test('is not recorded again by the next close', async () => {
    const runtime = await createRuntimeWithKeptPayment();
    await closeJuly(runtime);
    expect(getLedger(runtime).payments).toHaveLength(1);
  });

  test('is not recorded again by a close that leaves out its first day', async () => {
    const runtime = await createRuntimeWithKeptPayment();
    await closeDates(runtime, '2026-07-02', '2026-07-31');
    expect(getLedger(runtime).payments).toHaveLength(1);
  });

  test('lowers the next payday by what it exceeds a corrected record of 8,700', async () => {
    const runtime = await createRuntimeWithKeptPayment();
    await setAttendanceStatus(runtime, {
      helperId: HELPER_ID,
      date: '2026-07-30',
      status: 'absent',
    });
    await closeJuly(runtime);
    await closeDates(runtime, '2026-08-01', '2026-08-31');
    expect(getLedger(runtime).payments.map(({ amount }) => amount)).toEqual([9000_00, 2700_00]);
  });

  test('belongs to a record that leaves out the days before the helper was added', async () => {
    const runtime = await createRuntime({ createdAt: new Date('2026-07-01T10:00').toISOString() });
    await reopenRecord(runtime, await closeDates(runtime, '2026-06-01', '2026-07-31'), {
      keepPayments: true,
    });
    const record = await closeJuly(runtime);
    expect(getPaymentStatus(getLedger(runtime), record.id).paidAmount).toBe(9000_00);
  });

  test("takes the next record's currency at face value", async () => {
    const runtime = await createRuntimeWithKeptPayment();
    unwrapResult(await changeCurrency(runtime, 'JPY'));
    await closeJuly(runtime);
    expect(getLedger(runtime).payments).toMatchObject([{ amount: 9000, currency: 'JPY' }]);
  });
});
