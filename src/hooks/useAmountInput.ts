import { useMemo } from 'react';

import { type AmountTextSchema, createAmountTextSchema } from '../core/money/amountTextSchema';
import { formatAmountInput } from '../core/money/formatMoney';
import type { MinorUnits } from '../core/schema';
import { useSettings } from './useAppData';
import { useServices } from './useRuntime';

interface AmountInput {
  amountTextSchema: AmountTextSchema;
  formatAmountText: (amount: MinorUnits) => string;
}

/** Converts between an amount and a form's text. The currency defaults to the one in Settings. */
export function useAmountInput(currencyOverride?: string): AmountInput {
  const { locale } = useServices();
  const settings = useSettings();
  const currency = currencyOverride ?? settings.currency;
  return useMemo<AmountInput>(
    () => ({
      amountTextSchema: createAmountTextSchema(currency, locale),
      formatAmountText: (amount) => formatAmountInput(amount, currency, locale),
    }),
    [currency, locale],
  );
}
