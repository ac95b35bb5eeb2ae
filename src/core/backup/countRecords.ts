import type { Dataset } from '../schema';

export type RecordCounts = Record<Exclude<keyof Dataset, 'settings' | 'dayNotes'>, number>;

export function countRecords(dataset: Dataset): RecordCounts {
  return {
    helpers: dataset.helpers.length,
    attendanceEntries: dataset.attendanceEntries.length,
    adjustments: dataset.adjustments.length,
    salaryRecords: dataset.salaryRecords.length,
    payments: dataset.payments.length,
  };
}
