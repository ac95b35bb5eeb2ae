import type { DeviceError, StorageError } from '../core/errors';
import { createFailure, createSuccess, type Result } from '../core/result';

/** Runs a native `operation` and reports any exception from it as `error`. */
export async function callDevice<T>(
  error: DeviceError | StorageError,
  operation: () => T | Promise<T>,
): Promise<Result<T>> {
  try {
    return createSuccess(await operation());
  } catch {
    return createFailure(error);
  }
}
