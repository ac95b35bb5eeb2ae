import type { DeviceLocale } from '../locale';
import { ENGLISH_STRINGS } from '../payslip/languages/english';
import { getLineLabel, isAdjustmentLine } from '../payslip/payRows';
import type { PayslipSource } from '../payslip/payslip';
import type { SalaryLine } from '../schema';
import { serializeCsv, type CsvCell } from './serializeCsv';

const PERIOD_COLUMNS = [
  'Name',
  'Category',
  'Location',
  'Period start',
  'Period end',
  'Status',
  'Currency',
];
const LINE_COLUMNS = [
  'Line',
  'Reason',
  'From',
  'To',
  'Rate',
  'Divided by',
  'Days',
  'Sunday multiplier',
  'Amount',
];
const TOTAL_COLUMNS = ['Net pay', 'Paid', 'Overpayment carried', 'Still due'];

function buildPeriodCells({
  helper,
  breakdown,
  currency,
  salaryRecordId,
}: PayslipSource): CsvCell[] {
  return [
    helper.name,
    helper.category,
    helper.location,
    breakdown.periodStart,
    breakdown.periodEnd,
    salaryRecordId === null ? 'Provisional' : 'Closed',
    currency,
  ];
}

function buildOperandCells(line: SalaryLine, currency: string): CsvCell[] {
  if (isAdjustmentLine(line)) return [null, null, null, null];
  const rate = line.kind === 'other' ? line.unitAmount : line.rate;
  return [{ amount: rate, currency }, line.divisor, line.qty, line.multiplier];
}

function buildLineCells(line: SalaryLine, currency: string): CsvCell[] {
  return [
    getLineLabel(line, ENGLISH_STRINGS),
    line.reason,
    line.startDate,
    line.endDate,
    ...buildOperandCells(line, currency),
    { amount: line.total, currency },
  ];
}

/** Only a period's first row has its totals, so that summing a column counts each period once. */
function buildPeriodRows(source: PayslipSource): CsvCell[][] {
  const { breakdown, currency, paymentStatus } = source;
  const periodCells = buildPeriodCells(source);
  const { paidAmount, creditAmount, overpaidAmount, dueAmount } = paymentStatus;
  const totalCells = [breakdown.net, paidAmount, creditAmount - overpaidAmount, dueAmount].map(
    (amount) => ({ amount, currency }),
  );
  const [firstLineCells = LINE_COLUMNS.map(() => null), ...otherLinesCells] = breakdown.lines.map(
    (line) => buildLineCells(line, currency),
  );
  return [
    [...periodCells, ...firstLineCells, ...totalCells],
    ...otherLinesCells.map((cells) => [...periodCells, ...cells, ...TOTAL_COLUMNS.map(() => null)]),
  ];
}

/** Returns one row per salary line. A period's amounts add up to its net pay. */
export function buildSalaryCsv(sources: readonly PayslipSource[], locale: DeviceLocale): string {
  const header = [...PERIOD_COLUMNS, ...LINE_COLUMNS, ...TOTAL_COLUMNS];
  return serializeCsv([header, ...sources.flatMap(buildPeriodRows)], locale);
}
