import {
  createAdjustment,
  createEntries,
  createHelper,
  createLedger,
  createPayment,
  createSalaryRecord,
  createSettings,
  JUNE,
} from '../../../test/builders';
import { createAttendanceDay } from '../attendance/attendanceDay';
import type { Ledger } from '../schema';
import { listRequiredDates } from './calculatePeriodSalary';
import { calculateOpenItems } from './calculateReport';

const APRIL_BOUNDS = { periodStart: '2026-04-01', periodEnd: '2026-04-30' };
const MAY = { startDate: '2026-05-01', endDate: '2026-05-31' };
const HELPER = createHelper({ payType: 'daily', rate: 100_00, startDate: '2026-04-01' });

/** May is open too. The helper earns 3,100 in May and 3,000 in June. */
function calculateDueInJune(ledgerFields: Partial<Ledger>) {
  const days = listRequiredDates([MAY, JUNE]).map((date) =>
    createAttendanceDay(date, createEntries('present', date)),
  );
  const data = {
    settings: createSettings(),
    currentDate: JUNE.endDate,
    attendanceDays: new Map(days.map((day) => [day.date, day])),
    ledgers: new Map([[HELPER.id, createLedger(ledgerFields)]]),
    closedRanges: new Map(),
    salaryRecords: new Map(),
  };
  const [item] = calculateOpenItems(data, HELPER, [JUNE], {}, [MAY]);
  return item?.paymentStatus.dueAmount;
}

describe('a preceding open period', () => {
  test('takes its own bonus', () => {
    const bonus = createAdjustment({ kind: 'bonus', amount: 500_00, date: MAY.endDate });

    expect(calculateDueInJune({ adjustments: [bonus] })).toBe(3_000_00);
  });

  test('takes an overpayment first', () => {
    const salaryRecords = [createSalaryRecord({ ...APRIL_BOUNDS, net: 3_000_00 })];
    const payments = [createPayment({ ...APRIL_BOUNDS, amount: 6_500_00 })];

    expect(calculateDueInJune({ salaryRecords, payments })).toBe(2_600_00);
  });

  test('passes on the excess of its kept payment', () => {
    const payments = [
      createPayment({ periodStart: MAY.startDate, periodEnd: MAY.endDate, amount: 3_300_00 }),
    ];

    expect(calculateDueInJune({ payments })).toBe(2_800_00);
  });
});
