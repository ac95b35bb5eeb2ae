import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { NoHelpersState } from '../../../components/NoHelpersState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { PayDueCard } from './PayDueCard';

export function EmptyRoster({ hasArchivedHelpers }: { hasArchivedHelpers: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <PayDueCard />
      {hasArchivedHelpers ? (
        <EmptyState
          icon="archive-outline"
          title="No active helpers"
          message="Everyone is archived. Restore a helper or add a new one to mark attendance."
          action={{
            label: 'Go to Helpers',
            onPress: () => navigation.navigate('Tabs', { screen: 'Helpers' }),
          }}
        />
      ) : (
        <NoHelpersState message="Add the people who work for you. Mark each day with one tap, and Wagenest works out their pay." />
      )}
    </ScreenScrollView>
  );
}
