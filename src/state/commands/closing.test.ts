import {
  createAdjustment,
  createEntries,
  createHelper,
  HELPER_ID,
  JUNE,
  unwrapResult,
} from '../../../test/builders';
import { createTestRuntime, type TestOptions } from '../../../test/createTestRuntime';
import { closeDates, getLedger, reopenRecord } from '../../../test/ledgerSteps';
import { failNthWrite } from '../../../test/fakes/createMemoryKeyValueStore';
import { getRemainingBalance } from '../../core/ledger/adjustments';
import { closePeriod, closePeriods } from './closing';

const monthlyHelper = createHelper({ payType: 'monthly', rate: 30000_00 });

function createInstalmentAdvance(amount: number, instalment: number) {
  return createAdjustment({ amount, recovery: 'instalment', instalment });
}

/** 30,000.00 a month, present from June to September. */
function createRuntime(options: TestOptions = {}) {
  return createTestRuntime({
    currentDate: '2026-10-01',
    helpers: [monthlyHelper],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-09-30'),
    ...options,
  });
}

describe('instalments', () => {
  test('2,500 at 1,000 a month is recovered as 1,000, 1,000, 500 and 0', async () => {
    const runtime = await createRuntime({
      adjustments: [createInstalmentAdvance(2500_00, 1000_00)],
    });
    const records = [
      await closeDates(runtime, '2026-06-01', '2026-06-30'),
      await closeDates(runtime, '2026-07-01', '2026-07-31'),
      await closeDates(runtime, '2026-08-01', '2026-08-31'),
      await closeDates(runtime, '2026-09-01', '2026-09-30'),
    ];
    expect(records.map((record) => record.advanceRecovered)).toEqual([1000_00, 1000_00, 500_00, 0]);
  });

  test('the parts of one month share one instalment', async () => {
    const runtime = await createRuntime({
      adjustments: [createInstalmentAdvance(2500_00, 1000_00)],
    });
    await closeDates(runtime, '2026-06-01', '2026-06-28');
    await closeDates(runtime, '2026-06-29', '2026-06-30');
    expect(getLedger(runtime).adjustments).toMatchObject([{ recovered: 1000_00 }]);
  });

  test('each daily payday takes its own instalment', async () => {
    const runtime = await createRuntime({
      helpers: [createHelper()],
      adjustments: [createInstalmentAdvance(2500_00, 1000_00)],
    });
    await closeDates(runtime, '2026-06-01', '2026-06-06');
    await closeDates(runtime, '2026-06-07', '2026-06-13');
    expect(getLedger(runtime).adjustments).toMatchObject([{ recovered: 2000_00 }]);
  });
});

describe('closePeriod', () => {
  test('locks no future day', async () => {
    const runtime = await createRuntime({ currentDate: '2026-06-28' });
    expect((await closeDates(runtime, '2026-06-01', '2026-06-30')).periodEnd).toBe('2026-06-28');
  });

  test('names the record that overlaps', async () => {
    const runtime = await createRuntime();
    await closeDates(runtime, '2026-06-01', '2026-06-07');
    expect(await closePeriod(runtime, { helperId: HELPER_ID, period: JUNE })).toMatchObject({
      error: {
        code: 'periodOverlapsRecord',
        period: { startDate: '2026-06-01', endDate: '2026-06-07' },
      },
    });
  });

  test('refuses two months of monthly pay as one period', async () => {
    const period = { startDate: '2026-06-15', endDate: '2026-07-14' };
    const result = await closePeriod(await createRuntime(), { helperId: HELPER_ID, period });
    expect(result).toMatchObject({ error: { code: 'periodSpansPayPeriods' } });
  });

  test('refuses a recovery that would make the net pay negative', async () => {
    const runtime = await createRuntime({ adjustments: [createAdjustment({ amount: 50000_00 })] });
    const recoveryOverrides = new Map([['advance-1', 30000_01]]);
    expect(
      await closePeriod(runtime, { helperId: HELPER_ID, period: JUNE, recoveryOverrides }),
    ).toMatchObject({
      error: { code: 'recoveryRefused', cause: 'netPay', maxAmount: 30000_00 },
    });
  });
});

describe('reopenPeriod', () => {
  test('restores what was recovered, not the instalment', async () => {
    const runtime = await createRuntime({ adjustments: [createInstalmentAdvance(100_00, 300_00)] });
    await reopenRecord(runtime, await closeDates(runtime, '2026-06-01', '2026-06-30'));
    expect(getLedger(runtime).adjustments.map(getRemainingBalance)).toEqual([100_00]);
  });

  test.each([0, 1])(
    "reopening record %d of two leaves the other's recovery",
    async (recordIndex) => {
      const runtime = await createRuntime({
        adjustments: [createInstalmentAdvance(5000_00, 2000_00)],
      });
      const records = [
        await closeDates(runtime, '2026-06-01', '2026-06-30'),
        await closeDates(runtime, '2026-07-01', '2026-07-31'),
      ];
      await reopenRecord(runtime, records[recordIndex]!);
      expect(getLedger(runtime).adjustments).toMatchObject([{ recovered: 2000_00 }]);
    },
  );
});

describe('closePeriods for 600 helpers, which takes two writes', () => {
  const helpers = Array.from({ length: 600 }, (_, index) =>
    createHelper({ id: `helper-${index}` }),
  );
  const requests = helpers.map(({ id }) => ({ helperId: id, period: JUNE }));

  async function closePeriodsWithSecondWriteFailing() {
    const runtime = await createTestRuntime({ helpers });
    failNthWrite(runtime.services.keyValueStore, 2);
    return { runtime, outcome: unwrapResult(await closePeriods(runtime, requests)) };
  }

  test('reports the helpers of a failed write', async () => {
    const { outcome } = await closePeriodsWithSecondWriteFailing();
    expect([outcome.salaryRecords.length, outcome.failures.length]).toEqual([449, 151]);
  });

  test('a retry closes only the helpers that failed', async () => {
    const { runtime } = await closePeriodsWithSecondWriteFailing();
    expect(unwrapResult(await closePeriods(runtime, requests)).salaryRecords).toHaveLength(151);
  });
});

test("closePeriods closes none of a helper's periods when one of them is refused", async () => {
  const runtime = await createRuntime();
  await closeDates(runtime, '2026-07-01', '2026-07-31');
  const requests = [JUNE, { startDate: '2026-07-01', endDate: '2026-07-31' }].map((period) => ({
    helperId: HELPER_ID,
    period,
  }));
  expect(unwrapResult(await closePeriods(runtime, requests)).salaryRecords).toEqual([]);
});
