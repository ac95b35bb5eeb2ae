import type { ReactElement } from 'react';

import { useErrorMessages } from '../hooks/useErrorMessages';
import type { LoadState } from '../hooks/useStoredData';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Replaces content that is not loaded: a spinner, or the error with a retry button. */
export function LoadFallback({ loadState }: { loadState: LoadState }): ReactElement {
  const { getErrorMessage } = useErrorMessages();
  const { error, retryLoad } = loadState;
  return error ? (
    <ErrorState message={getErrorMessage(error)} onRetry={retryLoad} />
  ) : (
    <LoadingState />
  );
}
