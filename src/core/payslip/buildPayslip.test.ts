import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { createPayslipSource, DOCUMENT_OPTIONS } from '../../../test/payslipSources';
import { buildPayslip } from './buildPayslip';

const MONTHLY_TERMS = { payType: 'monthly', rate: 30000_00 };

function createPayslip(sourceOptions = {}, documentOptions = {}) {
  return buildPayslip(createPayslipSource(sourceOptions), {
    ...DOCUMENT_OPTIONS,
    ...documentOptions,
  });
}

describe('formulas', () => {
  test('daily pay is the rate times the days', () => {
    expect(createPayslip().payRows).toEqual([
      { label: 'Base pay', detail: '₹500.00 × 30 days', value: '₹15,000.00' },
    ]);
  });

  test('monthly pay shows the division instead of a rounded day rate', () => {
    const { payRows } = createPayslip({ helper: { payType: 'monthly', rate: 10000_00 } });

    expect(payRows).toEqual([
      { label: 'Base pay', detail: '₹10,000.00 ÷ 30 × 30 days', value: '₹10,000.00' },
    ]);
  });

  test('a Sunday multiplier shows the extra share as an exact percentage', () => {
    const { payRows } = createPayslip({
      helper: { rate: 500_10, sundayPremiumType: 'multiplier', sundayPremiumValue: 1.15 },
      entries: createEntries('present', '2026-06-07'),
    });

    expect(payRows[1]).toEqual({
      label: 'Sunday premium',
      detail: '₹500.10 × 15% × 1 Sunday',
      value: '₹75.02',
    });
  });

  test('a fixed Sunday extra is the extra times the Sundays', () => {
    const { payRows } = createPayslip({
      helper: { sundayPremiumType: 'fixedExtra', sundayPremiumValue: 100_00 },
    });

    expect(payRows[1].detail).toBe('₹100.00 × 4 Sundays');
  });

  test('a raise labels each base line with its dates', () => {
    const previousPayTerms = [{ ...createHelper(MONTHLY_TERMS), endDate: '2026-06-21' }];
    const { payRows } = createPayslip({
      helper: { payType: 'monthly', rate: 36000_00, previousPayTerms },
    });

    expect(payRows.map((row) => row.label)).toEqual([
      'Base pay, 1–21 Jun 2026',
      'Base pay, 22–30 Jun 2026',
    ]);
  });

  test('the gross pay separates several earnings from the adjustments', () => {
    const { payRows } = createPayslip({
      helper: { sundayPremiumType: 'fixedExtra', sundayPremiumValue: 100_00 },
      adjustments: [createAdjustment()],
    });

    expect(payRows[2]).toEqual({ label: 'Gross pay', value: '₹15,400.00', isTotal: true });
  });
});

describe('days', () => {
  test('each total is followed by its kinds of day, with the unpaid dates', () => {
    const { dayRows } = createPayslip({
      helper: { ...MONTHLY_TERMS, paidLeavePerMonth: 1, weeklyOff: 0 },
      entries: [
        ...createEntries('present', '2026-06-01', '2026-06-22'),
        ...createEntries('halfDay', '2026-06-23'),
        ...createEntries('leave', '2026-06-24', '2026-06-25'),
        ...createEntries('absent', '2026-06-26'),
      ],
    });

    expect(dayRows).toEqual([
      { label: 'Payable days', value: '24.5', isTotal: true },
      { label: 'Present', value: '22' },
      { label: 'Half day', value: '0.5', detail: '23 Jun' },
      { label: 'Weekly off', value: '1' },
      { label: 'Paid leave', value: '1' },
      { label: 'Unpaid days', value: '5.5', isTotal: true },
      { label: 'Absent', value: '1', detail: '26 Jun' },
      { label: 'Unpaid leave', value: '1', detail: '25 Jun' },
      { label: 'Half day not worked', value: '0.5', detail: '23 Jun' },
      { label: 'Unmarked', value: '3', detail: '27, 29–30 Jun' },
    ]);
  });

  test('unpaid dates in two months name both', () => {
    const { dayRows } = createPayslip({
      entries: [],
      periodStart: '2026-06-29',
      periodEnd: '2026-07-02',
    });

    expect(dayRows.at(-1).detail).toBe('29–30 Jun; 1–2 Jul');
  });
});

