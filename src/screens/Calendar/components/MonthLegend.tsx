import type { ReactElement } from 'react';

import { Legend } from '../../../components/attendance/Legend';
import { StatusIcon } from '../../../components/attendance/StatusIcon';
import type { Helper } from '../../../core/schema';
import { useTheme } from '../../../hooks/useTheme';
import { PresenceDot } from './DayMarks';

const STATUSES = ['present', 'halfDay', 'absent', 'leave', 'holiday'] as const;

export function MonthLegend({ helpers }: { helpers: readonly Helper[] }): ReactElement {
  const { colors } = useTheme();
  const [firstHelper] = helpers;
  const dotColor = firstHelper && helpers.length === 1 ? firstHelper.color : colors.muted;
  return (
    <Legend
      statuses={STATUSES}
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
