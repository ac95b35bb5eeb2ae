import type { BackupError } from './backup/backupErrors';
import type { AmountError, CurrencyChangeError } from './money/moneyErrors';
import type { DateRange, IsoDate, MinorUnits } from './schema';

export type AttendanceError =
  | { code: 'futureDate' }
  | { code: 'beforeStartDate'; helperId: string; date: IsoDate; startDate: IsoDate }
  | { code: 'outsideEmployment'; helperId: string; date: IsoDate; gap: DateRange | undefined }
  | { code: 'periodClosed'; helperId: string; date: IsoDate }
  | { code: 'invalidDateRange' }
  | { code: 'dateRangeTooLong'; maxDayCount: number };

export type HelperError =
  | { code: 'helperNotFound' }
  | { code: 'colorTaken'; helperName: string }
  | { code: 'excludesMarkedDay'; date: IsoDate }
  | { code: 'excludesClosedDay'; date: IsoDate }
  | { code: 'endDateBeforeStartDate'; startDate: IsoDate; endDate: IsoDate }
  | { code: 'returnDateBeforeEndDate'; endDate: IsoDate }
  | { code: 'payTermsInClosedPeriod'; helperId: string; date: IsoDate };

export type AdjustmentError =
  | { code: 'adjustmentNotFound' }
  | { code: 'adjustmentInSalaryRecord'; helperId: string; period: DateRange }
  | { code: 'adjustmentHasRepayments' }
  | { code: 'amountAboveBalance'; balance: MinorUnits; currency: string };

export type ClosingError =
  | { code: 'emptyPeriod' }
  | { code: 'periodOverlapsRecord'; period: DateRange }
  | { code: 'periodSpansPayPeriods'; payPeriod: DateRange }
  | { code: 'recoveryRefused'; cause: RecoveryLimitCause; maxAmount: MinorUnits; currency: string }
  | { code: 'salaryRecordNotFound' }
  | { code: 'paymentAboveDue'; dueAmount: MinorUnits; currency: string };

/** What bounds the recovery of one advance in one close. */
export type RecoveryLimitCause = 'balance' | 'netPay' | 'recoveryLimit';

export type StorageError =
  | { code: 'storageReadFailed' }
  | { code: 'storageWriteFailed' }
  | { code: 'storageLimitExceeded' }
  | { code: 'storedDataInvalid'; key: string }
  | { code: 'storedDataNewer'; schemaVersion: number };

export type DeviceError =
  { code: 'dialerUnavailable' } | { code: 'sharingFailed' } | { code: 'fileReadFailed' };

/** `message` comes from the schema and is already worded for users. */
export interface InvalidFieldError {
  code: 'invalidField';
  field: string;
  message: string;
}

export type AppError =
  | AdjustmentError
  | AmountError
  | AttendanceError
  | BackupError
  | ClosingError
  | CurrencyChangeError
  | DeviceError
  | HelperError
  | InvalidFieldError
  | StorageError;
