import { normalizeDigits } from './normalizeDigits';

/** Zero-width characters and direction marks, which text pasted from a chat often contains. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Converts the digits, separators, dashes and spaces of a typed number to their ASCII forms. */
export function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/[\u2010-\u2015\u2212\uff0d]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
