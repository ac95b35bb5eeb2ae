import type { AdjustmentKind } from '../schema';

export type AmountError =
  | { code: 'amountEmpty' }
  | { code: 'amountNotNumeric' }
  | { code: 'amountNegative' }
  | { code: 'amountInOtherCurrency'; currency: string }
  | { code: 'amountGroupingInvalid' }
  | { code: 'amountTooLarge' }
  | { code: 'tooManyDecimals'; maxDecimalCount: number }
  | { code: 'decimalNotNumeric' };

/** The stored amounts that are in the app's current currency. */
export type AmountKind =
  'rate' | 'sundayExtra' | 'instalment' | 'allocation' | 'balance' | AdjustmentKind;

export interface CurrencyChangeError {
  code: 'amountTooLargeForCurrency';
  helperName: string;
  amountKind: AmountKind;
  currency: string;
}
