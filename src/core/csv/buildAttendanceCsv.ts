import { getLoadedValue } from '../appData';
import type { AttendanceDays } from '../attendance/attendanceDay';
import { listDates } from '../dates/calendar';
import type { DeviceLocale } from '../locale';
import { ATTENDANCE_STATUSES, type AttendanceStatus, type DateRange, type Helper } from '../schema';
import { serializeCsv, type CsvCell } from './serializeCsv';

const STATUS_LABELS: Record<AttendanceStatus, string> = {
  present: 'Present',
  absent: 'Absent',
  leave: 'Leave',
  halfDay: 'Half day',
  holiday: 'Holiday',
};

interface AttendanceCsvInput {
  helpers: readonly Helper[];
  /** Must hold every date of `range`. */
  attendanceDays: AttendanceDays;
  range: DateRange;
}

/** Returns one row per helper: a count of each status, then one column per date. */
export function buildAttendanceCsv(
  { helpers, attendanceDays, range }: AttendanceCsvInput,
  locale: DeviceLocale,
): string {
  const dates = listDates(range);
  const days = dates.map((date) => getLoadedValue(attendanceDays, date));

  const rows = helpers.map((helper): CsvCell[] => {
    const statuses = days.map((day) => day.entries.get(helper.id)?.status);
    const statusCounts = ATTENDANCE_STATUSES.map(
      (countedStatus) => statuses.filter((status) => status === countedStatus).length,
    );
    const dayCells = statuses.map((status) => (status ? STATUS_LABELS[status] : null));
    return [helper.name, helper.category, helper.location, ...statusCounts, ...dayCells];
  });

  const countColumns = ATTENDANCE_STATUSES.map((status) => STATUS_LABELS[status]);
  return serializeCsv(
    [['Name', 'Category', 'Location', ...countColumns, ...dates], ...rows],
    locale,
  );
}
