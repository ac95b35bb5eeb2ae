import type { ReactElement } from 'react';

import { LinkCard } from '../../../components/LinkCard';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectCurrentDate } from '../../../state/currentDate';

export function BackToTodayButton(): ReactElement {
  const runtime = useRuntime();
  return (
    <LinkCard
      icon="time-outline"
      tone="warning"
      title="Back to today"
      subtitle="You're marking an earlier day"
      onPress={() => selectCurrentDate(runtime)}
    />
  );
}
