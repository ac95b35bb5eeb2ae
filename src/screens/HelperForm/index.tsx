import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHelper } from '../../hooks/useAppData';
import type { RootStackScreenProps } from '../../navigation/routes';
import { HelperForm } from './components/HelperForm';

export function HelperFormScreen({ route }: RootStackScreenProps<'HelperForm'>): ReactElement {
  const helperId = route.params?.helperId;
  const helper = useHelper(helperId);
  const isDeleted = helperId !== undefined && helper === undefined;

  return (
    <Screen>
      <StackHeader title={helperId === undefined ? 'New helper' : 'Edit helper'} />
      {isDeleted ? null : <HelperForm helper={helper} />}
    </Screen>
  );
}
