import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EraseCard } from '../../components/backup/EraseCard';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useRuntime } from '../../hooks/useRuntime';
import { RecoveryActions } from './components/RecoveryActions';
import { StartupErrorState } from './components/StartupErrorState';

/** Replaces the navigator while the stored data is unreadable or from a newer version. */
export function RecoveryScreen(): ReactElement {
  const error = useStore(useRuntime().startupStore, (state) => state.error);
  return (
    <Screen>
      <ScreenScrollView>
        {error ? <StartupErrorState error={error} /> : null}
        <RecoveryActions />
        <EraseCard isDataReadable={false} />
      </ScreenScrollView>
    </Screen>
  );
}
