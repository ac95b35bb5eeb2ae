import type { ReactElement } from 'react';

import { STATUS_PRESENTATIONS } from '../../constants/dayStatuses';
import type { DisplayStatus } from '../../core/attendance/roster';
import { Icon } from '../Icon';

export function StatusIcon({ status }: { status: DisplayStatus }): ReactElement {
  const { icon, tone } = STATUS_PRESENTATIONS[status];
  return <Icon name={icon} size="xs" color={tone} />;
}
