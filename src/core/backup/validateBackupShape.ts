import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '../result';
import { SCHEMA_VERSION, type Dataset } from '../schema';
import { backupSchema, type Backup } from './backup';
import type { BackupError } from './backupErrors';
import { createRecordReference, getExcerpt, getValueAtPath } from './recordReference';

const IDENTIFYING_KEYS = ['schemaVersion', 'helpers', 'attendanceEntries', 'salaryRecords'];
const DATE_FIELD = /\bdate$|Date|^period/;

/** Another app's file can share one identifying key, and a damaged backup can lack one. */
function hasIdentifyingKeys(json: unknown): boolean {
  return IDENTIFYING_KEYS.filter((key) => getValueAtPath(json, [key]) !== undefined).length >= 2;
}

function convertIssue(issue: z.core.$ZodIssue, json: unknown): BackupError {
  const [section, ...recordPath] = issue.path;
  if (section === 'exportedAt') return { code: 'backupExportTimeInvalid' };
  if (recordPath.length === 0) return { code: 'backupSectionInvalid', section: String(section) };

  const index = typeof recordPath[0] === 'number' ? recordPath[0] : null;
  const record = createRecordReference(json, section as keyof Dataset, index);
  const field = (index === null ? recordPath : recordPath.slice(1)).join('.');
  if (field === '') return { code: 'backupRecordInvalid', record };

  const valueText = getExcerpt(JSON.stringify(getValueAtPath(json, issue.path)));
  if (valueText === null) return { code: 'backupFieldMissing', record, field };

  if (issue.code === 'invalid_format') {
    if (issue.format === 'datetime') return { code: 'backupTimestampInvalid', record, valueText };
    if (DATE_FIELD.test(field)) return { code: 'backupDateInvalid', record, valueText };
  }
  return { code: 'backupFieldInvalid', record, field, valueText };
}

/** Checks the version and every field of `json`, and fills in the schema defaults. */
export function validateBackupShape(json: unknown): Result<Backup> {
  if (!hasIdentifyingKeys(json)) return createFailure({ code: 'backupFromOtherApp' });

  const schemaVersion = getValueAtPath(json, ['schemaVersion']);
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    return createFailure({ code: 'backupNewer', schemaVersion });
  }

  // Without a JIT, the compiled schema validates an entry about eight times as fast.
  const parsed = z.compile(backupSchema).safeParse(json);
  if (parsed.success) return createSuccess(parsed.data);
  return createFailure(convertIssue(parsed.error.issues[0]!, json));
}
