import { dateSchema } from '../schema';
import type { RecordReference } from './backupErrors';

const MAX_EXCERPT_LENGTH = 60;

/** Returns the value at `path` in unvalidated JSON, or undefined. */
export function getValueAtPath(json: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (typeof value === 'object' && value ? Reflect.get(value, key) : undefined),
    json,
  );
}

/** Returns the start of an unvalidated string, short enough for a message, or null. */
export function getExcerpt(value: unknown): string | null {
  return typeof value === 'string' ? value.slice(0, MAX_EXCERPT_LENGTH) : null;
}

function findHelper(json: unknown, helperId: unknown): unknown {
  const helpers = getValueAtPath(json, ['helpers']);
  if (!Array.isArray(helpers)) return undefined;
  return helpers.find((helper) => getValueAtPath(helper, ['id']) === helperId);
}

/** Describes `json[collection][index]` with whatever part of it is readable. */
export function createRecordReference(
  json: unknown,
  collection: RecordReference['collection'],
  index: number | null,
): RecordReference {
  if (index === null) return { collection, index, helperName: null, date: null };

  const record = getValueAtPath(json, [collection, index]);
  const helper =
    collection === 'helpers' ? record : findHelper(json, getValueAtPath(record, ['helperId']));
  const date = getValueAtPath(record, ['date']) ?? getValueAtPath(record, ['periodStart']);
  return {
    collection,
    index,
    helperName: getExcerpt(getValueAtPath(helper, ['name'])),
    date: dateSchema.safeParse(date).data ?? null,
  };
}
