import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkAllPresentButton } from '../../../components/attendance/MarkAllPresentButton';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../constants/colors';
import { STATUS_PRESENTATIONS } from '../../../constants/dayStatuses';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../../constants/typography';
import type { Roster } from '../../../core/attendance/roster';
import { useRosterSummary } from '../../../hooks/useRoster';

/** Its height does not depend on the counts, so a tap causes no layout shift. */
export function SummaryCard({ roster }: { roster: Roster }): ReactElement {
  const summary = useRosterSummary(roster);
  const { statusCounts, presentCount, employedCount } = summary;
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View
          accessible
          accessibilityLabel={`${presentCount} of ${employedCount} present`}
          style={styles.headline}
        >
          <Text
            variant="figure"
            color={presentCount > 0 ? 'success' : 'muted'}
            maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
            style={styles.presentCount}
          >
            {presentCount}
          </Text>
          <Text variant="footnote" color="muted">
            of {employedCount} present
          </Text>
        </View>
        <StatusCount {...STATUS_PRESENTATIONS.absent} count={statusCounts.absent} />
        <StatusCount {...STATUS_PRESENTATIONS.leave} count={statusCounts.leave} />
        <StatusCount
          label="Off"
          tone="secondary"
          count={statusCounts.weeklyOff + statusCounts.holiday}
        />
        <StatusCount {...STATUS_PRESENTATIONS.unmarked} count={statusCounts.unmarked} />
      </View>
      <ProgressBar
        progress={presentCount / Math.max(employedCount, 1)}
        tone="success"
        accessibilityLabel="Share of helpers present"
      />
      <MarkAllPresentButton roster={roster} summary={summary} />
    </Card>
  );
}

function StatusCount({
  label,
  tone,
  count,
}: {
  label: string;
  tone: Tone;
  count: number;
}): ReactElement {
  return (
    <View accessible accessibilityLabel={`${label}: ${count}`} style={styles.count}>
      <Text variant="title" color={count > 0 ? tone : 'muted'} align="center">
        {count}
      </Text>
      <Text variant="footnote" color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, borderRadius: RADIUS.hero },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  headline: { minWidth: '28%' },
  count: { minWidth: '13%' },
  presentCount: { lineHeight: 46 },
});
