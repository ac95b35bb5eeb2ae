import type { AppError } from './errors';

interface Success<T> {
  ok: true;
  value: T;
}

interface Failure {
  ok: false;
  error: AppError;
}

/** The outcome of an operation whose failure is expected. Programming errors throw instead. */
export type Result<T = void> = Success<T> | Failure;

export const SUCCESS: Success<void> = { ok: true, value: undefined };

export function createSuccess<T>(value: T): Success<T> {
  return { ok: true, value };
}

export function createFailure(error: AppError): Failure {
  return { ok: false, error };
}
