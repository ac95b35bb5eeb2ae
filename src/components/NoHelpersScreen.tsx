import type { ReactElement } from 'react';

import { NoHelpersState } from './NoHelpersState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { TabHeader } from './TabHeader';

interface NoHelpersScreenProps {
  title: string;
  message: string;
}

/** Replaces a tab's screen until the first helper is added. */
export function NoHelpersScreen({ title, message }: NoHelpersScreenProps): ReactElement {
  return (
    <Screen>
      <TabHeader title={title} />
      <ScreenScrollView>
        <NoHelpersState message={message} />
      </ScreenScrollView>
    </Screen>
  );
}
