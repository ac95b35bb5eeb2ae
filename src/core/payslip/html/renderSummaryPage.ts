import type { SummaryAmounts, SummaryGroup, SummaryRow, SummarySheet } from '../buildSummarySheet';
import { html, type Markup } from './markup';

function renderRow(row: SummaryRow): Markup {
  return html`<tr>
    <td>${row.helperName}</td>
    <td class="period">${row.period}</td>
    <td class="number">${row.payableDays}</td>
    <td class="number">${row.net}</td>
    <td class="number">${row.due}</td>
    <td class="signature-cell"></td>
  </tr>`;
}

function renderTotalRow(label: string, total: SummaryAmounts): Markup {
  return html`<tr class="total">
    <td colspan="3">${label}</td>
    <td class="number">${total.net}</td>
    <td class="number">${total.due}</td>
    <td></td>
  </tr>`;
}

function renderLocationGroup({ title, rows, totals }: SummaryGroup): Markup[] {
  return [
    html`<tr class="location">
      <th colspan="6">${title}</th>
    </tr>`,
    ...rows.map(renderRow),
    ...totals.map((total) => renderTotalRow('Subtotal', total)),
  ];
}

export function renderSummaryPage(sheet: SummarySheet): Markup {
  const { groups, provisionalNotice } = sheet;
  const bodyRows =
    groups.length > 1
      ? groups.flatMap(renderLocationGroup)
      : groups.flatMap((group) => group.rows.map(renderRow));
  return html`<section lang="en">
    <header>
      <h1>${sheet.title}</h1>
      <p>${sheet.subtitle}</p>
    </header>
    ${provisionalNotice && html`<p class="notice">${provisionalNotice}</p>`}
    <table class="grid summary">
      <thead>
        <tr>
          <th>Name</th>
          <th>Period</th>
          <th class="number">Days</th>
          <th class="number">Net pay</th>
          <th class="number">Still due</th>
          <th>Signature</th>
        </tr>
      </thead>
      <tbody>
        ${bodyRows} ${sheet.totals.map((total) => renderTotalRow('Total', total))}
      </tbody>
    </table>
  </section>`;
}
