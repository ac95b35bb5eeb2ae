import { sumBy } from '../collections';
import { containsRange, getPeriodRange, type PeriodBounds } from '../dates/ranges';
import { clipToEmployment } from '../helpers/employment';
import { getPayTermsOn } from '../helpers/payTerms';
import { calculatePercentFloor } from '../money/arithmetic';
import { getPayPeriod } from '../periods/payPeriods';
import {
  type Adjustment,
  type AttendanceEntry,
  type Helper,
  type IsoDate,
  type MinorUnits,
  type SalaryBreakdown,
  type SalaryRecordSummary,
  UNLIMITED_RECOVERY_PERCENT,
  type WeekStart,
} from '../schema';
import {
  type AdvanceRecovery,
  allocateAdvances,
  allocateBonuses,
  allocateDeductions,
  type AppliedAdjustment,
  listAdjustmentsByKind,
  type RecoveryChoices,
  sumAppliedAmounts,
  sumRemainingBalances,
} from './allocateAdjustments';
import { classifyDays, summarizeDays } from './classifyDays';
import {
  buildAdjustmentLine,
  buildBaseLine,
  buildSundayPremiumLines,
  splitByDayRate,
} from './salaryLines';

/** Records of other helpers are ignored. */
export interface SalaryInput extends PeriodBounds, RecoveryChoices {
  helper: Helper;
  /** Must cover every calendar month that the period touches, for the leave allowance. */
  entries: readonly AttendanceEntry[];
  /** In creation order. */
  adjustments: readonly Adjustment[];
  salaryRecords: readonly SalaryRecordSummary[];
  currentDate: IsoDate;
  /** Decides which saved records are parts of the same week. Defaults to Monday. */
  weekStart?: WeekStart;
}

/** `periodStart` and `periodEnd` are clipped to the employment and to `currentDate`. */
export interface Salary extends SalaryBreakdown {
  basePay: MinorUnits;
  sundayPremium: MinorUnits;
  /** The positive amounts that closing allocates. */
  appliedAdjustments: AppliedAdjustment[];
  /** Every advance that this salary can recover from, also where the amount is zero. */
  recoveries: AdvanceRecovery[];
  /** The open advances that are dated after the period and not included. */
  laterAdvances: Adjustment[];
}

/** net = base pay + Sunday premium + bonuses − deductions − advance recovery */
export function calculateSalary(input: SalaryInput): Salary {
  const { helper, currentDate, weekStart = 1, recoveryOverrides, includedAdvanceIds = [] } = input;
  const belongsToHelper = ({ helperId }: { helperId: string }): boolean => helperId === helper.id;
  const entries = input.entries.filter(belongsToHelper);
  const salaryRecords = input.salaryRecords.filter(belongsToHelper);
  const openAdjustments = input.adjustments.filter(belongsToHelper).filter(isOpen);

  const period = clipToEmployment(helper, getPeriodRange(input), currentDate);
  const { startDate: periodStart, endDate: periodEnd } = period ?? getPeriodRange(input);
  const days = period ? classifyDays(helper, period, entries, salaryRecords) : [];

  const segments = splitByDayRate(days);
  const baseLines = segments.map(buildBaseLine);
  const sundayPremiumLines = segments.flatMap(buildSundayPremiumLines);
  const basePay = sumBy(baseLines, (line) => line.total);
  const sundayPremium = sumBy(sundayPremiumLines, (line) => line.total);
  const gross = basePay + sundayPremium;

  const isFinalSettlement = period?.endDate === helper.endDate;
  const isDue = ({ id, date }: Adjustment): boolean =>
    period !== null && (date <= periodEnd || isFinalSettlement || includedAdvanceIds.includes(id));
  const dueAdjustments = openAdjustments.filter(isDue);

  const appliedBonuses = allocateBonuses(dueAdjustments);
  const bonuses = sumAppliedAmounts(appliedBonuses);

  const appliedDeductions = allocateDeductions(dueAdjustments, gross + bonuses);
  const deductions = sumAppliedAmounts(appliedDeductions);

  const recoveries = allocateAdvances(dueAdjustments, {
    availablePay: gross + bonuses - deductions,
    recoveryLimit: getRecoveryLimit(helper, gross),
    isFinalSettlement,
    siblingRecordIds: listSiblingRecordIds(helper, salaryRecords, periodEnd, weekStart),
    recoveryOverrides,
  });
  const advanceRecovered = sumAppliedAmounts(recoveries);

  const net = gross + bonuses - deductions - advanceRecovered;

  const appliedAdjustments = [...appliedBonuses, ...appliedDeductions, ...recoveries].filter(
    ({ amount }) => amount > 0,
  );
  const adjustmentLines = appliedAdjustments.map(({ adjustment, amount }) =>
    buildAdjustmentLine(adjustment, amount),
  );
  return {
    periodStart,
    periodEnd,
    lines: [...baseLines, ...sundayPremiumLines, ...adjustmentLines],
    basePay,
    sundayPremium,
    gross,
    bonuses,
    deductions,
    advanceRecovered,
    net,
    ...summarizeDays(days),
    advanceBalance: sumRemainingBalances(recoveries),
    carriedDeductions: sumRemainingBalances(appliedDeductions),
    isFinalSettlement,
    appliedAdjustments,
    recoveries,
    laterAdvances: listAdjustmentsByKind(openAdjustments, 'advance').filter(
      (advance) => !isDue(advance),
    ),
  };
}

function isOpen(adjustment: Adjustment): boolean {
  return adjustment.state === 'open';
}

/** Without a limit the cap is Infinity, not `gross`, so that a bonus also repays an advance. */
function getRecoveryLimit({ recoveryLimitPercent }: Helper, gross: MinorUnits): number {
  if (recoveryLimitPercent === UNLIMITED_RECOVERY_PERCENT) return Infinity;
  return calculatePercentFloor(gross, recoveryLimitPercent);
}

/** Lists the saved parts of the week or month that contains `date`. Daily paydays have none. */
function listSiblingRecordIds(
  helper: Helper,
  salaryRecords: readonly SalaryRecordSummary[],
  date: IsoDate,
  weekStart: WeekStart,
): string[] {
  if (getPayTermsOn(helper, date).payType === 'daily') return [];
  const payPeriod = getPayPeriod(helper, date, weekStart);
  return salaryRecords
    .filter((record) => containsRange(payPeriod, getPeriodRange(record)))
    .map((record) => record.id);
}
