import { WEEKDAY_NAMES } from '../dates/formatDate';
import type { DeviceLocale } from '../locale';
import { formatDecimal, formatMoney } from '../money/formatMoney';
import type { PayTerms, PayType } from '../schema';
import { formatCount } from '../text';
import { extractPayTerms } from './payTerms';

interface PayTermDescription {
  label: string;
  value: string;
}

export const PAY_TYPE_LABELS: Record<PayType, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const PAY_TYPE_UNITS: Record<PayType, string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
};

/** Returns "₹500.00 a day". */
export function describeRate(terms: PayTerms, currency: string, locale: DeviceLocale): string {
  return `${formatMoney(terms.rate, currency, locale)} a ${PAY_TYPE_UNITS[terms.payType]}`;
}

function describeSundayPay(terms: PayTerms, currency: string, locale: DeviceLocale): string {
  switch (terms.sundayPremiumType) {
    case 'none':
      return 'Normal';
    case 'multiplier':
      return `${formatDecimal(terms.sundayPremiumValue, locale)} × a day's pay`;
    case 'fixedExtra':
      return `${formatMoney(terms.sundayPremiumValue, currency, locale)} extra`;
  }
}

function describePaidLeave(terms: PayTerms): string {
  const { paidLeavePerMonth } = extractPayTerms(terms);
  if (paidLeavePerMonth === 0) return 'None';
  return `${formatCount(paidLeavePerMonth, 'day')} a month`;
}

/** Returns the same four labels, in the same order, for any `terms`. */
export function listPayTermDescriptions(
  terms: PayTerms,
  currency: string,
  locale: DeviceLocale,
): PayTermDescription[] {
  const weeklyOffName = terms.weeklyOff === null ? null : WEEKDAY_NAMES[terms.weeklyOff];
  return [
    { label: 'Pay', value: describeRate(terms, currency, locale) },
    { label: 'Weekly off', value: weeklyOffName ?? 'None' },
    { label: 'Paid leave', value: describePaidLeave(terms) },
    { label: 'Sunday pay', value: describeSundayPay(terms, currency, locale) },
  ];
}
