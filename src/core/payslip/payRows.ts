import type { SalaryBreakdown, SalaryLine } from '../schema';
import type { PayslipStrings } from './languages';
import type { PayslipRow } from './payslip';
import type { PayslipFormatter } from './payslipFormatter';

export function isAdjustmentLine({ kind }: SalaryLine): boolean {
  return kind === 'bonus' || kind === 'deduction' || kind === 'advanceRecovery';
}

export function getLineLabel(line: SalaryLine, strings: PayslipStrings): string {
  return line.kind === 'other' ? line.label : strings.lineKinds[line.kind];
}

/** Returns "₹30,000.00 ÷ 30 × 27 days" or "₹500.00 × 50% × 2 Sundays". */
function formatFormula(line: SalaryLine, formatter: PayslipFormatter): string {
  const { strings, formatDecimal, formatMoney } = formatter;
  if (line.kind === 'other') return `${formatDecimal(line.qty)} × ${formatMoney(line.unitAmount)}`;

  const unitName = line.kind === 'sundayPremium' ? strings.sunday : strings.day;
  const terms = [formatMoney(line.rate)];
  if (line.divisor > 1) terms.push(`÷ ${line.divisor}`);
  // `multiplier` has at most two decimals, so rounding removes only floating-point error.
  if (line.multiplier !== null) terms.push(`× ${Math.round((line.multiplier - 1) * 100)}%`);
  terms.push(`× ${formatDecimal(line.qty)} ${line.qty === 1 ? unitName.one : unitName.other}`);
  return terms.join(' ');
}

function buildEarningRow(
  line: SalaryLine,
  hasSeveralPayTerms: boolean,
  formatter: PayslipFormatter,
): PayslipRow {
  const { startDate, endDate } = line;
  const label = getLineLabel(line, formatter.strings);
  return {
    label:
      hasSeveralPayTerms && startDate && endDate
        ? `${label}, ${formatter.formatDateRange({ startDate, endDate })}`
        : label,
    detail: formatFormula(line, formatter),
    value: formatter.formatMoney(line.total),
  };
}

function buildAdjustmentRow(line: SalaryLine, formatter: PayslipFormatter): PayslipRow {
  const dateText = line.startDate && formatter.formatDate(line.startDate);
  return {
    label: getLineLabel(line, formatter.strings),
    detail: [dateText, line.reason.trim()].filter(Boolean).join(' · '),
    value: formatter.formatMoney(line.total),
  };
}

export function buildPayRows(
  breakdown: SalaryBreakdown,
  formatter: PayslipFormatter,
): PayslipRow[] {
  const { lines, gross } = breakdown;
  const hasSeveralPayTerms = lines.filter((line) => line.kind === 'base').length > 1;
  const earningRows = lines
    .filter((line) => !isAdjustmentLine(line))
    .map((line) => buildEarningRow(line, hasSeveralPayTerms, formatter));
  const adjustmentRows = lines
    .filter(isAdjustmentLine)
    .map((line) => buildAdjustmentRow(line, formatter));

  // The gross pay would repeat the only earning or the net pay.
  if (earningRows.length < 2 || adjustmentRows.length === 0) {
    return [...earningRows, ...adjustmentRows];
  }
  const grossRow = {
    label: formatter.strings.grossPay,
    value: formatter.formatMoney(gross),
    isTotal: true,
  };
  return [...earningRows, grossRow, ...adjustmentRows];
}
