import { z } from 'zod';

import { currencySchema, SCHEMA_VERSION, shortTextSchema, timestampSchema } from './primitives';

export const settingsSchema = z.object({
  currency: currencySchema,
  /** 0 is Sunday, 1 is Monday. */
  weekStart: z.literal([0, 1]),
  schemaVersion: z.literal(SCHEMA_VERSION),
  themePreference: z.enum(['system', 'light', 'dark']).default('system'),
  employerName: shortTextSchema.default(''),
  lastExportAt: timestampSchema.nullable().default(null),
  backupReminderDismissedAt: timestampSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type WeekStart = Settings['weekStart'];
export type ThemePreference = Settings['themePreference'];
