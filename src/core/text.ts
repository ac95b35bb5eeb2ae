const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;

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
