import type { ReactElement } from 'react';

import { AddButton } from '../../components/AddButton';
import { joinLabels } from '../../components/joinLabels';
import { NoHelpersScreen } from '../../components/NoHelpersScreen';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { listActiveHelpers } from '../../core/helpers/helperLists';
import type { Helper } from '../../core/schema';
import { useHelpers } from '../../hooks/useAppData';
import type { TabScreenProps } from '../../navigation/routes';
import { HelperList } from './components/HelperList';

function describeCounts(helpers: readonly Helper[]): string {
  const activeCount = listActiveHelpers(helpers).length;
  const archivedCount = helpers.length - activeCount;
  return joinLabels(
    [`${activeCount} active`, archivedCount > 0 && `${archivedCount} archived`],
    ' · ',
  );
}

export function HelpersScreen({ navigation }: TabScreenProps<'Helpers'>): ReactElement {
  const helpers = useHelpers();

  if (helpers.length === 0) {
    return (
      <NoHelpersScreen
        title="Helpers"
        message="Add the people who work for you. A name and a rate are enough."
      />
    );
  }
  return (
    <Screen>
      <TabHeader title="Helpers" subtitle={describeCounts(helpers)} />
      <HelperList helpers={helpers} />
      <AddButton
        accessibilityLabel="Add a helper"
        onPress={() => navigation.navigate('HelperForm')}
      />
    </Screen>
  );
}
