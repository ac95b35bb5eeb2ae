import type { Dataset, DateRange, IsoDate } from '../schema';

/** Identifies one record of a backup file, for an error message. */
export interface RecordReference {
  collection: keyof Dataset;
  /** The zero-based index in `collection`. Null for the settings. */
  index: number | null;
  /** Null when the record names no helper of the file. */
  helperName: string | null;
  /** Null when the record has no valid date. */
  date: IsoDate | null;
}

export type BackupError =
  | { code: 'backupEmpty' }
  | { code: 'backupTooLarge' }
  | { code: 'backupNotUtf8' }
  | { code: 'backupNotJson' }
  | { code: 'backupTruncated' }
  | { code: 'backupFromOtherApp' }
  | { code: 'backupNewer'; schemaVersion: number }
  | { code: 'backupSectionInvalid'; section: string }
  | { code: 'backupExportTimeInvalid' }
  | { code: 'backupRecordInvalid'; record: RecordReference }
  | { code: 'backupFieldMissing'; record: RecordReference; field: string }
  | { code: 'backupFieldInvalid'; record: RecordReference; field: string; valueText: string }
  | { code: 'backupDateInvalid'; record: RecordReference; valueText: string }
  | { code: 'backupTimestampInvalid'; record: RecordReference; valueText: string }
  | { code: 'backupPeriodReversed'; record: RecordReference }
  | { code: 'backupDuplicateId'; record: RecordReference }
  | { code: 'backupDuplicateDay'; record: RecordReference }
  | { code: 'backupHelperMissing'; record: RecordReference }
  | { code: 'backupSalaryRecordMissing'; record: RecordReference }
  | { code: 'backupRecordsOverlap'; helperName: string; periods: [DateRange, DateRange] }
  | { code: 'backupRecoveredMismatch'; record: RecordReference }
  | { code: 'backupNetMismatch'; record: RecordReference }
  | { code: 'exportTooLarge' };
