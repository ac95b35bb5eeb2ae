import type { ReactElement } from 'react';

import { StatTile, StatTileGroup } from '../../../components/StatTile';
import { Tag, TagGroup } from '../../../components/Tag';
import { STATUS_PRESENTATIONS } from '../../../constants/dayStatuses';
import type { MonthSummary } from '../../../core/attendance/monthSummary';
import { formatDecimal } from '../../../core/money/formatMoney';
import { useServices } from '../../../hooks/useRuntime';

const PRIMARY_STATUSES = ['present', 'absent', 'leave'] as const;
/** Shown only in a month that has them. */
const SECONDARY_STATUSES = ['halfDay', 'holiday', 'unmarked'] as const;

export function MonthCounts({ statusCounts, workedSundayCount }: MonthSummary): ReactElement {
  const { locale } = useServices();
  const secondaryStatuses = SECONDARY_STATUSES.filter((status) => statusCounts[status] > 0);
  return (
    <>
      <StatTileGroup>
        {PRIMARY_STATUSES.map((status) => (
          <StatTile key={status} {...STATUS_PRESENTATIONS[status]} value={statusCounts[status]} />
        ))}
        <StatTile
          label="Sundays worked"
          icon="sunny"
          tone="accent"
          value={formatDecimal(workedSundayCount, locale)}
        />
      </StatTileGroup>
      {secondaryStatuses.length > 0 ? (
        <TagGroup>
          {secondaryStatuses.map((status) => {
            const { label, icon, tone } = STATUS_PRESENTATIONS[status];
            return (
              <Tag
                key={status}
                label={`${label}: ${statusCounts[status]}`}
                icon={icon}
                tone={tone}
              />
            );
          })}
        </TagGroup>
      ) : null}
    </>
  );
}
