import { createAdjustment, createEntries, createPayment } from '../../../test/builders';
import { createPayslipSource, DOCUMENT_OPTIONS } from '../../../test/payslipSources';
import { renderPayslipsText } from './renderPayslipsText';

test("one helper's text is the whole payslip", () => {
  const source = createPayslipSource({
    entries: [
      ...createEntries('present', '2026-06-01', '2026-06-28'),
      ...createEntries('absent', '2026-06-29', '2026-06-30'),
    ],
    adjustments: [createAdjustment({ reason: 'School fees' })],
    isClosed: true,
    payments: [createPayment({ amount: 13000_00 })],
  });

  expect(renderPayslipsText([source], { ...DOCUMENT_OPTIONS, employerName: 'Mrs Mehta' })).toBe(
    `PAYSLIP
Name: Asha
Period: June 2026
Work: Cook
Employer: Mrs Mehta

Payable days: 28
• Present: 28
Unpaid days: 2
• Absent: 2 (29–30 Jun)

• Base pay: ₹14,000.00 (₹500.00 × 28 days)
• Advance recovery: −₹1,000.00 (1 Jun 2026 · School fees)

NET PAY: ₹13,000.00

Paid: ₹13,000.00 (30 Jun 2026 · Cash)
Still due: ₹0.00
Advance balance: ₹0.00`,
  );
});

test('an open period says that it is provisional', () => {
  expect(renderPayslipsText([createPayslipSource()], DOCUMENT_OPTIONS)).toContain(
    'Provisional: this period is not closed',
  );
});

test("several helpers' text is the summary by location", () => {
  const sources = [
    createPayslipSource({ helper: { location: 'Flat 2' }, isClosed: true }),
    createPayslipSource({ helper: { id: 'ravi', name: 'Ravi', rate: 10_00 }, currency: 'EUR' }),
  ];

  expect(renderPayslipsText(sources, DOCUMENT_OPTIONS)).toBe(
    `PAY SUMMARY
June 2026

Flat 2: ₹15,000.00
• Asha, June 2026: ₹15,000.00

No location: €300.00
• Ravi, June 2026 (provisional): €300.00

TOTAL NET PAY: ₹15,000.00 + €300.00
Still due: ₹15,000.00 + €300.00`,
  );
});
