import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  HELPER_ID,
  JUNE,
  unwrapResult,
} from '../../../test/builders';
import { createTestRuntime, type TestOptions } from '../../../test/createTestRuntime';
import { getLedger } from '../../../test/ledgerSteps';
import { loadData } from '../../state/loadData';
import { listDates } from '../dates/calendar';
import type { DateRange } from '../schema';
import { calculateOpenItems } from './calculateReport';
import { splitAtDuePeriods, summarizePay } from './paySummary';

const EARLIER_PERIOD = { startDate: '2026-06-01', endDate: '2026-06-04' };
const CURRENT_PERIOD = { startDate: '2026-06-11', endDate: '2026-06-30' };

async function summarizeJune(options: TestOptions, duePeriods: DateRange[] = []) {
  const helper = createHelper();
  const currentDate = JUNE.endDate;
  const runtime = await createTestRuntime({ helpers: [helper], ...options });
  const data = unwrapResult(
    await loadData(runtime, { dates: listDates(JUNE), ledgerHelperIds: [HELPER_ID] }),
  );
  const items = calculateOpenItems({ ...data, currentDate }, helper, [
    EARLIER_PERIOD,
    CURRENT_PERIOD,
  ]);
  return summarizePay(getLedger(runtime), items, duePeriods, currentDate);
}

test('an open period is split after its due part', () => {
  expect(splitAtDuePeriods([JUNE], [EARLIER_PERIOD])).toEqual([
    EARLIER_PERIOD,
    { startDate: '2026-06-05', endDate: '2026-06-30' },
  ]);
});

describe('the period to close', () => {
  test('is an earlier one with earnings', async () => {
    const { itemToClose } = await summarizeJune({
      attendanceEntries: createEntries('present', '2026-06-02'),
    });

    expect(itemToClose?.breakdown.periodStart).toBe('2026-06-01');
  });

  test('is a due one, even without earnings', async () => {
    const { itemToClose } = await summarizeJune({}, [EARLIER_PERIOD]);

    expect(itemToClose?.breakdown.periodStart).toBe('2026-06-01');
  });

  test('is not an empty gap between two paydays', async () => {
    const { itemToClose } = await summarizeJune({});

    expect(itemToClose?.breakdown.periodStart).toBe('2026-06-11');
  });
});

test('what every open period together cannot cover is carried', async () => {
  const summary = await summarizeJune({
    attendanceEntries: [
      ...createEntries('present', '2026-06-02'),
      ...createEntries('present', '2026-06-12'),
    ],
    adjustments: [
      createAdjustment({ kind: 'deduction', amount: 1500_00 }),
      createAdjustment({ amount: 200_00 }),
    ],
  });

  expect(summary).toMatchObject({ carriedDeductions: 500_00, carriedAdvances: 200_00 });
});

test('a payment kept across a currency change is paid ahead in the new currency', async () => {
  const summary = await summarizeJune({
    payments: [createPayment({ currency: 'JPY', amount: 500 })],
  });

  expect(summary.dueAmounts).toEqual([{ currency: 'INR', amount: -500_00 }]);
});
