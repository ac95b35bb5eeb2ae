import { z } from 'zod';

import { dateSchema, idSchema, noteSchema, timestampSchema } from './primitives';

export const ATTENDANCE_STATUSES = ['present', 'absent', 'leave', 'halfDay', 'holiday'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
/** `unmarked` is never stored: it is the absence of an entry. */
export type DayStatus = AttendanceStatus | 'unmarked';

export const attendanceEntrySchema = z.object({
  id: idSchema,
  helperId: idSchema,
  date: dateSchema,
  status: z.enum(ATTENDANCE_STATUSES),
  note: noteSchema.nullable(),
  updatedAt: timestampSchema,
});

/** The note of an unmarked day. */
export const dayNoteSchema = z.object({ helperId: idSchema, date: dateSchema, note: noteSchema });

/** A widget tap that has not been applied yet. */
const pendingActionSchema = z.object({
  id: idSchema,
  helperId: idSchema,
  date: dateSchema,
  status: z.literal('present'),
  /** The time of the tap, which keeps it from overwriting a later edit. */
  createdAt: timestampSchema.optional(),
});

export type AttendanceEntry = z.infer<typeof attendanceEntrySchema>;
export type DayNote = z.infer<typeof dayNoteSchema>;
export type PendingAction = z.infer<typeof pendingActionSchema>;

/** Drops each malformed item, so that it does not block the valid ones. */
export function parsePendingActions(items: readonly unknown[]): PendingAction[] {
  return items.flatMap((item) => pendingActionSchema.safeParse(item).data ?? []);
}
