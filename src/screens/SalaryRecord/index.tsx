import type { ReactElement } from 'react';

import { HelperLedgerLoader } from '../../components/HelperLedgerLoader';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHelper } from '../../hooks/useAppData';
import type { RootStackScreenProps } from '../../navigation/routes';
import { RecordSections } from './components/RecordSections';

export function SalaryRecordScreen({ route }: RootStackScreenProps<'SalaryRecord'>): ReactElement {
  const { helperId, salaryRecordId } = route.params;
  const helper = useHelper(helperId);
  return (
    <Screen>
      <StackHeader title="Saved record" subtitle={helper?.name} />
      <HelperLedgerLoader helperId={helperId}>
        {(helperLedger) => <RecordSections {...helperLedger} salaryRecordId={salaryRecordId} />}
      </HelperLedgerLoader>
    </Screen>
  );
}
