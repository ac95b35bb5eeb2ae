import type { ReactElement } from 'react';

import { NoHelpersState } from '../../components/NoHelpersState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { useAppData } from '../../hooks/useAppData';
import type { TabScreenProps } from '../../navigation/routes';
import { HelperSelector } from './components/HelperSelector';
import { ReportList } from './components/ReportList';
import { useReportFilter } from './useReportFilter';

export function ReportsScreen({ route }: TabScreenProps<'Reports'>): ReactElement {
  const hasHelpers = useAppData((data) => data.helpers.length > 0);
  const filter = useReportFilter(route.params);

  if (!hasHelpers) {
    return (
      <Screen>
        <TabHeader title="Reports" />
        <ScreenScrollView>
          <NoHelpersState message="Add a helper and mark their days. Their pay is worked out here." />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader
        title="Reports"
        trailing={
          <HelperSelector
            helperId={filter.helperId}
            onChange={(helperId) => filter.updateFilter({ helperId })}
          />
        }
      />
      <ReportList filter={filter} />
    </Screen>
  );
}
