import { createFailure, createSuccess, type Result } from '../result';

const OBJECT_OPENING = /^\s*\{\s*("|$)/;
/** Matches a JSON string, terminated or not, or a run of other characters without a brace. */
const NON_BRACE_TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[^"{}]+/g;

/** True when `text` opens a JSON object and ends before closing it. */
function isTruncatedObject(text: string): boolean {
  if (!OBJECT_OPENING.test(text)) return false;
  const braces = text.replace(NON_BRACE_TOKEN, '');
  const openingCount = braces.replaceAll('}', '').length;
  return openingCount > braces.length - openingCount;
}

function decodeUtf8(bytes: Uint8Array): Result<string> {
  try {
    // With `stream`, a file that ends inside a character is reported as truncated, not as non-UTF-8.
    return createSuccess(new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true }));
  } catch {
    return createFailure({ code: 'backupNotUtf8' });
  }
}

export function decodeJson(bytes: Uint8Array): Result<unknown> {
  const decoded = decodeUtf8(bytes);
  if (!decoded.ok) return decoded;
  const text = decoded.value;
  if (!/\S/.test(text)) return createFailure({ code: 'backupEmpty' });

  try {
    return createSuccess(JSON.parse(text));
  } catch {
    return createFailure({ code: isTruncatedObject(text) ? 'backupTruncated' : 'backupNotJson' });
  }
}
