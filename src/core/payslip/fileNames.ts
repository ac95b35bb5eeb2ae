import { formatDateRange } from '../dates/formatDate';
import type { DateRange, Helper } from '../schema';
import { getCoveredRange, listDistinctHelpers } from './coverage';
import type { PayslipSource } from './payslip';

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/u;
/** At 4 UTF-8 bytes a code point, the file name stays below the file systems' 255 bytes. */
const MAX_NAME_CODE_POINT_COUNT = 40;

interface FileNameInput {
  title: string;
  /** The file name includes the helper's name when there is exactly one. */
  helpers: readonly Helper[];
  range: DateRange;
  extension: 'pdf' | 'csv';
}

/** Returns "Payslip-Asha-Devi-June-2026.pdf": letters and digits of any script, and hyphens. */
export function buildFileName({ title, helpers, range, extension }: FileNameInput): string {
  const helperName = helpers.length === 1 ? (helpers[0]?.name ?? '') : '';
  const truncatedName = [...helperName].slice(0, MAX_NAME_CODE_POINT_COUNT).join('');
  const period = formatDateRange(range).replace('–', ' to ');
  const words = `${title} ${truncatedName} ${period}`.split(NON_WORD_CHARACTERS);
  return `${words.join('-')}.${extension}`;
}

export function buildSourcesFileName(
  title: string,
  sources: readonly PayslipSource[],
  extension: FileNameInput['extension'],
): string {
  const range = getCoveredRange(sources);
  return buildFileName({ title, helpers: listDistinctHelpers(sources), range, extension });
}
