import { type AppData, getLoadedValue } from '../appData';
import { extendToWholeMonths, listDays, listMonthDays, listMonths } from '../dates/calendar';
import type { RecoveryChoices } from '../salary/allocateAdjustments';
import { calculateSalary, type Salary } from '../salary/calculateSalary';
import type { DateRange, Helper, IsoDate, Ledger } from '../schema';

/** The loaded data that reports and closes are calculated from. */
export interface ReportData extends Pick<
  AppData,
  'settings' | 'closedRanges' | 'attendanceDays' | 'ledgers' | 'salaryRecords'
> {
  currentDate: IsoDate;
}

/** Lists the dates that must be loaded to calculate `periods`: every month that they touch. */
export function listRequiredDates(periods: readonly DateRange[]): IsoDate[] {
  const months = new Set(periods.flatMap(listMonths));
  return [...months].flatMap(listMonthDays).map((day) => day.date);
}

/** Calls `calculateSalary` with loaded data. Throws if a required date is not loaded. */
export function calculatePeriodSalary(
  { attendanceDays, settings, currentDate }: ReportData,
  helper: Helper,
  ledger: Ledger,
  period: DateRange,
  choices: RecoveryChoices = {},
): Salary {
  const entries = listDays(extendToWholeMonths(period))
    .map(({ date }) => getLoadedValue(attendanceDays, date).entries.get(helper.id))
    .filter((entry) => entry !== undefined);
  return calculateSalary({
    helper,
    entries,
    adjustments: ledger.adjustments,
    salaryRecords: ledger.salaryRecords,
    periodStart: period.startDate,
    periodEnd: period.endDate,
    currentDate,
    weekStart: settings.weekStart,
    recoveryOverrides: choices.recoveryOverrides,
    includedAdvanceIds: choices.includedAdvanceIds,
  });
}
