import { StatusIcon } from '../../../components/attendance/StatusIcon';
import type { DayDecoration } from '../../../components/calendar/DayCell';
import { joinLabels } from '../../../components/joinLabels';
import { STATUS_PRESENTATIONS } from '../../../constants/dayStatuses';
import { type AttendanceDay, getDayStatus } from '../../../core/attendance/attendanceDay';
import { findSharedStatus, listPresentHelpers } from '../../../core/attendance/roster';
import type { Helper } from '../../../core/schema';
import { DayMarks, PresenceDots } from './DayMarks';

/**
 * Draws a dot for each of `helpers` who was present. A day with no dots shows the status that all
 * its marked helpers share, such as a holiday. An undefined `attendanceDay` leaves the cell blank.
 */
export function getDayDecoration(
  helpers: readonly Helper[],
  attendanceDay: AttendanceDay | undefined,
): DayDecoration {
  if (!attendanceDay) return { content: <DayMarks /> };

  const dots = listPresentHelpers(helpers, attendanceDay).map((helper) => ({
    color: helper.color,
    isHalfDay: getDayStatus(attendanceDay, helper.id) === 'halfDay',
  }));
  const description = `${dots.length} present`;
  const sharedStatus = dots.length === 0 ? findSharedStatus(helpers, attendanceDay) : null;
  if (!sharedStatus) {
    return {
      description,
      content: (
        <DayMarks>
          <PresenceDots dots={dots} />
        </DayMarks>
      ),
    };
  }

  const { label, tone } = STATUS_PRESENTATIONS[sharedStatus];
  return {
    tone,
    description: joinLabels([description, label]),
    content: (
      <DayMarks>
        <StatusIcon status={sharedStatus} />
      </DayMarks>
    ),
  };
}
