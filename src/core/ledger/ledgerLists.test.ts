import {
  createAdjustment,
  createLedger,
  createRepayment,
  createSalaryRecord,
} from '../../../test/builders';
import { listAdjustmentsOpenFirst, listRecordsDueFirst } from './ledgerLists';

test('open adjustments precede newer settled ones', () => {
  const adjustments = [
    createAdjustment({
      id: 'settled',
      date: '2026-06-20',
      allocations: [createRepayment(1000_00)],
    }),
    createAdjustment({ id: 'newer', date: '2026-06-10' }),
    createAdjustment({ id: 'older', date: '2026-06-01' }),
  ];

  const sortedAdjustments = listAdjustmentsOpenFirst(createLedger({ adjustments }));

  expect(sortedAdjustments.map(({ id }) => id)).toEqual(['newer', 'older', 'settled']);
});

test('a record with an amount due precedes newer paid ones', () => {
  const salaryRecords = [
    createSalaryRecord({
      id: 'april',
      periodStart: '2026-04-01',
      periodEnd: '2026-04-30',
      net: 100_00,
    }),
    createSalaryRecord({ id: 'may', periodStart: '2026-05-01', periodEnd: '2026-05-31' }),
    createSalaryRecord({ id: 'june' }),
  ];

  const sortedRecords = listRecordsDueFirst(createLedger({ salaryRecords }));

  expect(sortedRecords.map(({ id }) => id)).toEqual(['april', 'june', 'may']);
});
