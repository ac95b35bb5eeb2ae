import { shiftDate } from '../dates/calendar';
import { getMaxDate } from '../dates/ranges';
import type { Helper, IsoDate, PayTerms } from '../schema';

export interface PayTermsSpan {
  terms: PayTerms;
  startDate: IsoDate;
  /** Null for the newest terms. */
  endDate: IsoDate | null;
}

/** Returns the same object for every date under one set of terms. */
export function getPayTermsOn(helper: Helper, date: IsoDate): PayTerms {
  const { previousPayTerms } = helper;
  const lastExpiredIndex = previousPayTerms.findLastIndex((terms) => terms.endDate < date);
  return previousPayTerms[lastExpiredIndex + 1] ?? helper;
}

/** Copies the pay terms out of `source`, with zero in the fields that its types do not use. */
export function extractPayTerms(source: PayTerms): PayTerms {
  const { payType, rate, sundayPremiumType, weeklyOff } = source;
  return {
    payType,
    rate,
    sundayPremiumType,
    sundayPremiumValue: sundayPremiumType === 'none' ? 0 : source.sundayPremiumValue,
    paidLeavePerMonth: payType === 'daily' ? 0 : source.paidLeavePerMonth,
    weeklyOff,
  };
}

export function arePayTermsEqual(left: PayTerms, right: PayTerms): boolean {
  return JSON.stringify(extractPayTerms(left)) === JSON.stringify(extractPayTerms(right));
}

/** Applies `terms` to every day from `effectiveDate` on. Earlier days keep their terms. */
export function changePayTerms(helper: Helper, terms: PayTerms, effectiveDate: IsoDate): Helper {
  const changedHelper = { ...helper, ...extractPayTerms(terms) };
  if (effectiveDate <= helper.startDate) return { ...changedHelper, previousPayTerms: [] };

  const endDate = shiftDate(effectiveDate, -1);
  const precedingTerms = getPayTermsOn(helper, endDate);
  const previousPayTerms = helper.previousPayTerms.filter((oldTerms) => oldTerms.endDate < endDate);
  if (!arePayTermsEqual(precedingTerms, terms)) {
    previousPayTerms.push({ ...extractPayTerms(precedingTerms), endDate });
  }
  return { ...changedHelper, previousPayTerms };
}

/** Lists the terms that apply from the start date on, oldest first. */
export function listPayTermsSpans(helper: Helper): PayTermsSpan[] {
  const spans: PayTermsSpan[] = [];
  let startDate = helper.startDate;
  for (const terms of helper.previousPayTerms) {
    if (terms.endDate >= startDate) spans.push({ terms, startDate, endDate: terms.endDate });
    startDate = getMaxDate(startDate, shiftDate(terms.endDate, 1));
  }
  return [...spans, { terms: helper, startDate, endDate: null }];
}
