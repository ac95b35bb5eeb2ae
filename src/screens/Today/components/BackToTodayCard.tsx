import type { ReactElement } from 'react';

import { LinkCard } from '../../../components/LinkCard';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectCurrentDate } from '../../../state/currentDate';

export function BackToTodayCard(): ReactElement {
  const runtime = useRuntime();
  return (
    <LinkCard
      icon="time-outline"
      tone="warning"
      title="Back to today"
      subtitle="Marking an earlier day"
      onPress={() => selectCurrentDate(runtime)}
    />
  );
}
