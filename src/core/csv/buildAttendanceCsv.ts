import { getLoadedValue } from '../appData';
import type { AttendanceDays } from '../attendance/attendanceDay';
import { countStatuses, getDisplayStatus, type DisplayStatus } from '../attendance/roster';
import { listDays } from '../dates/calendar';
import type { DeviceLocale } from '../locale';
import { ATTENDANCE_STATUSES, type DateRange, type Helper } from '../schema';
import { serializeCsv, type CsvCell } from './serializeCsv';

const STATUS_CELLS: Record<DisplayStatus, CsvCell> = {
  present: 'Present',
  absent: 'Absent',
  leave: 'Leave',
  halfDay: 'Half day',
  holiday: 'Holiday',
  weeklyOff: 'Weekly off',
  unmarked: 'Unmarked',
  notEmployed: null,
};

const COUNTED_STATUSES: readonly DisplayStatus[] = [
  ...ATTENDANCE_STATUSES,
  'weeklyOff',
  'unmarked',
];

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
  const days = listDays(range);
  const header = [
    'Name',
    'Category',
    'Location',
    ...COUNTED_STATUSES.map((status) => STATUS_CELLS[status]),
    ...days.map((day) => day.date),
  ];
  const rows = helpers.map((helper): CsvCell[] => {
    const statuses = days.map((day) =>
      getDisplayStatus(helper, day, getLoadedValue(attendanceDays, day.date)),
    );
    const statusCounts = countStatuses(statuses);
    return [
      helper.name,
      helper.category,
      helper.location,
      ...COUNTED_STATUSES.map((status) => statusCounts[status]),
      ...statuses.map((status) => STATUS_CELLS[status]),
    ];
  });
  return serializeCsv([header, ...rows], locale);
}
