import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import type { PeriodMode } from '../useReportFilter';

const TEXTS_BY_PERIOD_MODE: Record<PeriodMode, { title: string; message: string }> = {
  month: {
    title: 'No pay for this month',
    message: 'No pay period ends in it. Try another month.',
  },
  dates: {
    title: 'No pay for these dates',
    message: 'Weekly and monthly pay shows once the dates include the last day of its period.',
  },
  due: {
    title: 'No pay is due',
    message: 'Every period that has ended is closed. Choose Month to see pay so far.',
  },
  sinceLastClose: {
    title: 'Nothing to close yet',
    message: 'New days of daily pay show here, and so does each full week or month.',
  },
};

export function ReportEmptyState({ periodMode }: { periodMode: PeriodMode }): ReactElement {
  return periodMode === 'due' ? (
    <EmptyState icon="checkmark-done-circle-outline" tone="success" {...TEXTS_BY_PERIOD_MODE.due} />
  ) : (
    <EmptyState icon="calendar-clear-outline" {...TEXTS_BY_PERIOD_MODE[periodMode]} />
  );
}
