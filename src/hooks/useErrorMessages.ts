import { useMemo } from 'react';

import type { AppError } from '../core/errors';
import { describeError } from '../core/messages/describeError';
import { showErrorToast } from '../state/toast';
import { useRuntime } from './useRuntime';

interface ErrorMessages {
  getErrorMessage: (error: AppError) => string;
  showError: (error: AppError) => void;
}

export function useErrorMessages(): ErrorMessages {
  const runtime = useRuntime();
  return useMemo<ErrorMessages>(
    () => ({
      getErrorMessage: (error) => describeError(error, runtime.services.locale),
      showError: (error) => showErrorToast(runtime, error),
    }),
    [runtime],
  );
}
