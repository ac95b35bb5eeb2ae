import { unparse } from 'papaparse';

import type { DeviceLocale } from '../locale';
import { formatAmount, formatDecimal } from '../money/formatMoney';
import type { MinorUnits } from '../schema';

/** A string is text, null is an empty cell, and the other two are numbers. */
export type CsvCell = string | null | number | { amount: MinorUnits; currency: string };

/** Excel decodes a file without a byte order mark in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const NUMBER_OR_EMPTY = /^[-\d.,]*$/;

function formatCell(cell: CsvCell, locale: DeviceLocale): string {
  if (cell === null) return '';
  // papaparse's escapeFormulae would also turn the negative amount "-2,50" into text.
  if (typeof cell === 'string') return FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  if (typeof cell === 'number') return formatDecimal(cell, locale);

  // Spreadsheets parse neither U+2212 nor every group separator.
  const sign = cell.amount < 0 ? '-' : '';
  return (
    sign + formatAmount(Math.abs(cell.amount), cell.currency, { ...locale, groupSeparator: '' })
  );
}

/** Writes the dialect of `locale`'s spreadsheets: a decimal comma implies semicolon delimiters. */
export function serializeCsv(rows: readonly CsvCell[][], locale: DeviceLocale): string {
  const content = unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, locale))),
    {
      delimiter: locale.decimalSeparator === ',' ? ';' : ',',
      // Quoted text stays one cell in an importer that splits on both delimiters.
      quotes: (value: string) => !NUMBER_OR_EMPTY.test(value),
    },
  );
  return BYTE_ORDER_MARK + content;
}
