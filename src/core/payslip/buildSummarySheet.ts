import { formatDateRange } from '../dates/formatDate';
import { getPeriodRange } from '../dates/ranges';
import type { DeviceLocale } from '../locale';
import { formatDecimal, formatMoney } from '../money/formatMoney';
import { getCoveredRange } from './coverage';
import { hasDayCounts } from './dayRows';
import { groupByLocation } from './groupByLocation';
import type { DocumentOptions, PayslipSource } from './payslip';
import { calculateTotals, type CurrencyTotal } from './totals';

export interface SummaryAmounts {
  net: string;
  due: string;
}

export interface SummaryRow extends SummaryAmounts {
  helperName: string;
  /** Ends in "(provisional)" when the sheet mixes open and closed periods and this one is open. */
  period: string;
  payableDays: string;
}

export interface SummaryGroup {
  title: string;
  rows: SummaryRow[];
  /** One per currency. */
  totals: SummaryAmounts[];
}

/** The employer's overview of several payslips, in English, as formatted and unescaped text. */
export interface SummarySheet {
  title: string;
  subtitle: string;
  provisionalNotice: string | null;
  groups: SummaryGroup[];
  /** One per currency. */
  totals: SummaryAmounts[];
}

function formatAmounts(total: CurrencyTotal, locale: DeviceLocale): SummaryAmounts {
  return {
    net: formatMoney(total.net, total.currency, locale),
    due: formatMoney(total.dueAmount, total.currency, locale),
  };
}

function buildRow(
  source: PayslipSource,
  shouldLabelOpenPeriod: boolean,
  locale: DeviceLocale,
): SummaryRow {
  const { helper, breakdown, currency, paymentStatus } = source;
  const period = formatDateRange(getPeriodRange(breakdown));
  return {
    helperName: helper.name,
    period:
      shouldLabelOpenPeriod && source.salaryRecordId === null ? `${period} (provisional)` : period,
    payableDays: hasDayCounts(breakdown) ? formatDecimal(breakdown.payableDayCount, locale) : '',
    ...formatAmounts({ currency, net: breakdown.net, dueAmount: paymentStatus.dueAmount }, locale),
  };
}

/** `sources` must not be empty. */
export function buildSummarySheet(
  sources: readonly PayslipSource[],
  { employerName, locale }: DocumentOptions,
): SummarySheet {
  const isProvisional = sources.every((source) => source.salaryRecordId === null);
  return {
    title: 'Pay summary',
    subtitle: [employerName, formatDateRange(getCoveredRange(sources))].filter(Boolean).join(' · '),
    provisionalNotice: isProvisional
      ? 'Provisional: these periods are not closed, so the amounts may change.'
      : null,
    groups: groupByLocation(sources).map((group) => ({
      title: group.title,
      rows: group.sources.map((source) => buildRow(source, !isProvisional, locale)),
      totals: calculateTotals(group.sources).map((total) => formatAmounts(total, locale)),
    })),
    totals: calculateTotals(sources).map((total) => formatAmounts(total, locale)),
  };
}
