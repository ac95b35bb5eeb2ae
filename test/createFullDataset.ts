import {
  createAdjustment,
  createDataset,
  createEntries,
  createHelper,
  createPayment,
  createRepayment,
  createSalaryAllocation,
  createSalaryRecord,
  HELPER_ID,
} from './builders';

export const OTHER_HELPER_ID = 'helper-2';
export const ARCHIVED_HELPER_ID = 'helper-3';

/** One record of each kind, in the order in which storage returns them. Asha's 1–2 June is closed. */
export function createFullDataset() {
  const period = { periodStart: '2026-06-01', periodEnd: '2026-06-02' };
  return createDataset({
    helpers: [
      createHelper(),
      createHelper({ id: OTHER_HELPER_ID, name: 'Ravi', color: '#000001' }),
      createHelper({
        id: ARCHIVED_HELPER_ID,
        name: 'Meena',
        archived: true,
        endDate: '2026-06-10',
        inactiveRanges: [{ startDate: '2026-06-03', endDate: '2026-06-05' }],
      }),
    ],
    attendanceEntries: [
      ...createEntries('present', '2026-06-01', '2026-06-04'),
      ...createEntries('present', '2026-06-04', '2026-06-05', OTHER_HELPER_ID),
    ],
    dayNotes: [{ helperId: HELPER_ID, date: '2026-06-06', note: 'Phoned in' }],
    adjustments: [
      createAdjustment({
        allocations: [
          createSalaryAllocation(400_00, '2026-06-02'),
          createRepayment(100_00, '2026-06-03'),
        ],
      }),
      createAdjustment({ kind: 'bonus', amount: 50_00 }),
    ],
    salaryRecords: [
      createSalaryRecord({ ...period, gross: 1000_00, advanceRecovered: 400_00, net: 600_00 }),
    ],
    payments: [createPayment({ ...period, amount: 500_00 })],
  });
}
