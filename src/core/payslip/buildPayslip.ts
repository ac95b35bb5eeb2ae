import { getPeriodRange } from '../dates/ranges';
import type { SalaryBreakdown } from '../schema';
import { buildDayRows, hasDayCounts } from './dayRows';
import { buildPayRows } from './payRows';
import type { DocumentOptions, Payslip, PayslipRow, PayslipSource } from './payslip';
import { createPayslipFormatter, type PayslipFormatter } from './payslipFormatter';

function buildIdentityRows(
  { helper, breakdown }: PayslipSource,
  employerName: string,
  { strings, formatDateRange }: PayslipFormatter,
): PayslipRow[] {
  return [
    { label: strings.name, value: helper.name },
    { label: strings.period, value: formatDateRange(getPeriodRange(breakdown)) },
    { label: strings.category, value: helper.category },
    { label: strings.location, value: helper.location ?? '' },
    { label: strings.employer, value: employerName },
  ].filter((row) => row.value !== '');
}

function buildBalanceRows(
  breakdown: SalaryBreakdown,
  { strings, formatMoney }: PayslipFormatter,
): PayslipRow[] {
  // A record without day counts has no stored balances, and the default of 0 can be wrong.
  if (!hasDayCounts(breakdown)) return [];

  const { advanceBalance, carriedDeductions, isFinalSettlement } = breakdown;
  const advanceRow = {
    label: isFinalSettlement ? strings.advanceOwed : strings.advanceBalance,
    value: formatMoney(advanceBalance),
  };
  const deductionRow = {
    label: isFinalSettlement ? strings.deductionsOwed : strings.carriedDeductions,
    value: formatMoney(carriedDeductions),
  };
  return carriedDeductions > 0 ? [advanceRow, deductionRow] : [advanceRow];
}

function buildPaymentRows(
  { paymentStatus, salaryRecordId }: PayslipSource,
  { strings, formatDate, formatMoney }: PayslipFormatter,
): PayslipRow[] {
  const { payments, creditAmount, dueAmount, overpaidAmount } = paymentStatus;
  const rows: PayslipRow[] = payments.map((payment) => ({
    label: strings.paid,
    detail: `${formatDate(payment.date)} · ${strings.paymentMethods[payment.paymentMethod]}`,
    value: formatMoney(payment.amount),
  }));
  if (creditAmount > 0) rows.push({ label: strings.credit, value: formatMoney(creditAmount) });
  if (salaryRecordId === null && rows.length === 0) return [];

  const totalRow =
    overpaidAmount > 0
      ? { label: strings.overpaid, value: formatMoney(overpaidAmount), isTotal: true }
      : { label: strings.due, value: formatMoney(dueAmount), isTotal: true };
  return [...rows, totalRow];
}

export function buildPayslip(
  source: PayslipSource,
  { employerName, locale, language = source.helper.payslipLanguage }: DocumentOptions,
): Payslip {
  const formatter = createPayslipFormatter(language, source.currency, locale);
  const { strings, formatMoney } = formatter;
  const { breakdown } = source;
  const { paidAmount } = source.paymentStatus;
  return {
    language,
    title: breakdown.isFinalSettlement ? strings.finalSettlement : strings.payslip,
    provisionalNotice: source.salaryRecordId === null ? strings.provisionalNotice : null,
    identityRows: buildIdentityRows(source, employerName, formatter),
    dayRows: buildDayRows(breakdown, formatter),
    payRows: buildPayRows(breakdown, formatter),
    netRow: { label: strings.netPay, value: formatMoney(breakdown.net), isTotal: true },
    balanceRows: buildBalanceRows(breakdown, formatter),
    paymentRows: buildPaymentRows(source, formatter),
    acknowledgement: paidAmount > 0 ? strings.formatAcknowledgement(formatMoney(paidAmount)) : null,
  };
}
