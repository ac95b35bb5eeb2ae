import { z } from 'zod';

import {
  adjustmentSchema,
  attendanceEntrySchema,
  dayNoteSchema,
  helperSchema,
  paymentSchema,
  salaryRecordSchema,
  SCHEMA_VERSION,
  settingsSchema,
  timestampSchema,
} from '../schema';

export const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema.nullable().default(null),
  settings: settingsSchema,
  helpers: z.array(helperSchema),
  attendanceEntries: z.array(attendanceEntrySchema),
  dayNotes: z.array(dayNoteSchema).default([]),
  adjustments: z.array(adjustmentSchema),
  salaryRecords: z.array(salaryRecordSchema),
  payments: z.array(paymentSchema).default([]),
});

/** A `Dataset` with the version and the time of its export. */
export type Backup = z.infer<typeof backupSchema>;
