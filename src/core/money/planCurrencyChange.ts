import { groupBy } from '../collections';
import { getRemainingBalance } from '../ledger/adjustments';
import { createFailure, createSuccess, type Result } from '../result';
import {
  MAX_AMOUNT,
  type Adjustment,
  type Dataset,
  type MinorUnits,
  type PayTerms,
} from '../schema';
import type { AmountKind } from './moneyErrors';
import { rescaleAmount } from './rescaleAmount';
import { rescaleAdjustment, rescaleHelper, type ConvertAmount } from './rescaleRecords';

/** The records whose amounts are in the app's currency. Saved records and payments have their own. */
type CurrencyDependentData = Pick<Dataset, 'settings' | 'helpers' | 'adjustments'>;
type AmountField = [AmountKind, MinorUnits];

interface HelperAmount {
  helperName: string;
  amountKind: AmountKind;
  amount: MinorUnits;
}

/** `amount` is in the old currency and `newAmount` in the new one. */
export interface RoundedAmount extends HelperAmount {
  newAmount: MinorUnits;
}

interface CurrencyChangePlan {
  newData: CurrencyDependentData;
  roundedAmounts: RoundedAmount[];
}

function listPayTermsFields(terms: PayTerms): AmountField[] {
  return [
    ['rate', terms.rate],
    ['sundayExtra', terms.sundayPremiumType === 'fixedExtra' ? terms.sundayPremiumValue : 0],
  ];
}

function listAdjustmentFields(adjustment: Adjustment): AmountField[] {
  const { kind, amount, instalment, allocations } = adjustment;
  return [
    [kind, amount],
    ['instalment', instalment ?? 0],
    ...allocations.map((allocation): AmountField => ['allocation', allocation.amount]),
    // Without allocations the balance only repeats `amount`.
    ['balance', allocations.length > 0 ? getRemainingBalance(adjustment) : 0],
  ];
}

/** Lists every amount in an order that rescaling preserves. An unused field is listed as 0. */
function listAmounts({ helpers, adjustments }: CurrencyDependentData): HelperAmount[] {
  const adjustmentsByHelperId = groupBy(adjustments, ({ helperId }) => helperId);
  return helpers.flatMap((helper) =>
    [
      ...[helper, ...helper.previousPayTerms].flatMap(listPayTermsFields),
      ...(adjustmentsByHelperId.get(helper.id) ?? []).flatMap(listAdjustmentFields),
    ].map(([amountKind, amount]) => ({ helperName: helper.name, amountKind, amount })),
  );
}

/** Returns `data` at the same face values in `currency`, and the amounts that this rounds. */
export function planCurrencyChange(
  data: CurrencyDependentData,
  currency: string,
): Result<CurrencyChangePlan> {
  const oldCurrency = data.settings.currency;
  const convertAmount: ConvertAmount = (amount) => rescaleAmount(amount, oldCurrency, currency);
  const newData = {
    settings: { ...data.settings, currency },
    helpers: data.helpers.map((helper) => rescaleHelper(helper, convertAmount)),
    adjustments: data.adjustments.map((item) => rescaleAdjustment(item, convertAmount)),
  };

  const newAmounts = listAmounts(newData);
  const excessiveAmount = newAmounts.find(({ amount }) => amount > MAX_AMOUNT);
  if (excessiveAmount) {
    const { helperName, amountKind } = excessiveAmount;
    return createFailure({ code: 'amountTooLargeForCurrency', helperName, amountKind, currency });
  }

  const roundedAmounts = listAmounts(data)
    .map((oldAmount, index) => ({ ...oldAmount, newAmount: newAmounts[index]!.amount }))
    .filter(({ amount, newAmount }) => rescaleAmount(newAmount, currency, oldCurrency) !== amount);
  return createSuccess({ newData, roundedAmounts });
}
