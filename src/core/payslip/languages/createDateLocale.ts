import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

/**
 * Returns a locale that replaces only the month names, the one word in a payslip's dates.
 * date-fns has no Filipino locale, and its others would bundle unused parsing tables.
 */
export function createDateLocale(monthNames: readonly string[]): Locale {
  return {
    ...enUS,
    localize: { ...enUS.localize, month: (monthIndex) => monthNames[monthIndex] ?? '' },
  };
}
