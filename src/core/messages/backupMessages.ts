import type { BackupError, RecordReference } from '../backup/backupErrors';
import { MAX_BACKUP_MEGABYTES } from '../backup/limits';
import { formatDate, formatDateRange } from '../dates/formatDate';
import type { MessageTable } from './messageTable';

const TIME_HINT = 'It must be a real time, written like 2026-06-30T09:00:00Z.';

const RECORD_LABELS: Record<RecordReference['collection'], string> = {
  settings: 'the settings section',
  helpers: 'helper',
  attendanceEntries: 'attendance entry',
  dayNotes: 'day note',
  adjustments: 'adjustment',
  salaryRecords: 'salary record',
  payments: 'payment',
};

/** Returns "In this backup, attendance entry 12 (Asha, 3 Jun 2026)". */
function describeRecord({ collection, index, helperName, date }: RecordReference): string {
  const position = index === null ? '' : ` ${index + 1}`;
  const details = [helperName, date && formatDate(date)].filter(Boolean).join(', ');
  return `In this backup, ${RECORD_LABELS[collection]}${position}${details && ` (${details})`}`;
}

export const BACKUP_MESSAGES: MessageTable<BackupError> = {
  backupEmpty: () => 'This file is empty. Choose another copy of the backup.',
  backupTooLarge: () => `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a backup.`,
  backupNotUtf8: () =>
    "This file isn't UTF-8 text. Choose the backup as it was exported, or save it again as UTF-8.",
  backupNotJson: () =>
    "This file isn't readable as JSON. Choose the .json file that Wagenest exported, unedited.",
  backupTruncated: () =>
    'This backup is incomplete: the end of the file is missing. Download or copy it again.',
  backupFromOtherApp: () => "This file isn't a Wagenest backup. It may belong to another app.",
  backupNewer: () => 'This backup is from a newer Wagenest. Please update the app, then try again.',
  backupSectionInvalid: ({ section }) => `In this backup, "${section}" is missing or damaged.`,
  backupExportTimeInvalid: () => `In this backup, "exportedAt" is invalid. ${TIME_HINT}`,
  backupRecordInvalid: ({ record }) => `${describeRecord(record)} is damaged.`,
  backupFieldMissing: ({ record, field }) => `${describeRecord(record)} has no "${field}".`,
  backupFieldInvalid: ({ record, field, valueText }) =>
    `${describeRecord(record)} has an invalid "${field}": ${valueText}.`,
  backupDateInvalid: ({ record, valueText }) =>
    `${describeRecord(record)} has the date ${valueText}. ` +
    'It must be a real date, written like 2026-06-30.',
  backupTimestampInvalid: ({ record, valueText }) =>
    `${describeRecord(record)} has the time ${valueText}. ${TIME_HINT}`,
  backupPeriodReversed: ({ record }) =>
    `${describeRecord(record)} has a period that ends before it starts.`,
  backupDuplicateId: ({ record }) => `${describeRecord(record)} has the same id as an earlier one.`,
  backupDuplicateDay: ({ record }) =>
    `${describeRecord(record)} is a second entry for the same helper and day.`,
  backupHelperMissing: ({ record }) =>
    `${describeRecord(record)} belongs to a helper who isn't in the file.`,
  backupSalaryRecordMissing: ({ record }) =>
    `${describeRecord(record)} refers to a salary record that isn't in the file.`,
  backupRecordsOverlap: ({ helperName, periods }) =>
    `In this backup, two of ${helperName}'s salary records overlap: ` +
    `${formatDateRange(periods[0])} and ${formatDateRange(periods[1])}.`,
  backupRecoveredMismatch: ({ record }) =>
    `${describeRecord(record)} has a recovered amount that doesn't match its history.`,
  backupNetMismatch: ({ record }) =>
    `${describeRecord(record)} has a net pay that doesn't match its other totals.`,
  exportTooLarge: () =>
    `Your data is over ${MAX_BACKUP_MEGABYTES} MB, more than a backup can restore, so no file ` +
    'was made. Share the reports of helpers who have left, delete those helpers, then export again.',
};
