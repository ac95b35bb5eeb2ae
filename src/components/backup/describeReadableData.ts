import { countRecords } from '../../core/backup/countRecords';
import { formatCount } from '../../core/text';
import type { RecoverableDataset, UnreadableCounts } from '../../storage/repository';
import { joinLabels } from '../joinLabels';

function describeUnreadableData(counts: UnreadableCounts, readableHelperCount: number): string {
  // An unreadable helper list counts as one value, however many helpers it held.
  const helpersText =
    readableHelperCount === 0 ? 'every helper' : formatCount(counts.helpers, 'helper');
  return joinLabels(
    [
      counts.settings > 0 && 'your settings and currency',
      counts.helpers > 0 && `the name and pay of ${helpersText}`,
      counts.attendanceDays > 0 && `${formatCount(counts.attendanceDays, 'day')} of attendance`,
      counts.ledgers > 0 &&
        `the adjustments and payments of ${formatCount(counts.ledgers, 'helper')}`,
      counts.salaryRecords > 0 && formatCount(counts.salaryRecords, 'salary record'),
    ],
    '; ',
  );
}

/** Returns the text that tells the user what an export of readable data holds and lacks. */
export function describeReadableData({ dataset, unreadableCounts }: RecoverableDataset): string {
  const counts = countRecords(dataset);
  const includedText = joinLabels([
    formatCount(counts.helpers, 'helper'),
    formatCount(counts.attendanceEntries, 'marked day'),
    formatCount(counts.adjustments, 'adjustment'),
    formatCount(counts.salaryRecords, 'salary record'),
    formatCount(counts.payments, 'payment'),
  ]);
  const omittedText = describeUnreadableData(unreadableCounts, counts.helpers) || 'nothing';
  return `In the file: ${includedText}.\n\nLeft out: ${omittedText}.`;
}
