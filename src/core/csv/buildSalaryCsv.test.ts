import { parse } from 'papaparse';

import {
  createAdjustment,
  createPayment,
  createSalaryRecord,
  INDIAN_LOCALE,
} from '../../../test/builders';
import { createPayslipSource } from '../../../test/payslipSources';
import { buildSalaryCsv } from './buildSalaryCsv';

function exportRows(source) {
  return parse(buildSalaryCsv([source], INDIAN_LOCALE), { header: true }).data;
}

test("a line's row has its helper, period, operands and amount", () => {
  const source = createPayslipSource({
    helper: { payType: 'monthly', rate: 9000_00, location: 'Flat 2' },
    isClosed: true,
    payments: [createPayment()],
  });

  expect(exportRows(source)).toEqual([
    {
      Name: 'Asha',
      Category: 'Cook',
      Location: 'Flat 2',
      'Period start': '2026-06-01',
      'Period end': '2026-06-30',
      Status: 'Closed',
      Currency: 'INR',
      Line: 'Base pay',
      Reason: '',
      From: '2026-06-01',
      To: '2026-06-30',
      Rate: '9000.00',
      'Divided by': '30',
      Days: '30',
      'Sunday multiplier': '',
      Amount: '9000.00',
      'Net pay': '9000.00',
      Paid: '1000.00',
      'Overpayment carried': '0.00',
      'Still due': '8000.00',
    },
  ]);
});

test('a recovery is a negative amount with its reason', () => {
  const source = createPayslipSource({ adjustments: [createAdjustment({ reason: 'Rent' })] });

  expect(exportRows(source)[1]).toMatchObject({
    Line: 'Advance recovery',
    Reason: 'Rent',
    Amount: '-1000.00',
  });
});

test("a period's net pay appears once", () => {
  const source = createPayslipSource({ adjustments: [createAdjustment()] });

  expect(exportRows(source).map((row) => row['Net pay'])).toEqual(['14000.00', '']);
});

test('an overpayment is carried out of its period as a negative amount', () => {
  const source = createPayslipSource({
    isClosed: true,
    payments: [createPayment({ amount: 15_300_00 })],
  });

  expect(exportRows(source)[0]).toMatchObject({
    'Net pay': '15000.00',
    Paid: '15300.00',
    'Overpayment carried': '-300.00',
  });
});

test('an open period is marked as provisional', () => {
  expect(exportRows(createPayslipSource())[0].Status).toBe('Provisional');
});

test('an imported record without lines still has a row', () => {
  const source = { ...createPayslipSource(), breakdown: createSalaryRecord({ net: 700_00 }) };

  expect(exportRows(source)).toMatchObject([{ Name: 'Asha', Line: '', 'Net pay': '700.00' }]);
});
