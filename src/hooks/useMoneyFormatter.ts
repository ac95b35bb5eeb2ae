import { useCallback } from 'react';

import { formatMoney } from '../core/money/formatMoney';
import type { MinorUnits } from '../core/schema';
import { useAppData } from './useAppData';
import { useServices } from './useRuntime';

/** `currency` defaults to the one in Settings. Saved records and payments pass their own. */
export type MoneyFormatter = (amount: MinorUnits, currency?: string) => string;

export function useMoneyFormatter(): MoneyFormatter {
  const { locale } = useServices();
  const defaultCurrency = useAppData((data) => data.settings.currency);
  return useCallback(
    (amount, currency = defaultCurrency) => formatMoney(amount, currency, locale),
    [defaultCurrency, locale],
  );
}
