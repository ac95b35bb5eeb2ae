import type { ReactElement } from 'react';

import { NoHelpersScreen } from '../../components/NoHelpersScreen';
import { Screen } from '../../components/Screen';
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
      <NoHelpersScreen
        title="Reports"
        message="Add a helper and mark their days. Their pay is worked out here."
      />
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
