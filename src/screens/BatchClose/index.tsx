import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { LoadFallback } from '../../components/LoadFallback';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useFilteredHelpers } from '../../hooks/useFilteredHelpers';
import { useBatchItems } from '../../hooks/useReport';
import type { RootStackParamList, RootStackScreenProps } from '../../navigation/routes';
import { BatchResult } from './components/BatchResult';
import { BatchReview } from './components/BatchReview';
import { useBatchClose } from './useBatchClose';

export function BatchCloseScreen({ route }: RootStackScreenProps<'BatchClose'>): ReactElement {
  return (
    <Screen>
      <StackHeader title="Payday" />
      <CurrentStep {...route.params} />
    </Screen>
  );
}

function CurrentStep({ scope, helperId }: RootStackParamList['BatchClose']): ReactElement {
  const { value: items, ...loadState } = useBatchItems(useFilteredHelpers(helperId), scope);
  const { step, choices, outcome, updateChoices, closeItems, returnToReview } = useBatchClose();

  if (step === 'closing') return <LoadingState message="Saving…" />;
  if (step === 'result') return <BatchResult outcome={outcome} onRetry={returnToReview} />;
  if (!items) return <LoadFallback loadState={loadState} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-circle-outline"
        tone="success"
        title="Nothing left to close"
        message="Go back to Reports to see the saved records."
      />
    );
  }
  return (
    <BatchReview items={items} choices={choices} onChange={updateChoices} onSubmit={closeItems} />
  );
}
