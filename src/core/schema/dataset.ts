import type { Adjustment } from './adjustment';
import type { AttendanceEntry, DayNote } from './attendance';
import type { Helper } from './helper';
import type { Payment } from './payment';
import type { SalaryRecord } from './salaryRecord';
import type { Settings } from './settings';

/** Every record of the app as flat lists: the content of a backup. */
export interface Dataset {
  settings: Settings;
  helpers: Helper[];
  attendanceEntries: AttendanceEntry[];
  dayNotes: DayNote[];
  adjustments: Adjustment[];
  salaryRecords: SalaryRecord[];
  payments: Payment[];
}

export function createEmptyDataset(settings: Settings): Dataset {
  return {
    settings,
    helpers: [],
    attendanceEntries: [],
    dayNotes: [],
    adjustments: [],
    salaryRecords: [],
    payments: [],
  };
}
