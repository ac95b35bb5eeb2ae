import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkAllPresentButton } from '../../../components/attendance/MarkAllPresentButton';
import { Banner } from '../../../components/Banner';
import { StatTile, StatTileGroup } from '../../../components/StatTile';
import { STATUS_PRESENTATIONS } from '../../../constants/dayStatuses';
import { SPACING } from '../../../constants/tokens';
import type { Roster } from '../../../core/attendance/roster';
import { formatCount } from '../../../core/text';
import { useRosterSummary } from '../../../hooks/useRoster';

export function DaySummary({ roster }: { roster: Roster }): ReactElement {
  const summary = useRosterSummary(roster);
  const { statusCounts, presentCount, closedCount } = summary;
  return (
    <View style={styles.summary}>
      <StatTileGroup>
        <StatTile {...STATUS_PRESENTATIONS.present} value={presentCount} />
        <StatTile {...STATUS_PRESENTATIONS.absent} value={statusCounts.absent} />
        <StatTile {...STATUS_PRESENTATIONS.leave} value={statusCounts.leave} />
        <StatTile {...STATUS_PRESENTATIONS.unmarked} value={statusCounts.unmarked} />
      </StatTileGroup>
      {closedCount > 0 ? (
        <Banner
          tone="warning"
          icon="lock-closed"
          message={`Pay for this day is closed for ${formatCount(closedCount, 'helper')}. Tap a status to reopen it.`}
        />
      ) : null}
      {closedCount < roster.helpers.length ? (
        <MarkAllPresentButton roster={roster} summary={summary} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
