import { buildPayslip } from './buildPayslip';
import { buildSummarySheet } from './buildSummarySheet';
import { groupByLocation } from './groupByLocation';
import { DOCUMENT_STYLES } from './html/documentStyles';
import { html } from './html/markup';
import { renderPayslipPage } from './html/renderPayslipPage';
import { renderSummaryPage } from './html/renderSummaryPage';
import type { DocumentOptions, PayslipSource } from './payslip';

/** Returns an A4 document with one payslip a page, after a summary sheet if there are several. */
export function renderPayslipsHtml(
  sources: readonly PayslipSource[],
  options: DocumentOptions,
): string {
  const summaryPage = sources.length > 1 && renderSummaryPage(buildSummarySheet(sources, options));
  // The pages follow the summary sheet's order, so a printed stack splits by location.
  const payslipPages = groupByLocation(sources)
    .flatMap((group) => group.sources)
    .map((source) => renderPayslipPage(buildPayslip(source, options)));

  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${summaryPage ? 'Payslips' : 'Payslip'}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        ${summaryPage} ${payslipPages}
      </body>
    </html>`.source;
}
