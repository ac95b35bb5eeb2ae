import { createAdjustment, createEntries } from '../../../test/builders';
import { calculateTestSalary } from '../../../test/calculateTestSalary';
import type { Adjustment, Helper } from '../schema';
import type { RecoveryChoices } from './allocateAdjustments';

/** June with one day worked, so that gross is the helper's rate: 1,000.00 unless overridden. */
function calculateAdjustedSalary(
  adjustments: Partial<Adjustment>[],
  helper: Partial<Helper> = {},
  choices: RecoveryChoices = {},
) {
  return calculateTestSalary(
    { rate: 1000_00, ...helper },
    {
      entries: createEntries('present', '2026-06-01'),
      adjustments: adjustments.map((item) => createAdjustment(item)),
      ...choices,
    },
  );
}

describe('order and caps', () => {
  test('net is gross plus bonuses, less deductions and recovery', () => {
    const salary = calculateAdjustedSalary([
      { kind: 'bonus', amount: 300_00 },
      { kind: 'deduction', amount: 50_00 },
      { kind: 'advance', amount: 200_00 },
    ]);
    expect(salary.net).toBe(1050_00);
  });

  test('deductions come before advances and stop at zero', () => {
    const salary = calculateAdjustedSalary([
      { kind: 'advance', amount: 200_00 },
      { kind: 'deduction', amount: 1500_00 },
    ]);
    expect(salary).toMatchObject({
      deductions: 1000_00,
      advanceRecovered: 0,
      net: 0,
      carriedDeductions: 500_00,
    });
  });

  test('what cannot be recovered stays as the advance balance', () => {
    expect(calculateAdjustedSalary([{ amount: 1500_00 }]).advanceBalance).toBe(500_00);
  });

  test('a bonus goes toward an advance too', () => {
    const salary = calculateAdjustedSalary([
      { amount: 1500_00 },
      { kind: 'bonus', amount: 200_00 },
    ]);
    expect(salary.advanceRecovered).toBe(1200_00);
  });

  test('the oldest advance is recovered first', () => {
    const salary = calculateAdjustedSalary([
      { id: 'newer', date: '2026-06-10' },
      { id: 'older', date: '2026-06-02' },
    ]);
    expect(salary.appliedAdjustments).toMatchObject([{ adjustment: { id: 'older' } }]);
  });

  test('equal dates go in creation order', () => {
    const salary = calculateAdjustedSalary([{ id: 'z' }, { id: 'a' }]);
    expect(salary.appliedAdjustments).toMatchObject([{ adjustment: { id: 'z' } }]);
  });

  test('the recovery limit caps recovery at its share of gross', () => {
    const helper = { rate: 9000_00, recoveryLimitPercent: 20 };
    expect(calculateAdjustedSalary([{ amount: 5000_00 }], helper).advanceRecovered).toBe(1800_00);
  });

  test('the recovery limit rounds down', () => {
    const helper = { rate: 99, recoveryLimitPercent: 50 };
    expect(calculateAdjustedSalary([{}], helper).advanceRecovered).toBe(49);
  });

  test('several advances share one recovery limit', () => {
    const advances = [{ id: 'first', amount: 150_00 }, { id: 'second' }];
    expect(calculateAdjustedSalary(advances, { recoveryLimitPercent: 20 }).advanceRecovered).toBe(
      200_00,
    );
  });
});

describe('dates', () => {
  test('an open bonus dated in May is paid with June', () => {
    expect(calculateAdjustedSalary([{ kind: 'bonus', date: '2026-05-20' }]).bonuses).toBe(1000_00);
  });

  test('an advance dated 3 July is listed but not taken from June', () => {
    const salary = calculateAdjustedSalary([{ date: '2026-07-03' }]);
    expect(salary).toMatchObject({ advanceRecovered: 0, laterAdvances: [{ date: '2026-07-03' }] });
  });

  test('a later advance is recovered when it is included', () => {
    const advance = { id: 'july', date: '2026-07-03', amount: 400_00 };
    const salary = calculateAdjustedSalary([advance], {}, { includedAdvanceIds: ['july'] });
    expect(salary.advanceRecovered).toBe(400_00);
  });
});

describe('final settlement', () => {
  const leavingHelper = { endDate: '2026-06-15' };

  test('takes an adjustment dated after the last working day', () => {
    const bonus = { kind: 'bonus', date: '2026-07-03' } as const;
    expect(calculateAdjustedSalary([bonus], leavingHelper).bonuses).toBe(1000_00);
  });

  test('proposes the whole balance of an instalment advance', () => {
    const advance = { amount: 800_00, recovery: 'instalment', instalment: 100_00 } as const;
    expect(calculateAdjustedSalary([advance], leavingHelper).advanceRecovered).toBe(800_00);
  });

  test('is not a period that ends before the last working day', () => {
    expect(calculateAdjustedSalary([], { endDate: '2026-07-01' }).isFinalSettlement).toBe(false);
  });
});

test.each([0, 250_00])('a recovery can be set to %d for one payday', (amount) => {
  const advance = { id: 'loan', recovery: 'instalment', instalment: 100_00 } as const;
  const recoveryOverrides = new Map([['loan', amount]]);
  expect(calculateAdjustedSalary([advance], {}, { recoveryOverrides }).advanceRecovered).toBe(
    amount,
  );
});
