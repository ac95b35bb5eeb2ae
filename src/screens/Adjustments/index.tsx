import type { ReactElement } from 'react';

import { HelperLedgerLoader } from '../../components/HelperLedgerLoader';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHelper } from '../../hooks/useAppData';
import type { RootStackScreenProps } from '../../navigation/routes';
import { AdjustmentList } from './components/AdjustmentList';

export function AdjustmentsScreen({ route }: RootStackScreenProps<'Adjustments'>): ReactElement {
  const { helperId } = route.params;
  const helper = useHelper(helperId);
  return (
    <Screen>
      <StackHeader title="Adjustments" subtitle={helper?.name} />
      <HelperLedgerLoader helperId={helperId}>
        {(helperLedger) => <AdjustmentList {...helperLedger} />}
      </HelperLedgerLoader>
    </Screen>
  );
}
