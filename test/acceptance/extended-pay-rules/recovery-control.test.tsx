import { screen } from '@testing-library/react-native';

import { createAdjustment, createEntries, createHelper } from '../../builders';
import { readStoredDataset } from '../../createTestRuntime';
import {
  closeNextPeriod,
  getFigure,
  renderClosePeriod,
  renderHelperDetail,
} from '../../helperDetailSteps';
import { doublePressButton, pickDate, pressButton, typeInField } from '../../steps';

/** Earnings of 9,000.00 and an advance of 5,000.00. */
const RECORDS = {
  attendanceEntries: createEntries('present', '2026-06-01', '2026-06-18'),
  adjustments: [createAdjustment({ amount: 5000_00 })],
};

async function changeRecovery(amountText: string) {
  await pressButton('Change recovery');
  await typeInField('Amount to recover', amountText);
  await pressButton('Apply');
}

async function typeRepayment(amountText: string) {
  await pressButton(/^Advance,/);
  await pressButton('Record repayment');
  await typeInField('Amount', amountText);
}

describe('at a close', () => {
  test('skipping a recovery pays the whole earnings', async () => {
    await renderClosePeriod(RECORDS);

    await pressButton('Skip recovery');
    await pressButton('Close & save');

    expect(getFigure('record-summary')).toHaveTextContent('₹9,000.00');
  });

  test('resetting a skipped recovery proposes it again', async () => {
    await renderClosePeriod(RECORDS);

    await pressButton('Skip recovery');
    await pressButton('Reset recovery');

    expect(getFigure('net-pay')).toHaveTextContent('₹4,000.00');
  });

  test('a changed recovery takes the typed amount', async () => {
    const { services } = await renderClosePeriod(RECORDS);

    await changeRecovery('1,500');
    await pressButton('Close & save');

    expect((await readStoredDataset(services)).adjustments).toMatchObject([{ recovered: 1500_00 }]);
  });

  test('a recovery that would make the net pay negative is refused with the cause', async () => {
    await renderClosePeriod({ ...RECORDS, adjustments: [createAdjustment({ amount: 20_000_00 })] });

    await changeRecovery('9000.01');

    expect(
      screen.getByText('That would take the net pay below zero. Recover at most ₹9,000.00.'),
    ).toBeOnTheScreen();
  });

  test('a changed recovery that a shorter period cannot cover blocks the close', async () => {
    const { services } = await renderClosePeriod(RECORDS);
    await changeRecovery('1500');

    await pressButton('Change dates');
    await pickDate('To', '2026-06-02');
    await pressButton('Close & save');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Recover at most ₹1,000.00/);
    expect((await readStoredDataset(services)).salaryRecords).toEqual([]);
  });

  test('a limit of 20% recovers 1,800.00 of earnings of 9,000.00', async () => {
    await renderClosePeriod({ ...RECORDS, helpers: [createHelper({ recoveryLimitPercent: 20 })] });

    expect(
      screen.getByLabelText(
        'Advance, ₹1,800.00, ₹3,200.00 left after this · Limited to 20% of earnings, 1 Jun 2026',
      ),
    ).toBeOnTheScreen();
  });
});

describe('an advance dated after the period', () => {
  const options = {
    ...RECORDS,
    adjustments: [createAdjustment({ date: '2026-07-03' })],
    currentDate: '2026-07-05',
  };

  test('is not recovered by default', async () => {
    await renderClosePeriod(options);

    expect(getFigure('net-pay')).toHaveTextContent('₹9,000.00');
  });

  test('is recovered after "Recover now too"', async () => {
    await renderClosePeriod(options);

    await pressButton('Recover now too');
    await pressButton('Close & save');

    expect(getFigure('record-summary')).toHaveTextContent('₹8,000.00');
  });
});

describe('outside a close', () => {
  test('a cash repayment lowers what the next close recovers', async () => {
    await renderHelperDetail(RECORDS);

    await typeRepayment('2000');
    await pressButton('Save');
    await pressButton('Close');

    expect(getFigure('pay-estimate')).toHaveTextContent('₹6,000.00');
  });

  test('a repayment above the balance is refused with the cause', async () => {
    await renderHelperDetail(RECORDS);

    await typeRepayment('5000.01');
    await pressButton('Save');

    expect(screen.getByText("That's more than the balance of ₹5,000.00.")).toBeOnTheScreen();
  });

  test('a double tap records one repayment', async () => {
    const { services } = await renderHelperDetail(RECORDS);

    await typeRepayment('2000');
    await doublePressButton('Save');

    expect((await readStoredDataset(services)).adjustments).toMatchObject([{ recovered: 2000_00 }]);
  });

  test('removing a mistaken repayment restores the balance', async () => {
    await renderHelperDetail(RECORDS);
    await typeRepayment('2000');
    await pressButton('Save');

    await pressButton('Remove ₹2,000.00, Repaid');
    await pressButton('Remove');

    expect(screen.getByText('₹5,000.00 left')).toBeOnTheScreen();
  });

  test('a write-off settles a carried deduction', async () => {
    await renderHelperDetail({
      ...RECORDS,
      adjustments: [createAdjustment({ kind: 'deduction', amount: 9500_00 })],
    });
    await closeNextPeriod();
    await pressButton('Back');

    await pressButton(/^Deduction,/);
    await pressButton('Write off');
    await pressButton('Save');

    expect(
      screen.getByLabelText('Written off: ₹500.00, 30 Jun 2026 · Balance ₹0.00'),
    ).toBeOnTheScreen();
  });
});
