import type { ComponentProps, ReactElement } from 'react';

import { Divider } from '../../../components/Divider';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { sumBy } from '../../../core/collections';
import { formatDateRange } from '../../../core/dates/formatDate';
import type { CurrencyAmount } from '../../../core/ledger/balances';
import { getCoveredRange } from '../../../core/payslip/coverage';
import { getNextCloseCurrency, type PaySummary } from '../../../core/reports/paySummary';
import type { Helper } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { type MoneyFormatter, useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

type Row = ComponentProps<typeof LabelValueRow>;

interface BalanceRowsProps {
  helper: Helper;
  summary: PaySummary;
}

function buildDueRow(
  { amount, currency }: CurrencyAmount,
  nextCloseCurrency: string | null,
  formatMoney: MoneyFormatter,
): Row {
  const value = formatMoney(Math.abs(amount), currency);
  if (amount > 0) {
    return {
      label: 'Still due',
      value,
      valueColor: 'warning',
      caption: 'Closed, but not paid yet',
    };
  }
  return currency === nextCloseCurrency
    ? { label: 'Paid ahead', value, caption: 'Counts when you close' }
    : { label: 'Overpaid', value, caption: "Owed to you. It won't be taken off later pay" };
}

function buildRows(
  summary: PaySummary,
  nextCloseCurrency: string | null,
  formatMoney: MoneyFormatter,
): Row[] {
  const { earlierItems, advanceBalance, carriedAdvances, carriedDeductions, carriedBonuses } =
    summary;
  const rows = summary.dueAmounts.map((dueAmount) =>
    buildDueRow(dueAmount, nextCloseCurrency, formatMoney),
  );
  if (earlierItems.length > 0) {
    rows.push({
      label: 'Not closed yet',
      value: formatMoney(sumBy(earlierItems, (item) => item.breakdown.net)),
      valueColor: 'warning',
      caption: formatDateRange(getCoveredRange(earlierItems)),
    });
  }
  if (advanceBalance > 0) {
    rows.push({
      label: 'Advance balance',
      value: formatMoney(advanceBalance),
      caption:
        carriedAdvances < advanceBalance
          ? `${formatMoney(carriedAdvances)} left after closing`
          : 'Owed to you',
    });
  }
  if (carriedDeductions > 0) {
    rows.push({
      label: 'Deductions carried',
      value: formatMoney(carriedDeductions),
      caption: 'Owed to you',
    });
  }
  if (carriedBonuses > 0) {
    rows.push({
      label: 'Bonus to pay',
      value: formatMoney(carriedBonuses),
      caption: 'Not in any closed period',
    });
  }
  return rows;
}

/** The non-zero balances of `summary`, excluding the pay of `summary.currentItem`. */
export function BalanceRows({ helper, summary }: BalanceRowsProps): ReactElement | null {
  const settings = useSettings();
  const formatMoney = useMoneyFormatter();
  const rows = buildRows(summary, getNextCloseCurrency(helper, summary, settings), formatMoney);
  if (rows.length === 0) return null;
  return (
    <>
      <Divider />
      {rows.map((row, index) => (
        <LabelValueRow key={index} {...row} />
      ))}
    </>
  );
}
