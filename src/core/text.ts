const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the key for search, grouping and sorting: case, spacing and Latin accents are ignored. */
export function getSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(LATIN_COMBINING_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** True when the UTF-8 encoding of `text` is longer than `maxByteCount`. */
export function exceedsByteCount(text: string, maxByteCount: number): boolean {
  // Encoding copies the whole text, so it is skipped when the length alone decides.
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  return new TextEncoder().encode(text).length > maxByteCount;
}
