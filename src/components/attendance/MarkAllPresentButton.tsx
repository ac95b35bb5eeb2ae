import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens';
import type { Roster, RosterSummary } from '../../core/attendance/roster';
import { describeMarkedHelpers } from '../../core/messages/bulkMarkingMessages';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { useUndoToast } from '../../hooks/useUndoToast';
import { markAllPresent } from '../../state/commands/bulkAttendance';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface MarkAllPresentButtonProps {
  roster: Roster;
  summary: RosterSummary;
}

/** With nobody to mark, a message of the same height replaces the button. */
export function MarkAllPresentButton({ roster, summary }: MarkAllPresentButtonProps): ReactElement {
  const runtime = useRuntime();
  const showUndoToast = useUndoToast();
  const { showError } = useErrorMessages();

  async function handlePress(): Promise<void> {
    const helperIds = roster.helpers.map((helper) => helper.id);
    const result = await markAllPresent(runtime, { helperIds, date: roster.calendarDay.date });
    if (!result.ok) return showError(result.error);
    showUndoToast(describeMarkedHelpers(result.value, roster.helpers), result.value.changes);
  }

  if (summary.markableCount === 0) return <CompletionMessage summary={summary} />;
  return (
    <Button label="Mark all present" icon="checkmark-done" variant="dashed" onPress={handlePress} />
  );
}

function CompletionMessage({ summary }: { summary: RosterSummary }): ReactElement {
  const { colors } = useTheme();
  const { employedCount, statusCounts } = summary;
  const isComplete = statusCounts.unmarked === 0 && employedCount > statusCounts.weeklyOff;
  const tone = isComplete ? 'success' : 'muted';
  return (
    <View style={[styles.message, { backgroundColor: colors.tints[tone] }]}>
      {isComplete ? <Icon name="checkmark-done" color={tone} /> : null}
      <Text variant="bodyStrong" color={tone} numberOfLines={1} style={styles.text}>
        {isComplete ? 'All marked' : 'Nobody to mark'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
  text: { flexShrink: 1 },
});
