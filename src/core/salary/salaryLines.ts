import { sumBy } from '../collections';
import { DAYS_PER_WEEK, getMonth, listMonthDays, SUNDAY } from '../dates/calendar';
import { scaleAmount } from '../money/arithmetic';
import type {
  Adjustment,
  AdjustmentKind,
  DateRange,
  DayKind,
  IsoDate,
  MinorUnits,
  PayTerms,
  SalaryLine,
} from '../schema';
import { type ClassifiedDay, PAYABLE_FRACTIONS } from './classifyDays';

export type CalculatedLineKind = Exclude<SalaryLine['kind'], 'other'>;

export const LINE_LABELS: Record<CalculatedLineKind, string> = {
  base: 'Base pay',
  sundayPremium: 'Sunday premium',
  bonus: 'Bonus',
  deduction: 'Deduction',
  advanceRecovery: 'Advance recovery',
};

const ADJUSTMENT_LINE_KINDS: Record<AdjustmentKind, CalculatedLineKind> = {
  bonus: 'bonus',
  deduction: 'deduction',
  advance: 'advanceRecovery',
};

/** The share of the Sunday premium that a day earns. Other kinds earn none. */
const WORKED_FRACTIONS: Partial<Record<DayKind, number>> = {
  present: 1,
  halfDay: 0.5,
  halfDayOnWeeklyOff: 0.5,
};

/** Consecutive days with one day rate: `terms.rate` ÷ `divisor`. */
interface RateSegment extends DateRange {
  terms: PayTerms;
  divisor: number;
  days: ClassifiedDay[];
}

type Operands = Pick<SalaryLine, 'rate' | 'divisor' | 'qty' | 'multiplier'>;

function getRateDivisor({ payType }: PayTerms, date: IsoDate): number {
  if (payType === 'daily') return 1;
  return payType === 'weekly' ? DAYS_PER_WEEK : listMonthDays(getMonth(date)).length;
}

export function splitByDayRate(days: readonly ClassifiedDay[]): RateSegment[] {
  const segments: RateSegment[] = [];
  for (const day of days) {
    const { date, terms } = day;
    const divisor = getRateDivisor(terms, date);
    const segment = segments.at(-1);
    if (segment?.terms === terms && segment.divisor === divisor) {
      segment.days.push(day);
      segment.endDate = date;
    } else {
      segments.push({ terms, divisor, days: [day], startDate: date, endDate: date });
    }
  }
  return segments;
}

function buildEarningLine(
  kind: CalculatedLineKind,
  { startDate, endDate }: DateRange,
  { rate, divisor, qty, multiplier }: Operands,
): SalaryLine {
  // qty is a multiple of 0.5 and multiplier has two decimals, so both become exact integers.
  const halfDayCount = qty * 2;
  const percent = multiplier === null ? 100 : Math.round(multiplier * 100) - 100;
  return {
    label: LINE_LABELS[kind],
    qty,
    unitAmount: scaleAmount(rate, percent, divisor * 100),
    // Multiply before dividing: rounding the day rate first loses up to qty / 2 minor units.
    total: scaleAmount(rate, halfDayCount * percent, divisor * 2 * 100),
    kind,
    rate,
    divisor,
    multiplier,
    startDate,
    endDate,
    reason: '',
  };
}

export function buildBaseLine(segment: RateSegment): SalaryLine {
  const { terms, divisor, days } = segment;
  const qty = sumBy(days, (day) => PAYABLE_FRACTIONS[day.kind]);
  return buildEarningLine('base', segment, { rate: terms.rate, divisor, qty, multiplier: null });
}

/** Returns one line, or none when the terms have no premium or no Sunday was worked. */
export function buildSundayPremiumLines(segment: RateSegment): SalaryLine[] {
  const { terms, divisor, days } = segment;
  if (terms.sundayPremiumType === 'none') return [];
  const sundays = days.filter((day) => day.weekday === SUNDAY);
  const qty = sumBy(sundays, (day) => WORKED_FRACTIONS[day.kind] ?? 0);
  if (qty === 0) return [];

  const operands =
    terms.sundayPremiumType === 'multiplier'
      ? { rate: terms.rate, divisor, qty, multiplier: terms.sundayPremiumValue }
      : { rate: terms.sundayPremiumValue, divisor: 1, qty, multiplier: null };
  return [buildEarningLine('sundayPremium', segment, operands)];
}

export function buildAdjustmentLine(
  adjustment: Pick<Adjustment, 'kind' | 'date' | 'reason'>,
  amount: MinorUnits,
): SalaryLine {
  const kind = ADJUSTMENT_LINE_KINDS[adjustment.kind];
  const total = adjustment.kind === 'bonus' ? amount : -amount;
  return {
    label: LINE_LABELS[kind],
    qty: 1,
    unitAmount: total,
    total,
    kind,
    rate: amount,
    divisor: 1,
    multiplier: null,
    startDate: adjustment.date,
    endDate: adjustment.date,
    reason: adjustment.reason,
  };
}
