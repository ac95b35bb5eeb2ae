import type { DayKind, SalaryBreakdown, UnpaidDay } from '../schema';
import { formatDateList } from './formatDateList';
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

/** A half day adds 0.5 to both totals, so that each total equals the sum of its rows. */
function buildDayKindRow(kind: DayKind, dayCount: number, formatter: PayslipFormatter): PayslipRow {
  const label = formatter.strings.dayKinds[kind];
  return kind === 'halfDay'
    ? { label: `${label} × ${dayCount}`, value: formatter.formatDecimal(dayCount / 2) }
    : { label, value: formatter.formatDecimal(dayCount) };
}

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

  const payableRows = PAYABLE_DAY_KINDS.filter((kind) => dayCounts[kind] > 0).map((kind) =>
    buildDayKindRow(kind, dayCounts[kind], formatter),
  );
  const unpaidRows = UNPAID_DAY_KINDS.filter((kind) => dayCounts[kind] > 0).map((kind) => {
    const dates = unpaidDays.filter((day) => day.reason === kind).map((day) => day.date);
    return {
      ...buildDayKindRow(kind, dayCounts[kind], formatter),
      detail: formatDateList(dates, strings.dateLocale),
    };
  });

  return [
    { label: strings.payableDays, value: formatDecimal(breakdown.payableDayCount), isTotal: true },
    ...payableRows,
    { label: strings.unpaidDays, value: formatDecimal(breakdown.unpaidDayCount), isTotal: true },
    ...unpaidRows,
  ];
}
