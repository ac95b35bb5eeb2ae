import { useState, type ReactElement } from 'react';

import { describeMarkedDays } from '../../core/messages/bulkMarkingMessages';
import { describeUnmarkedDays } from '../../core/messages/describeUnmarkedDays';
import type { OpenReportItem } from '../../core/reports/calculateReport';
import { listUnmarkedDays, type UnmarkedDay } from '../../core/reports/reportItems';
import { formatCount } from '../../core/text';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useRuntime } from '../../hooks/useRuntime';
import { useUndoToast } from '../../hooks/useUndoToast';
import { markDaysPresent } from '../../state/commands/bulkAttendance';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';
import { UnmarkedDaysSheet } from './UnmarkedDaysSheet';

/** Lists the unmarked working days of `items` and lets the user mark them. Hidden without any. */
export function UnmarkedDaysBanner({ items }: { items: readonly OpenReportItem[] }): ReactElement {
  const runtime = useRuntime();
  const showUndoToast = useUndoToast();
  const { showError } = useErrorMessages();
  // A snapshot of `days`, so that a row stays in the sheet while its status is cycled.
  const [reviewedDays, setReviewedDays] = useState<UnmarkedDay[] | null>(null);
  const days = listUnmarkedDays(items);

  async function markRemainingDays(): Promise<void> {
    const helperDays = days.map(({ helper, date }) => ({ helperId: helper.id, date }));
    const result = await markDaysPresent(runtime, helperDays);
    if (!result.ok) return showError(result.error);
    setReviewedDays(null);
    showUndoToast(describeMarkedDays(result.value, 'present'), result.value.changes);
  }

  return (
    <>
      {days.length > 0 ? (
        <Banner
          tone="warning"
          title={formatCount(days.length, 'unmarked day is unpaid', 'unmarked days are unpaid')}
          message={describeUnmarkedDays(days)}
        >
          <TextButton
            label="Review"
            accessibilityLabel="Review unmarked days"
            onPress={() => setReviewedDays(days)}
          />
          <TextButton label="Mark all present" onPress={markRemainingDays} />
        </Banner>
      ) : null}
      {reviewedDays ? (
        <UnmarkedDaysSheet
          days={reviewedDays}
          remainingDayCount={days.length}
          onMarkRemainingDays={markRemainingDays}
          onClose={() => setReviewedDays(null)}
        />
      ) : null}
    </>
  );
}
