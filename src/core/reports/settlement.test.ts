import {
  createAdjustment,
  createLedger,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { summarizePay } from './paySummary';
import { calculateSettlement } from './settlement';

function calculateTestSettlement(records, openSalaries = []) {
  const ledger = createLedger(records);
  const openItems = openSalaries.map((totals) => ({
    paymentStatus: { payments: [] },
    breakdown: createSalaryRecord(totals),
  }));
  return calculateSettlement(summarizePay(ledger, openItems, [], '2026-06-30'), 'INR');
}

test('a fully paid record leaves nothing owed', () => {
  const records = {
    salaryRecords: [createSalaryRecord({ net: 1000_00 })],
    payments: [createPayment({ amount: 1000_00 })],
  };
  expect(calculateTestSettlement(records)).toEqual({ owedToHelper: [], owedByHelper: [] });
});

test('unpaid records and open pay add up', () => {
  const records = { salaryRecords: [createSalaryRecord({ net: 1000_00 })] };
  expect(calculateTestSettlement(records, [{ net: 500_00 }]).owedToHelper).toEqual([
    { currency: 'INR', amount: 1500_00 },
  ]);
});

test('the part of an advance that open pay recovers is not owed again', () => {
  const records = { adjustments: [createAdjustment({ amount: 1500_00 })] };
  expect(calculateTestSettlement(records, [{ advanceRecovered: 1000_00 }]).owedByHelper).toEqual([
    { currency: 'INR', amount: 500_00 },
  ]);
});

test('a bonus that no open period includes is owed to the helper', () => {
  const records = { adjustments: [createAdjustment({ kind: 'bonus', amount: 200_00 })] };
  expect(calculateTestSettlement(records).owedToHelper).toEqual([
    { currency: 'INR', amount: 200_00 },
  ]);
});

test('a payment above the reopened pay is owed by the helper', () => {
  const records = { payments: [createPayment({ amount: 1000_00 })] };
  expect(calculateTestSettlement(records, [{ net: 700_00 }]).owedByHelper).toEqual([
    { currency: 'INR', amount: 300_00 },
  ]);
});

test('amounts in different currencies stay apart', () => {
  const records = { salaryRecords: [createSalaryRecord({ currency: 'EUR', net: 40_00 })] };
  expect(calculateTestSettlement(records, [{ net: 500_00 }]).owedToHelper).toEqual([
    { currency: 'EUR', amount: 40_00 },
    { currency: 'INR', amount: 500_00 },
  ]);
});
