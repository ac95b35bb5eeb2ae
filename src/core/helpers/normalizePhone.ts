import { normalizeNumberText } from '../money/normalizeNumberText';

const FORMATTING_PATTERN = /^tel:|[ ().[\]-]/gi;

/** Removes the formatting of a typed or pasted number. Other characters stay for validation. */
export function normalizePhone(text: string): string {
  return normalizeNumberText(text.normalize('NFKC')).replace(FORMATTING_PATTERN, '');
}
