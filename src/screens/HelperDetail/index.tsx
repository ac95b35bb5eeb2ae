import type { ReactElement } from 'react';

import { HelperLedgerLoader } from '../../components/HelperLedgerLoader';
import { IconButton } from '../../components/IconButton';
import { joinLabels } from '../../components/joinLabels';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHelper } from '../../hooks/useAppData';
import type { RootStackScreenProps } from '../../navigation/routes';
import { DetailSections } from './components/DetailSections';

export function HelperDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'HelperDetail'>): ReactElement {
  const { helperId, month } = route.params;
  const helper = useHelper(helperId);
  return (
    <Screen>
      <StackHeader
        title={helper?.name ?? 'Helper'}
        subtitle={joinLabels([helper?.category, helper?.location], ' · ')}
        trailing={
          helper && (
            <IconButton
              icon="create-outline"
              accessibilityLabel="Edit"
              onPress={() => navigation.navigate('HelperForm', { helperId })}
            />
          )
        }
      />
      <HelperLedgerLoader helperId={helperId}>
        {(helperLedger) => (
          <DetailSections
            {...helperLedger}
            month={month}
            onMonthChange={(newMonth) => navigation.setParams({ month: newMonth })}
          />
        )}
      </HelperLedgerLoader>
    </Screen>
  );
}
