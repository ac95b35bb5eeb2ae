import { formatDateList } from '../dates/formatDateList';
import type { DayKind, SalaryBreakdown, UnpaidDay } from '../schema';
import type { PayslipRow } from './payslip';
import type { PayslipFormatter } from './payslipFormatter';

const PAYABLE_DAY_KINDS: readonly DayKind[] = [
  'present',
  'halfDay',
  'halfDayOnWeeklyOff',
  'weeklyOff',
  'holiday',
  'paidLeave',
];

const UNPAID_DAY_KINDS: readonly UnpaidDay['reason'][] = [
  'absent',
  'unpaidLeave',
  'halfDay',
  'unpaidWeeklyOff',
  'unmarked',
];

/** False for an imported record that holds only lines and totals. */
export function hasDayCounts(breakdown: SalaryBreakdown): boolean {
  return breakdown.payableDayCount + breakdown.unpaidDayCount > 0;
}

export function buildDayRows(
  breakdown: SalaryBreakdown,
  formatter: PayslipFormatter,
): PayslipRow[] {
  if (!hasDayCounts(breakdown)) return [];
  const { strings, formatDecimal } = formatter;
  const { dayCounts, unpaidDays } = breakdown;

  // A half day adds 0.5 to both totals, so that each total equals the sum of its rows.
  function buildRow(kind: DayKind, label = strings.dayKinds[kind]): PayslipRow {
    const dates = unpaidDays.filter((day) => day.reason === kind).map((day) => day.date);
    return {
      label,
      value: formatDecimal(kind === 'halfDay' ? dayCounts[kind] / 2 : dayCounts[kind]),
      detail: dates.length > 0 ? formatDateList(dates, strings.dateLocale) : undefined,
    };
  }

  const payableRows = PAYABLE_DAY_KINDS.filter((kind) => dayCounts[kind] > 0).map((kind) =>
    buildRow(kind),
  );
  const unpaidRows = UNPAID_DAY_KINDS.filter((kind) => dayCounts[kind] > 0).map((kind) =>
    kind === 'halfDay' ? buildRow(kind, strings.unworkedHalfDay) : buildRow(kind),
  );

  return [
    { label: strings.payableDays, value: formatDecimal(breakdown.payableDayCount), isTotal: true },
    ...payableRows,
    { label: strings.unpaidDays, value: formatDecimal(breakdown.unpaidDayCount), isTotal: true },
    ...unpaidRows,
  ];
}
