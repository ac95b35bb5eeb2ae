import { formatDate, formatDateRange } from '../../core/dates/formatDate';
import { getPeriodRange } from '../../core/dates/ranges';
import { indexHelpers } from '../../core/helpers/helperLists';
import { formatCount } from '../../core/text';
import type { RecoverableDataset } from '../../storage/repository';
import { joinLabels } from '../joinLabels';

const MAX_LISTED_ITEM_COUNT = 10;

/** Returns null for an empty list. */
function formatListLine(prefix: string, items: string[]): string | null {
  if (items.length === 0) return null;
  const hiddenItemCount = items.length - MAX_LISTED_ITEM_COUNT;
  const suffix = hiddenItemCount > 0 ? ` and ${hiddenItemCount} more` : '';
  return `${prefix} ${items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ')}${suffix}.`;
}

/** Returns one line for each kind of data that an export of readable data lacks. */
export function describeUnreadableData({ dataset, unreadableData }: RecoverableDataset): string {
  const { includesSettings, helperCount, attendanceDates, ledgerHelperIds, salaryRecords } =
    unreadableData;
  const helpersById = indexHelpers(dataset.helpers);
  const getHelperName = (helperId: string): string =>
    helpersById.get(helperId)?.name ?? 'an unknown helper';

  const helpersText =
    dataset.helpers.length === 0 ? 'every helper' : formatCount(helperCount, 'helper');
  const dateTexts = attendanceDates.map((date) => formatDate(date));
  const recordTexts = salaryRecords.map(
    (record) => `${getHelperName(record.helperId)} (${formatDateRange(getPeriodRange(record))})`,
  );
  const lines = [
    includesSettings && 'Your settings. Check the currency after restoring.',
    helperCount > 0 && `The name and pay of ${helpersText}.`,
    formatListLine('Attendance on', dateTexts),
    formatListLine('Adjustments and payments of', ledgerHelperIds.map(getHelperName)),
    formatListLine('Saved records of', recordTexts),
  ];
  return joinLabels(lines, '\n');
}
