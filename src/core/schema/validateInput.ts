import type { z } from 'zod';

import { createFailure, createSuccess, type Result } from '../result';

/** Parses `input` with `schema` and reports the first issue as an `invalidField` error. */
export function validateInput<T>(schema: z.ZodType<T>, input: unknown): Result<T> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return createSuccess(parsed.data);
  const { path, message } = parsed.error.issues[0]!;
  return createFailure({ code: 'invalidField', field: path.join('.'), message });
}
