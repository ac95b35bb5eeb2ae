import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

export function NoHelpersState({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title="No helpers yet"
      message={message}
      action={{
        label: 'Add a helper',
        icon: 'add',
        onPress: () => navigation.navigate('HelperForm'),
      }}
    />
  );
}
