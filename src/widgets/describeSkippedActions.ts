import type { DayLock } from '../core/attendance/attendanceRules';
import { formatCount } from '../core/text';

export type SkipCause = DayLock['code'] | 'helperNotFound';

const SKIP_CAUSE_TEXTS: Record<SkipCause, string> = {
  periodClosed: 'the pay period is closed',
  helperNotFound: 'the helper was deleted',
  beforeStartDate: 'the helper had not started yet',
  outsideEmployment: 'the helper had left',
  futureDate: 'the day is in the future',
};

/** `skipCauses` has one item per skipped tap. */
export function describeSkippedActions(skipCauses: readonly SkipCause[]): string {
  const subject = formatCount(skipCauses.length, 'widget tap was', 'widget taps were');
  const causeTexts = [...new Set(skipCauses)].map((cause) => SKIP_CAUSE_TEXTS[cause]);
  return `${subject} skipped because ${causeTexts.join(' or ')}.`;
}
