import type { SkipReason } from '../attendance/attendanceRules';
import type { BulkMarking, SkippedDay } from '../attendance/bulkMarking';
import { groupBy } from '../collections';
import { indexHelpers } from '../helpers/helperLists';
import type { DayStatus, Helper } from '../schema';
import { formatCount } from '../text';

const MAX_NAME_COUNT = 3;

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  weeklyOff: 'weekly off',
  periodClosed: 'pay closed',
  beforeStartDate: 'before the start date',
  outsideEmployment: 'not employed',
  futureDate: 'in the future',
};

const OUTCOME_TEXTS: Record<DayStatus, string> = {
  present: 'marked present',
  absent: 'marked absent',
  leave: 'marked as leave',
  halfDay: 'marked as half day',
  holiday: 'marked as holiday',
  unmarked: 'cleared',
};

/** Returns "2 helpers marked present. Skipped Ravi (weekly off)." */
export function describeMarkedHelpers(
  { changes, skippedDays }: BulkMarking,
  helpers: readonly Helper[],
): string {
  const helpersById = indexHelpers(helpers);
  const skippedText = describeSkippedDays(skippedDays, (days) =>
    joinNames(days.flatMap((day) => helpersById.get(day.helperId)?.name ?? [])),
  );
  return describeOutcome(changes.length, 'helper', 'present') + skippedText;
}

/** Returns "9 days marked as leave. Skipped 1 day (weekly off)." */
export function describeMarkedDays(
  { changes, skippedDays }: BulkMarking,
  status: DayStatus,
): string {
  const skippedText = describeSkippedDays(skippedDays, (days) => formatCount(days.length, 'day'));
  return describeOutcome(changes.length, 'day', status) + skippedText;
}

function describeOutcome(changeCount: number, noun: string, status: DayStatus): string {
  return changeCount === 0
    ? 'Nothing changed.'
    : `${formatCount(changeCount, noun)} ${OUTCOME_TEXTS[status]}.`;
}

function describeSkippedDays(
  skippedDays: readonly SkippedDay[],
  describeGroup: (days: SkippedDay[]) => string,
): string {
  const groupTexts = Array.from(
    groupBy(skippedDays, (day) => day.reason),
    ([reason, days]) => `${describeGroup(days)} (${SKIP_REASON_TEXTS[reason]})`,
  );
  return groupTexts.length === 0 ? '' : ` Skipped ${groupTexts.join('; ')}.`;
}

function joinNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_NAME_COUNT).join(', ');
  return names.length > MAX_NAME_COUNT
    ? `${listedNames} and ${names.length - MAX_NAME_COUNT} more`
    : listedNames;
}
