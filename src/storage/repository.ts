import type { PendingActions, RootData } from '../core/appData';
import type { AttendanceDay } from '../core/attendance/attendanceDay';
import type { Result } from '../core/result';
import type {
  Dataset,
  IsoDate,
  Ledger,
  SalaryRecord,
  SalaryRecordSummary,
  Settings,
} from '../core/schema';

/** The most values that one `ChangeSet` may hold. SQLite on Android 11 binds 999 variables. */
export const MAX_KEYS_PER_CALL = 900;

/** The new values of one command. They are stored together or not at all. */
export interface ChangeSet extends Partial<RootData> {
  attendanceDays?: AttendanceDay[];
  ledgers?: Ledger[];
  salaryRecords?: SalaryRecord[];
  deletedSalaryRecordId?: string;
  /** Requires `helpers`. Reads ignore this helper's data until the clean-up has removed it. */
  deletedHelperId?: string;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ReplaceOptions {
  pendingActions?: PendingActions;
  onProgress?: ProgressListener;
}

/** The stored values that are missing or invalid, and were left out. */
interface UnreadableData {
  includesSettings: boolean;
  /** 1 when the whole list is unreadable, however many helpers it held. */
  helperCount: number;
  attendanceDates: IsoDate[];
  ledgerHelperIds: string[];
  salaryRecords: SalaryRecordSummary[];
}

export interface RecoverableDataset {
  /** Every valid record. A record can refer to a helper or saved record that was left out. */
  dataset: Dataset;
  unreadableData: UnreadableData;
}

export type CleanupStep = () => Promise<Result>;

/** Calls must not overlap: the command queue serialises them. No method rejects. */
export interface Repository {
  /** Reads the root values. An empty store is initialised with `defaultSettings`. */
  openStore(defaultSettings: Settings): Promise<Result<RootData>>;
  /** Returns one day per date, empty where nothing is stored. */
  readAttendanceDays(dates: readonly IsoDate[]): Promise<Result<AttendanceDay[]>>;
  /** Lists the dates that have a stored value, in date order. */
  listAttendanceDates(): Promise<Result<IsoDate[]>>;
  /** Returns one ledger per helper id, empty where nothing is stored. */
  readLedgers(helperIds: readonly string[]): Promise<Result<Ledger[]>>;
  readSalaryRecords(salaryRecordIds: readonly string[]): Promise<Result<SalaryRecord[]>>;
  writeChanges(changes: ChangeSet): Promise<Result>;
  readDataset(onProgress?: ProgressListener): Promise<Result<Dataset>>;
  /** Reads what is still valid. Works when `openStore` has failed. */
  readRecoverableDataset(defaultSettings: Settings): Promise<Result<RecoverableDataset>>;
  /** Replaces everything in one step. Works when `openStore` has failed. */
  replaceAll(dataset: Dataset, options?: ReplaceOptions): Promise<Result<RootData>>;
  /**
   * Lists the short steps that delete older generations and deleted helpers' data. Run them in
   * order and stop at the first failure; other calls may come between them.
   */
  listCleanupSteps(): Promise<Result<CleanupStep[]>>;
}
