import { getLocalDate, shiftDate } from '../dates/calendar';
import type { Helper, IsoDate, Settings } from '../schema';

const BACKUP_REMINDER_DAY_COUNT = 30;

/** True once data has gone 30 days without an export or a dismissal of the reminder. */
export function isBackupReminderDue(
  { lastExportAt, backupReminderDismissedAt }: Settings,
  helpers: readonly Helper[],
  currentDate: IsoDate,
): boolean {
  const cutoffDate = shiftDate(currentDate, -BACKUP_REMINDER_DAY_COUNT);
  const isRecent = (timestamp: string | null): boolean =>
    timestamp !== null && getLocalDate(new Date(timestamp)) > cutoffDate;

  if (isRecent(lastExportAt) || isRecent(backupReminderDismissedAt)) return false;
  return helpers.some((helper) => !isRecent(helper.createdAt));
}
