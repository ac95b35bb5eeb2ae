import { PAYSLIP_STRINGS } from '../languages';
import type { Payslip, PayslipRow } from '../payslip';
import { html, type Markup } from './markup';

function renderIdentityRow({ label, value }: PayslipRow): Markup {
  return html`<tr>
    <th>${label}</th>
    <td>${value}</td>
  </tr>`;
}

function renderRow(row: PayslipRow, className = row.isTotal ? 'total' : ''): Markup {
  const labelCells = row.detail
    ? [html`<td>${row.label}</td>`, html`<td>${row.detail}</td>`]
    : html`<td colspan="2">${row.label}</td>`;
  return html`<tr class="${className}">
    ${labelCells}
    <td class="number">${row.value}</td>
  </tr>`;
}

function renderTable(rows: readonly PayslipRow[], netRow: PayslipRow | null = null): Markup {
  return html`<table class="grid rows">
    ${rows.map((row) => renderRow(row))}${netRow && renderRow(netRow, 'total net')}
  </table>`;
}

export function renderPayslipPage(payslip: Payslip): Markup {
  const { provisionalNotice, dayRows, balanceRows, paymentRows, acknowledgement } = payslip;
  const strings = PAYSLIP_STRINGS[payslip.language];
  return html`<section lang="${payslip.language}">
    <header><h1>${payslip.title}</h1></header>
    ${provisionalNotice && html`<p class="notice">${provisionalNotice}</p>`}
    <table class="identity">
      ${payslip.identityRows.map(renderIdentityRow)}
    </table>
    ${dayRows.length > 0 && [html`<h2>${strings.daysHeading}</h2>`, renderTable(dayRows)]}
    <h2>${strings.payHeading}</h2>
    ${renderTable(payslip.payRows, payslip.netRow)}
    ${balanceRows.length > 0 && renderTable(balanceRows)}
    ${paymentRows.length > 0 && [html`<h2>${strings.paymentsHeading}</h2>`, renderTable(paymentRows)]}
    <footer>
      ${acknowledgement && html`<p>${acknowledgement}</p>`}
      <div class="signatures">
        <p>${strings.helperSignature}</p>
        <p>${strings.employerSignature}</p>
        <p>${strings.date}</p>
      </div>
    </footer>
  </section>`;
}
