import { createAdjustment, createPayment } from '../../../test/builders';
import { createPayslipSource, DOCUMENT_OPTIONS } from '../../../test/payslipSources';
import { renderPayslipsHtml } from './renderPayslipsHtml';

const RAVI = { id: 'ravi', name: 'Ravi', payslipLanguage: 'hi' };

function extractBodyText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(\s*<[^>]+>\s*)+/g, ' ')
    .trim();
}

test('a single payslip shows every part of the model and the signature lines', () => {
  const source = createPayslipSource({ isClosed: true, payments: [createPayment()] });

  expect(extractBodyText(renderPayslipsHtml([source], DOCUMENT_OPTIONS))).toBe(
    [
      'Payslip Name Asha Period June 2026 Work Cook',
      'Days Payable days 30 Present 30 Unpaid days 0',
      'Pay Base pay ₹500.00 × 30 days ₹15,000.00 Net pay ₹15,000.00 Advance balance ₹0.00',
      'Payments Paid 30 Jun 2026 · Cash ₹1,000.00 Still due ₹14,000.00',
      'I have received ₹1,000.00. Helper’s signature Employer’s signature Date',
    ].join(' '),
  );
});

test('an open period says that it is provisional', () => {
  expect(renderPayslipsHtml([createPayslipSource()], DOCUMENT_OPTIONS)).toContain(
    'Provisional: this period is not closed',
  );
});

test("several payslips follow a summary sheet, each in its helper's language", () => {
  const html = renderPayslipsHtml(
    [createPayslipSource(), createPayslipSource({ helper: RAVI })],
    DOCUMENT_OPTIONS,
  );

  expect(html.match(/(?<=<h1>)[^<]+/g)).toEqual(['Pay summary', 'Payslip', 'वेतन पर्ची']);
});

test('the summary sheet has a signature column', () => {
  const html = renderPayslipsHtml(
    [createPayslipSource(), createPayslipSource({ helper: RAVI })],
    DOCUMENT_OPTIONS,
  );

  expect(html).toContain('<th>Signature</th>');
});

test('markup in any user text stays text', () => {
  const text = '<b>A & B</b>/..';
  const source = createPayslipSource({
    helper: { name: text, category: text, location: text },
    adjustments: [createAdjustment({ reason: text })],
  });

  const html = renderPayslipsHtml([source, createPayslipSource({ helper: RAVI })], {
    ...DOCUMENT_OPTIONS,
    employerName: text,
  });

  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;/..');
  expect(html).not.toContain('<b>');
});
