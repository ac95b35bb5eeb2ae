import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import type { AppError } from '../../../core/errors';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { loadApp } from '../../../state/startup';
import { showToast } from '../../../state/toast';

export function StartupErrorState({ error }: { error: AppError }): ReactElement {
  const runtime = useRuntime();
  const { getErrorMessage } = useErrorMessages();
  const needsUpdate = error.code === 'storedDataNewer';

  async function handleRetry(): Promise<void> {
    const result = await loadApp(runtime);
    if (!result.ok) showToast(runtime, { message: "Still can't open your data.", tone: 'error' });
  }

  return (
    <EmptyState
      icon={needsUpdate ? 'arrow-up-circle-outline' : 'help-buoy-outline'}
      tone="primary"
      title={needsUpdate ? 'Wagenest needs an update' : "Can't open your data"}
      message={`${getErrorMessage(error)} Nothing has been deleted.`}
      action={{ label: 'Retry', icon: 'refresh', onPress: handleRetry }}
    />
  );
}
