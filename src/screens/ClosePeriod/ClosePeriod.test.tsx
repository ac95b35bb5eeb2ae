import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { readStoredDataset } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { getFigure, renderClosePeriod, renderHelperDetail } from '../../../test/helperDetailSteps';
import {
  doublePressButton,
  pickDate,
  pressButton,
  selectOption,
  typeInField,
} from '../../../test/steps';

/** Earnings of 5,000.00. */
const RECORDS = { attendanceEntries: createEntries('present', '2026-06-11', '2026-06-20') };
const FIRST_WEEK = { periodStart: '2026-06-01', periodEnd: '2026-06-07' };

async function typePartPayment(amountText: string) {
  await selectOption('Paid a part');
  await typeInField('Amount paid', amountText);
}

describe('the payment', () => {
  test('is in full, in cash and today by default', async () => {
    const { services } = await renderClosePeriod(RECORDS);

    await pressButton('Close & save');

    expect((await readStoredDataset(services)).payments).toMatchObject([
      { amount: 5000_00, paymentMethod: 'cash', date: '2026-06-30' },
    ]);
  });

  test('takes the chosen method and date', async () => {
    await renderClosePeriod(RECORDS);

    await pressButton('Paid by: Cash');
    await selectOption('Bank transfer');
    await pickDate('Paid on', '2026-06-29');
    await pressButton('Close & save');

    expect(screen.getByLabelText('Paid: ₹5,000.00, 29 Jun 2026 · Bank transfer')).toBeOnTheScreen();
  });

  test('defaults to the method of the previous payment', async () => {
    await renderClosePeriod({
      ...RECORDS,
      salaryRecords: [createSalaryRecord({ ...FIRST_WEEK, gross: 1000_00, net: 1000_00 })],
      payments: [createPayment({ ...FIRST_WEEK, paymentMethod: 'mobilePayment' })],
    });

    expect(screen.getByText('Records ₹5,000.00 as paid · Mobile payment')).toBeOnTheScreen();
  });

  test('of a part leaves the rest due', async () => {
    await renderClosePeriod(RECORDS);

    await typePartPayment('3,000');
    await pressButton('Close & save');

    expect(screen.getByText('₹2,000.00 due')).toBeOnTheScreen();
  });

  test('is not recorded with "Pay later", even after an amount was typed', async () => {
    await renderClosePeriod(RECORDS);

    await typePartPayment('3000');
    await selectOption('Pay later');
    await pressButton('Close & save');

    expect(screen.getByText('₹5,000.00 due')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter an amount.'],
    ['5001', "That's more than the ₹5,000.00 that is due."],
  ])('of "%s" blocks the close with the cause', async (amountText, expectedMessage) => {
    await renderClosePeriod(RECORDS);

    await typePartPayment(amountText);
    await pressButton('Close & save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await renderClosePeriod(RECORDS);

    await typePartPayment('3000');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the dates', () => {
  const weeklyHelpers = [createHelper({ payType: 'weekly', rate: 3500_00 })];

  test('can be narrowed, which leaves the rest of the week to close next', async () => {
    await renderClosePeriod({ helpers: weeklyHelpers });

    await pressButton('Change dates');
    await pickDate('To', '2026-06-05');
    await pressButton('Close & save');
    await pressButton('Back');
    await pressButton('Close period');

    expect(screen.getByText('6–7 Jun 2026')).toBeOnTheScreen();
  });

  test('cannot span two weeks of weekly pay', async () => {
    await renderClosePeriod({ helpers: weeklyHelpers });

    await pressButton('Change dates');
    await pickDate('To', '2026-06-10');

    expect(
      screen.getByText('Close one pay period at a time. The first is 1–7 Jun 2026.'),
    ).toBeOnTheScreen();
  });

  test('point out earlier marked days that they leave open', async () => {
    await renderClosePeriod(RECORDS);

    await pressButton('Change dates');
    await pickDate('From', '2026-06-16');

    expect(screen.getByRole('button', { name: 'Review 1–15 Jun 2026' })).toBeOnTheScreen();
  });

  describe('that overlap a record', () => {
    beforeEach(async () => {
      await renderClosePeriod({ ...RECORDS, salaryRecords: [createSalaryRecord(FIRST_WEEK)] });
      await pressButton('Change dates');
      await pickDate('From', '2026-06-05');
    });

    test('show an error that names the record', () => {
      expect(
        screen.getByText('1–7 Jun 2026 is already closed, and overlaps this period.'),
      ).toBeOnTheScreen();
    });

    test('cannot be closed', () => {
      expect(screen.queryByRole('button', { name: 'Close & save' })).toBeNull();
    });

    test('can be replaced by the open part', async () => {
      await pressButton('Use 8–28 Jun 2026');
      await pressButton('Close & save');

      expect(screen.getByTestId('record-summary')).toHaveTextContent(/8–28 Jun 2026/);
    });
  });
});

test('one tap marks the unmarked working days present', async () => {
  await renderClosePeriod(RECORDS);

  await pressButton('Mark all present');

  expect(getFigure('net-pay')).toHaveTextContent('₹15,000.00');
});

test('a bonus added here counts in the period, also after it has ended', async () => {
  await renderClosePeriod({ ...RECORDS, currentDate: '2026-07-02' });

  await pressButton('Add a bonus or deduction');
  await typeInField('Amount', '250');
  await pressButton('Save');

  expect(getFigure('net-pay')).toHaveTextContent('₹5,250.00');
});

test('a payslip shared before the close is provisional', async () => {
  const { services } = await renderClosePeriod(RECORDS);

  await pressButton('Share');
  await pressButton(/^Text message/);

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Provisional'));
});

test('a double tap on "Close & save" closes once', async () => {
  const { services } = await renderClosePeriod(RECORDS);

  await doublePressButton('Close & save');

  expect(await readStoredDataset(services)).toMatchObject({
    salaryRecords: [{ net: 5000_00 }],
    payments: [{ amount: 5000_00 }],
  });
});

test('a double tap on "Close & save" reports success', async () => {
  await renderClosePeriod(RECORDS);

  await doublePressButton('Close & save');

  expect(screen.getByText('June 2026 is closed and saved.')).toBeOnTheScreen();
});

test('the second tap of a double tap on "Close period" cannot close', async () => {
  await renderHelperDetail(RECORDS);

  await fireEvent.press(screen.getByRole('button', { name: 'Close period' }));

  expect(screen.getByRole('button', { name: 'Close & save' })).toBeDisabled();
});

describe('a failed write', () => {
  const options = { ...RECORDS, adjustments: [createAdjustment()] };

  test('changes neither the records nor the advances', async () => {
    const { services } = await renderClosePeriod(options);
    services.keyValueStore.shouldFail = isWriteCall;

    await pressButton('Close & save');
    await pressButton('Back');

    expect(screen.getByText('₹1,000.00 left')).toBeOnTheScreen();
    expect(await readStoredDataset(services)).toMatchObject({
      salaryRecords: [],
      payments: [],
      adjustments: [{ recovered: 0 }],
    });
  });

  test('shows an error', async () => {
    const { services } = await renderClosePeriod(options);
    services.keyValueStore.shouldFail = isWriteCall;

    await pressButton('Close & save');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn't save/);
  });

  test('keeps the choices for a retry', async () => {
    const { services } = await renderClosePeriod(options);
    await pressButton('Skip recovery');
    await typePartPayment('4500');
    services.keyValueStore.shouldFail = isWriteCall;
    await pressButton('Close & save');

    services.keyValueStore.shouldFail = () => false;
    await pressButton('Close & save');

    expect(screen.getByText('₹500.00 due')).toBeOnTheScreen();
  });
});
