import type { ReactElement } from 'react';

import { HelperLedgerLoader } from '../../components/HelperLedgerLoader';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHelper } from '../../hooks/useAppData';
import type { RootStackScreenProps } from '../../navigation/routes';
import { CloseReview } from './components/CloseReview';

export function ClosePeriodScreen({
  route: { params },
}: RootStackScreenProps<'ClosePeriod'>): ReactElement {
  const helper = useHelper(params.helperId);
  return (
    <Screen>
      <StackHeader title="Close period" subtitle={helper?.name} />
      <HelperLedgerLoader helperId={params.helperId}>
        {(helperLedger) => <CloseReview {...helperLedger} params={params} />}
      </HelperLedgerLoader>
    </Screen>
  );
}
