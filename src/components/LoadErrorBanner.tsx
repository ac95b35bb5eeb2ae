import type { ReactElement } from 'react';

import { useErrorMessages } from '../hooks/useErrorMessages';
import type { LoadState } from '../hooks/useStoredData';
import { Banner } from './Banner';
import { TextButton } from './TextButton';

/** For content that keeps its layout while it loads. Renders nothing unless the load failed. */
export function LoadErrorBanner({ loadState }: { loadState: LoadState }): ReactElement | null {
  const { getErrorMessage } = useErrorMessages();
  if (!loadState.error) return null;
  return (
    <Banner tone="danger" message={getErrorMessage(loadState.error)}>
      <TextButton label="Try again" icon="refresh" tone="danger" onPress={loadState.retryLoad} />
    </Banner>
  );
}
