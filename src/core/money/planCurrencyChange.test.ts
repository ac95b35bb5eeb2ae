import fc from 'fast-check';

import {
  createAdjustment,
  createDataset,
  createHelper,
  createRepayment,
  unwrapResult,
} from '../../../test/builders';
import { sumBy } from '../collections';
import { getRemainingBalance } from '../ledger/adjustments';
import { planCurrencyChange } from './planCurrencyChange';

/** Plans a change from INR. */
function planChange(currency, records) {
  return planCurrencyChange(createDataset({ helpers: [createHelper()], ...records }), currency);
}

function getRescaledHelper(currency, overrides) {
  const plan = planChange(currency, { helpers: [createHelper(overrides)] });
  return unwrapResult(plan).newData.helpers[0];
}

function getRescaledAdjustment(currency, overrides) {
  const plan = planChange(currency, { adjustments: [createAdjustment(overrides)] });
  return unwrapResult(plan).newData.adjustments[0];
}

function createRepayments(amounts) {
  return amounts.map((amount) => createRepayment(amount));
}

describe('pay terms', () => {
  test.each([
    ['JPY', 500],
    ['KWD', 500_000],
  ])('a rate of INR 500.00 keeps its face value in %s', (currency, expected) => {
    expect(getRescaledHelper(currency, { rate: 500_00 }).rate).toBe(expected);
  });

  test('a fixed Sunday extra is rescaled', () => {
    const terms = { sundayPremiumType: 'fixedExtra', sundayPremiumValue: 100_00 };
    expect(getRescaledHelper('JPY', terms).sundayPremiumValue).toBe(100);
  });

  test('a Sunday multiplier is not rescaled', () => {
    const terms = { sundayPremiumType: 'multiplier', sundayPremiumValue: 1.5 };
    expect(getRescaledHelper('KWD', terms).sundayPremiumValue).toBe(1.5);
  });

  test('earlier pay terms are rescaled', () => {
    const previousPayTerms = [
      { rate: 400_00, sundayPremiumType: 'fixedExtra', sundayPremiumValue: 50_00 },
    ];
    expect(getRescaledHelper('JPY', { previousPayTerms }).previousPayTerms).toMatchObject([
      { rate: 400, sundayPremiumValue: 50 },
    ]);
  });

  test('a rate that would pass the maximum refuses the change and names the helper', () => {
    expect(planChange('KWD', { helpers: [createHelper({ rate: 1_000_000_001 })] }).error).toEqual({
      code: 'amountTooLargeForCurrency',
      helperName: 'Asha',
      amountKind: 'rate',
      currency: 'KWD',
    });
  });
});

describe('adjustments', () => {
  test('the amount, instalment and recovered amount are rescaled', () => {
    const advance = {
      amount: 3000_00,
      recovery: 'instalment',
      instalment: 500_00,
      allocations: createRepayments([1000_00]),
    };
    expect(getRescaledAdjustment('JPY', advance)).toMatchObject({
      amount: 3000,
      instalment: 500,
      recovered: 1000,
    });
  });

  test.each([
    ['down', [33_33, 33_33, 33_34]],
    ['up', [49_50, 50_50]],
  ])(
    'a settled advance stays settled when each repayment would round %s',
    (_direction, amounts) => {
      const advance = { amount: 100_00, allocations: createRepayments(amounts) };
      expect(getRescaledAdjustment('JPY', advance)).toMatchObject({
        recovered: 100,
        state: 'settled',
      });
    },
  );

  test('a balance of 0.30 does not round to zero', () => {
    const advance = { amount: 100_00, allocations: createRepayments([99_70]) };
    expect(getRemainingBalance(getRescaledAdjustment('JPY', advance))).toBe(1);
  });

  test('an amount that would pass the maximum refuses the change', () => {
    const adjustments = [createAdjustment({ kind: 'bonus', amount: 2_000_000_000 })];
    expect(planChange('KWD', { adjustments }).error.amountKind).toBe('bonus');
  });

  test('rounding makes no allocation and no balance negative', () => {
    const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });
    const property = fc.property(amountsArbitrary, fc.nat(100), (amounts, balance) => {
      const amount = sumBy(amounts, Number) + balance;
      const advance = getRescaledAdjustment('JPY', {
        amount,
        allocations: createRepayments(amounts),
      });
      const newAmounts = [
        getRemainingBalance(advance),
        ...advance.allocations.map((item) => item.amount),
      ];
      expect(Math.min(...newAmounts)).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('the list of rounded amounts', () => {
  test('is empty when every amount is whole', () => {
    const plan = planChange('JPY', { adjustments: [createAdjustment()] });
    expect(plan.value.roundedAmounts).toEqual([]);
  });

  test('names the helper and gives both amounts', () => {
    const plan = planChange('JPY', { helpers: [createHelper({ rate: 500_50 })] });
    expect(plan.value.roundedAmounts).toEqual([
      { helperName: 'Asha', amountKind: 'rate', amount: 500_50, newAmount: 501 },
    ]);
  });

  test('includes an allocation and the balance that it changes', () => {
    const adjustments = [
      createAdjustment({ amount: 1000_00, allocations: createRepayments([333_33]) }),
    ];
    expect(planChange('JPY', { adjustments }).value.roundedAmounts).toMatchObject([
      { amountKind: 'allocation', amount: 333_33, newAmount: 333 },
      { amountKind: 'balance', amount: 666_67, newAmount: 667 },
    ]);
  });
});
