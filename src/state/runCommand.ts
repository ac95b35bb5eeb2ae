import type { AppError } from '../core/errors';
import type { Result } from '../core/result';
import type { Runtime } from './runtime';
import { showErrorToast } from './toast';

const STORAGE_FAILURE_CODES: readonly AppError['code'][] = [
  'storageReadFailed',
  'storageWriteFailed',
  'storageLimitExceeded',
];

/** Runs `query` in the queue. An invalid stored value opens the recovery screen. */
export function runQuery<T>(runtime: Runtime, query: () => Promise<Result<T>>): Promise<Result<T>> {
  return runtime.queue.enqueueTask(async () => {
    const result = await query();
    if (!result.ok && result.error.code === 'storedDataInvalid') {
      runtime.startupStore.setState({ status: 'failed', error: result.error });
    }
    return result;
  });
}

/** As `runQuery`, and a storage failure shows the error toast. Callers show every other error. */
export async function runCommand<T>(
  runtime: Runtime,
  command: () => Promise<Result<T>>,
): Promise<Result<T>> {
  const result = await runQuery(runtime, command);
  if (!result.ok && STORAGE_FAILURE_CODES.includes(result.error.code)) {
    showErrorToast(runtime, result.error);
  }
  return result;
}
