// Chat apps use proportional fonts and differ in markup, so this text has no columns and no bold.
import { buildPayslip } from './buildPayslip';
import {
  buildSummarySheet,
  type SummaryAmounts,
  type SummaryGroup,
  type SummarySheet,
} from './buildSummarySheet';
import { listDistinctHelpers } from './coverage';
import type { DocumentOptions, Payslip, PayslipRow, PayslipSource } from './payslip';

const PAYSLIP_SEPARATOR = '\n\n――――――――\n\n';

/** Separates paragraphs with a blank line, and drops null lines and empty paragraphs. */
function joinParagraphs(paragraphs: readonly (string | null)[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function renderRow({ label, value, detail }: PayslipRow): string {
  return detail ? `${label}: ${value} (${detail})` : `${label}: ${value}`;
}

function renderListRow(row: PayslipRow): string {
  return row.isTotal ? renderRow(row) : `• ${renderRow(row)}`;
}

function renderPayslip(payslip: Payslip): string {
  const { netRow } = payslip;
  return joinParagraphs([
    [payslip.title.toUpperCase(), ...payslip.identityRows.map(renderRow)],
    [payslip.provisionalNotice],
    payslip.dayRows.map(renderListRow),
    payslip.payRows.map(renderListRow),
    [renderRow({ ...netRow, label: netRow.label.toUpperCase() })],
    [...payslip.paymentRows, ...payslip.balanceRows].map(renderRow),
  ]);
}

function renderTotal(totals: readonly SummaryAmounts[], column: keyof SummaryAmounts): string {
  return totals.map((total) => total[column]).join(' + ');
}

function renderGroup(group: SummaryGroup, hasHeading: boolean): (string | null)[] {
  return [
    hasHeading ? `${group.title}: ${renderTotal(group.totals, 'net')}` : null,
    ...group.rows.map((row) => `• ${row.helperName}, ${row.period}: ${row.net}`),
  ];
}

function renderSummarySheet(sheet: SummarySheet): string {
  return joinParagraphs([
    [sheet.title.toUpperCase(), sheet.subtitle],
    [sheet.provisionalNotice],
    ...sheet.groups.map((group) => renderGroup(group, sheet.groups.length > 1)),
    [
      `TOTAL NET PAY: ${renderTotal(sheet.totals, 'net')}`,
      `Still due: ${renderTotal(sheet.totals, 'due')}`,
    ],
  ]);
}

/** Returns one helper's payslips, or the summary sheet of several helpers: one chat message. */
export function renderPayslipsText(
  sources: readonly PayslipSource[],
  options: DocumentOptions,
): string {
  if (listDistinctHelpers(sources).length > 1)
    return renderSummarySheet(buildSummarySheet(sources, options));
  return sources
    .map((source) => renderPayslip(buildPayslip(source, options)))
    .join(PAYSLIP_SEPARATOR);
}
