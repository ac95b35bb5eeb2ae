import type { ReactElement } from 'react';

import { StatusIcon } from '../../../components/attendance/StatusIcon';
import { StatusLegend } from '../../../components/attendance/StatusLegend';
import type { AttendanceDay } from '../../../core/attendance/attendanceDay';
import { findSharedStatus } from '../../../core/attendance/roster';
import type { Helper } from '../../../core/schema';
import { useTheme } from '../../../hooks/useTheme';
import { PresenceDot } from './DayMarks';

interface MonthLegendProps {
  helpers: readonly Helper[];
  attendanceDays: readonly AttendanceDay[];
}

const ICON_STATUSES = ['absent', 'leave', 'holiday'] as const;

/** Explains the dots, and the status icons that one of `attendanceDays` draws. */
export function MonthLegend({ helpers, attendanceDays }: MonthLegendProps): ReactElement {
  const { colors } = useTheme();
  const [firstHelper] = helpers;
  const dotColor = firstHelper && helpers.length === 1 ? firstHelper.color : colors.muted;
  const sharedStatuses = new Set(attendanceDays.map((day) => findSharedStatus(helpers, day)));
  const iconStatuses = ICON_STATUSES.filter((status) => sharedStatuses.has(status));
  return (
    <StatusLegend
      statuses={['present', 'halfDay', ...iconStatuses]}
      renderSymbol={(status) =>
        status === 'present' || status === 'halfDay' ? (
          <PresenceDot color={dotColor} isHalfDay={status === 'halfDay'} />
        ) : (
          <StatusIcon status={status} />
        )
      }
    />
  );
}
