import { type CalendarDay, listDays } from '../dates/calendar';
import { isEmployedOn } from '../helpers/employment';
import { getPayTermsOn } from '../helpers/payTerms';
import type {
  AttendanceEntry,
  DateRange,
  DayCounts,
  DayKind,
  DayStatus,
  Helper,
  PayTerms,
  SalaryBreakdown,
  SalaryRecordSummary,
  UnpaidDay,
} from '../schema';
import { findPaidLeaveDates } from './paidLeave';

/** How many payable days one day of each kind is. */
export const PAYABLE_FRACTIONS: Record<DayKind, number> = {
  present: 1,
  halfDay: 0.5,
  halfDayOnWeeklyOff: 1,
  holiday: 1,
  weeklyOff: 1,
  paidLeave: 1,
  unpaidLeave: 0,
  unpaidWeeklyOff: 0,
  absent: 0,
  unmarked: 0,
};

const ZERO_DAY_COUNTS: DayCounts = {
  present: 0,
  halfDay: 0,
  halfDayOnWeeklyOff: 0,
  holiday: 0,
  weeklyOff: 0,
  paidLeave: 0,
  unpaidLeave: 0,
  unpaidWeeklyOff: 0,
  absent: 0,
  unmarked: 0,
};

export interface ClassifiedDay extends CalendarDay {
  kind: DayKind;
  terms: PayTerms;
}

type DaySummary = Pick<
  SalaryBreakdown,
  'dayCounts' | 'payableDayCount' | 'unpaidDayCount' | 'unpaidDays' | 'paidLeaveDates'
>;

/** Returns each employed day of `period` with its kind and the pay terms in force. */
export function classifyDays(
  helper: Helper,
  period: DateRange,
  entries: readonly AttendanceEntry[],
  salaryRecords: readonly SalaryRecordSummary[],
): ClassifiedDay[] {
  const statuses = new Map(entries.map((entry) => [entry.date, entry.status]));
  const paidLeaveDates = findPaidLeaveDates(helper, entries, salaryRecords);
  return listDays(period)
    .filter(({ date }) => isEmployedOn(helper, date))
    .map(({ date, weekday }) => {
      const terms = getPayTermsOn(helper, date);
      const status = statuses.get(date) ?? 'unmarked';
      const kind = getDayKind(status, terms, weekday, paidLeaveDates.has(date));
      return { date, weekday, kind, terms };
    });
}

function getDayKind(
  status: DayStatus,
  terms: PayTerms,
  weekday: number,
  isWithinLeaveAllowance: boolean,
): DayKind {
  const isWeeklyOff = terms.weeklyOff === weekday;
  const isPaidWeeklyOff = isWeeklyOff && terms.payType !== 'daily';
  switch (status) {
    case 'leave':
      return isWithinLeaveAllowance ? 'paidLeave' : 'unpaidLeave';
    case 'halfDay':
      return isPaidWeeklyOff ? 'halfDayOnWeeklyOff' : 'halfDay';
    case 'unmarked':
      if (!isWeeklyOff) return 'unmarked';
      return isPaidWeeklyOff ? 'weeklyOff' : 'unpaidWeeklyOff';
    default:
      return status;
  }
}

function isUnpaidKind(kind: DayKind): kind is UnpaidDay['reason'] {
  return PAYABLE_FRACTIONS[kind] < 1;
}

export function summarizeDays(days: readonly ClassifiedDay[]): DaySummary {
  const summary: DaySummary = {
    payableDayCount: 0,
    unpaidDayCount: 0,
    dayCounts: { ...ZERO_DAY_COUNTS },
    unpaidDays: [],
    paidLeaveDates: [],
  };
  for (const { date, kind } of days) {
    summary.payableDayCount += PAYABLE_FRACTIONS[kind];
    summary.unpaidDayCount += 1 - PAYABLE_FRACTIONS[kind];
    summary.dayCounts[kind] += 1;
    if (isUnpaidKind(kind)) summary.unpaidDays.push({ date, reason: kind });
    if (kind === 'paidLeave') summary.paidLeaveDates.push(date);
  }
  return summary;
}
