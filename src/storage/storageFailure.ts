import type { StorageError } from '../core/errors';
import { createFailure, createSuccess, type Result } from '../core/result';

/** Carries a `StorageError` from the storage internals to `captureFailure`. */
export class StorageFailure extends Error {
  constructor(
    readonly storageError: StorageError,
    cause?: unknown,
  ) {
    super(`storage operation failed: ${JSON.stringify(storageError)}`, { cause });
  }
}

/** Converts a thrown `StorageFailure` to a result. Any other error is a defect and propagates. */
export async function captureFailure<T>(operation: () => Promise<T>): Promise<Result<T>> {
  try {
    return createSuccess(await operation());
  } catch (error) {
    if (error instanceof StorageFailure) return createFailure(error.storageError);
    throw error;
  }
}
