import type { AmountError, AmountKind, CurrencyChangeError } from '../money/moneyErrors';
import type { MessageTable } from './messageTable';

export const AMOUNT_KIND_LABELS: Record<AmountKind, string> = {
  rate: 'rate',
  sundayExtra: 'Sunday extra',
  advance: 'advance',
  bonus: 'bonus',
  deduction: 'deduction',
  instalment: 'instalment',
  allocation: 'settled part',
  balance: 'remaining balance',
};

export const MONEY_MESSAGES: MessageTable<AmountError | CurrencyChangeError> = {
  amountEmpty: () => 'Enter an amount.',
  amountNotNumeric: () => 'Write the whole amount in digits, like 1500.',
  amountNegative: () => 'Leave out the minus sign.',
  amountInOtherCurrency: ({ currency }) =>
    `This looks like another currency. Enter the amount in ${currency}.`,
  amountGroupingInvalid: () => 'Check the commas, dots and spaces, or leave them out.',
  amountTooLarge: () => 'This amount is too large.',
  tooManyDecimals: ({ maxDecimalCount }) =>
    maxDecimalCount === 0
      ? 'This currency has no decimals. Enter a whole amount.'
      : `Use at most ${maxDecimalCount} decimals.`,
  decimalNotNumeric: () => 'Enter a number.',
  amountTooLargeForCurrency: ({ helperName, amountKind, currency }) =>
    `${helperName}'s ${AMOUNT_KIND_LABELS[amountKind]} is too large for ${currency}. ` +
    'Lower it, then change the currency.',
};