describe('adjustments', () => {
  test('a line shows its date and reason', () => {
    const { payRows } = createPayslip({
      adjustments: [createAdjustment({ reason: 'School fees' })],
    });

    expect(payRows[1]).toEqual({
      label: 'Advance recovery',
      detail: '1 Jun 2026 · School fees',
      value: '−₹1,000.00',
    });
  });

  test('the balances show what the pay could not cover', () => {
    const { balanceRows } = createPayslip({
      adjustments: [
        createAdjustment({ kind: 'deduction', amount: 15500_00 }),
        createAdjustment({ amount: 200_00 }),
      ],
    });

    expect(balanceRows).toEqual([
      { label: 'Advance balance', value: '₹200.00' },
      { label: 'Deductions carried forward', value: '₹500.00' },
    ]);
  });

  test('a final settlement states what is still owed', () => {
    const payslip = createPayslip({
      helper: { archived: true, endDate: '2026-06-02' },
      adjustments: [createAdjustment({ amount: 1500_00 })],
    });

    expect(payslip).toMatchObject({
      title: 'Final settlement',
      balanceRows: [{ label: 'Advance still owed to the employer', value: '₹500.00' }],
    });
  });
});

describe('payments', () => {
  test('a part payment is listed above what is still due', () => {
    const { paymentRows } = createPayslip({ isClosed: true, payments: [createPayment()] });

    expect(paymentRows).toEqual([
      { label: 'Paid', detail: '30 Jun 2026 · Cash', value: '₹1,000.00' },
      { label: 'Still due', value: '₹14,000.00', isTotal: true },
    ]);
  });

  test('the helper acknowledges the amount paid, not the net pay', () => {
    const { acknowledgement } = createPayslip({ isClosed: true, payments: [createPayment()] });

    expect(acknowledgement).toBe('I have received ₹1,000.00.');
  });

  test('an unpaid record has no acknowledgement', () => {
    expect(createPayslip({ isClosed: true }).acknowledgement).toBeNull();
  });

  test('an overpayment replaces the amount due', () => {
    const { paymentRows } = createPayslip({
      isClosed: true,
      payments: [createPayment({ amount: 15300_00 })],
    });

    expect(paymentRows.at(-1)).toEqual({ label: 'Overpaid', value: '₹300.00', isTotal: true });
  });

  test("another period's overpayment is listed", () => {
    const source = createPayslipSource({ isClosed: true });
    const paymentStatus = { ...source.paymentStatus, creditAmount: 300_00, dueAmount: 14700_00 };

    expect(buildPayslip({ ...source, paymentStatus }, DOCUMENT_OPTIONS).paymentRows[0]).toEqual({
      label: 'Overpaid in another period',
      value: '₹300.00',
    });
  });

  test('an open period without payments has no payment rows', () => {
    expect(createPayslip().paymentRows).toEqual([]);
  });
});

describe('languages', () => {
  describe.each([
    ['en', 'Base pay', '₹500.00 × 30 days', 'June 2026'],
    ['hi', 'मूल वेतन', '₹500.00 × 30 दिन', 'जून 2026'],
    ['es', 'Sueldo base', '₹500.00 × 30 días', 'junio 2026'],
    ['pt', 'Salário base', '₹500.00 × 30 dias', 'junho 2026'],
    ['id', 'Gaji pokok', '₹500.00 × 30 hari', 'Juni 2026'],
    ['fil', 'Batayang sahod', '₹500.00 × 30 araw', 'Hunyo 2026'],
  ])('a saved record is translated to %s', (payslipLanguage, label, detail, period) => {
    const payslip = createPayslip({ helper: { payslipLanguage }, isClosed: true });

    test('in its pay rows', () => {
      expect(payslip.payRows[0]).toMatchObject({ label, detail });
    });

    test('in its month name', () => {
      expect(payslip.identityRows[1].value).toBe(period);
    });
  });

  test("the language option overrides the helper's", () => {
    expect(createPayslip({ helper: { payslipLanguage: 'hi' } }, { language: 'en' }).title).toBe(
      'Payslip',
    );
  });
});

test('an imported record without operands shows its own lines and no invented counts', () => {
  const breakdown = createSalaryRecord({
    lines: [{ label: 'Wages', qty: 2, unitAmount: 500_00, total: 1000_00 }],
  });

  expect(buildPayslip({ ...createPayslipSource(), breakdown }, DOCUMENT_OPTIONS)).toMatchObject({
    payRows: [{ label: 'Wages', detail: '2 × ₹500.00', value: '₹1,000.00' }],
    dayRows: [],
    balanceRows: [],
  });
});
