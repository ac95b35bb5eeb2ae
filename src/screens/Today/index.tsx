import { type ReactElement, useMemo } from 'react';

import { Screen } from '../../components/Screen';
import { listActiveHelpers } from '../../core/helpers/helperLists';
import { useHelpers } from '../../hooks/useAppData';
import { DateHeader } from './components/DateHeader';
import { EmptyRoster } from './components/EmptyRoster';
import { RosterList } from './components/RosterList';

export function TodayScreen(): ReactElement {
  const helpers = useHelpers();
  const activeHelpers = useMemo(() => listActiveHelpers(helpers), [helpers]);
  const hasActiveHelpers = activeHelpers.length > 0;
  return (
    <Screen>
      <DateHeader hasArrows={hasActiveHelpers} />
      {hasActiveHelpers ? (
        <RosterList helpers={activeHelpers} />
      ) : (
        <EmptyRoster hasArchivedHelpers={helpers.length > 0} />
      )}
    </Screen>
  );
}
