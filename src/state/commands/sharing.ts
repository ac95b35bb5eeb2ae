// Sharing changes no data and waits for the system's share sheet, so it runs outside the queue.
import { buildAttendanceCsv } from '../../core/csv/buildAttendanceCsv';
import { buildSalaryCsv } from '../../core/csv/buildSalaryCsv';
import { listDates } from '../../core/dates/calendar';
import { buildFileName, buildSourcesFileName } from '../../core/payslip/fileNames';
import type { DocumentOptions, PayslipSource } from '../../core/payslip/payslip';
import { renderPayslipsHtml } from '../../core/payslip/renderPayslipsHtml';
import { renderPayslipsText } from '../../core/payslip/renderPayslipsText';
import type { Result } from '../../core/result';
import type { DateRange, Helper, PayslipLanguage } from '../../core/schema';
import { loadData } from '../loadData';
import type { Runtime } from '../runtime';

interface PayslipsRequest {
  /** Must not be empty. */
  sources: readonly PayslipSource[];
  /** Defaults to each helper's `payslipLanguage`. */
  language?: PayslipLanguage;
}

function getDocumentOptions(runtime: Runtime, language?: PayslipLanguage): DocumentOptions {
  const { employerName } = runtime.dataStore.getState().settings;
  return { employerName, locale: runtime.services.locale, language };
}

export function sharePayslipsText(
  runtime: Runtime,
  { sources, language }: PayslipsRequest,
): Promise<Result> {
  const text = renderPayslipsText(sources, getDocumentOptions(runtime, language));
  return runtime.services.sharing.shareText(text);
}

export function sharePayslipsPdf(
  runtime: Runtime,
  { sources, language }: PayslipsRequest,
): Promise<Result> {
  return runtime.services.printing.sharePdf({
    fileName: buildSourcesFileName(sources.length === 1 ? 'Payslip' : 'Payslips', sources, 'pdf'),
    html: renderPayslipsHtml(sources, getDocumentOptions(runtime, language)),
  });
}

export function shareSalaryCsv(
  { services }: Runtime,
  sources: readonly PayslipSource[],
): Promise<Result> {
  return services.sharing.shareFile({
    fileName: buildSourcesFileName('Salaries', sources, 'csv'),
    mimeType: 'text/csv',
    content: buildSalaryCsv(sources, services.locale),
  });
}

export async function shareAttendanceCsv(
  runtime: Runtime,
  { helpers, range }: { helpers: readonly Helper[]; range: DateRange },
): Promise<Result> {
  const data = await loadData(runtime, { dates: listDates(range) });
  if (!data.ok) return data;
  const { attendanceDays } = data.value;
  return runtime.services.sharing.shareFile({
    fileName: buildFileName({ title: 'Attendance', helpers, range, extension: 'csv' }),
    mimeType: 'text/csv',
    content: buildAttendanceCsv({ helpers, attendanceDays, range }, runtime.services.locale),
  });
}
