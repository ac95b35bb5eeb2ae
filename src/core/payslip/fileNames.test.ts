import { createHelper, JUNE } from '../../../test/builders';
import { buildFileName } from './fileNames';

function buildPayslipFileName(names, range = JUNE) {
  const helpers = names.map((name) => createHelper({ name }));
  return buildFileName({ title: 'Payslip', helpers, range, extension: 'pdf' });
}

test.each([
  ['Asha Devi', 'Payslip-Asha-Devi-June-2026.pdf'],
  ['सुनीता देवी', 'Payslip-सुनीता-देवी-June-2026.pdf'],
  ['<b>A & B</b>/..', 'Payslip-b-A-B-b-June-2026.pdf'],
  ['..\\#?%:*\u202e😀', 'Payslip-June-2026.pdf'],
])('the name %j gives %s', (name, expectedFileName) => {
  expect(buildPayslipFileName([name])).toBe(expectedFileName);
});

test('a file for several helpers names only the period', () => {
  const week = { startDate: '2026-06-29', endDate: '2026-07-05' };

  expect(buildPayslipFileName(['Asha', 'Ravi'], week)).toBe('Payslip-29-Jun-to-5-Jul-2026.pdf');
});

test('the longest name stays within 255 bytes', () => {
  expect(Buffer.byteLength(buildPayslipFileName(['𠮷'.repeat(60)]))).toBeLessThanOrEqual(255);
});
