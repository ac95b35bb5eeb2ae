import { formatDate, formatDateRange } from '../dates/formatDate';
import type { DeviceLocale } from '../locale';
import { formatDecimal, formatMoney } from '../money/formatMoney';
import type { DateRange, IsoDate, MinorUnits, PayslipLanguage } from '../schema';
import { PAYSLIP_STRINGS, type PayslipStrings } from './languages';

/** Words and month names follow the payslip's language; number separators follow the device. */
export interface PayslipFormatter {
  strings: PayslipStrings;
  formatMoney(amount: MinorUnits): string;
  formatDecimal(value: number): string;
  formatDate(date: IsoDate): string;
  formatDateRange(range: DateRange): string;
}

export function createPayslipFormatter(
  language: PayslipLanguage,
  currency: string,
  locale: DeviceLocale,
): PayslipFormatter {
  const strings = PAYSLIP_STRINGS[language];
  return {
    strings,
    formatMoney: (amount) => formatMoney(amount, currency, locale),
    formatDecimal: (value) => formatDecimal(value, locale),
    formatDate: (date) => formatDate(date, 'dayMonthYear', strings.dateLocale),
    formatDateRange: (range) => formatDateRange(range, strings.dateLocale),
  };
}
