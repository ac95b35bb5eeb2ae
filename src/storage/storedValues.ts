// The schemas of the stored values that wrap core records, and their validation.
import { z } from 'zod';

import { memoizeByIdentity } from '../core/memoize';
import {
  attendanceEntrySchema,
  dateRangeSchema,
  dayNoteSchema,
  helperSchema,
  idSchema,
  parsePendingActions,
} from '../core/schema';
import { StorageFailure } from './storageFailure';

export const versionSchema = z.object({ schemaVersion: z.int().min(1) });
export const metadataSchema = versionSchema.extend({ generation: z.string().min(1) });

export const storedHelpersSchema = z.object({
  helpers: z.array(helperSchema),
  deletedHelperIds: z.array(idSchema),
});

export const storedClosedRangesSchema = z.array(
  z.object({ helperId: idSchema, ranges: z.array(dateRangeSchema), latestPeriod: dateRangeSchema }),
);

export const storedPendingActionsSchema = z.object({
  actions: z.array(z.unknown()).transform(parsePendingActions),
  appliedActionIds: z.array(idSchema),
});

export const storedAttendanceDaySchema = z.object({
  entries: z.array(attendanceEntrySchema),
  dayNotes: z.array(dayNoteSchema),
});

export type StoredAttendanceDay = z.infer<typeof storedAttendanceDaySchema>;

// A compiled schema validates about six times as fast. Each is compiled on first use.
const compileSchema = memoizeByIdentity((schema: z.ZodType) => z.compile(schema));

/** Returns undefined when `text` is missing, is not JSON or fails `schema`. */
export function tryParseValue<T>(
  schema: z.ZodType<T>,
  text: string | null | undefined,
): T | undefined {
  if (!text) return undefined;
  try {
    return compileSchema(schema).parse(JSON.parse(text)) as T;
  } catch {
    return undefined;
  }
}

export function parseValue<T>(
  schema: z.ZodType<T>,
  key: string,
  text: string | null | undefined,
): T {
  const value = tryParseValue(schema, text);
  if (value === undefined) throw new StorageFailure({ code: 'storedDataInvalid', key });
  return value;
}

export function excludeHelpers(
  day: StoredAttendanceDay,
  helperIds: readonly string[],
): StoredAttendanceDay {
  if (helperIds.length === 0) return day;
  return {
    entries: day.entries.filter(({ helperId }) => !helperIds.includes(helperId)),
    dayNotes: day.dayNotes.filter(({ helperId }) => !helperIds.includes(helperId)),
  };
}
