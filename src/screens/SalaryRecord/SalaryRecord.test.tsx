import { screen } from '@testing-library/react-native';

import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { readStoredDataset, type TestOptions } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { closeNextPeriod, getFigure, renderHelperDetail } from '../../../test/helperDetailSteps';
import { renderApp } from '../../../test/renderApp';
import {
  confirmAction,
  doublePressButton,
  openTab,
  pressButton,
  typeInField,
} from '../../../test/steps';

async function renderJuneRecord(options: TestOptions = {}) {
  const app = await renderHelperDetail({
    salaryRecords: [createSalaryRecord({ gross: 5000_00, net: 5000_00 })],
    ...options,
  });
  await pressButton(/^June 2026, .*30 Jun 2026$/);
  return app;
}

async function typePayment(amountText: string) {
  await pressButton('Record payment');
  await typeInField('Amount paid', amountText);
}

describe('a payment', () => {
  test('defaults to what is still due', async () => {
    await renderJuneRecord({ payments: [createPayment()] });

    await pressButton('Record payment');
    await pressButton('Save');

    expect(screen.getByLabelText('Paid: ₹4,000.00, 30 Jun 2026 · Cash')).toBeOnTheScreen();
  });

  test('is typed in the currency of the record', async () => {
    const { services } = await renderJuneRecord({
      salaryRecords: [createSalaryRecord({ currency: 'JPY', gross: 5000, net: 5000 })],
    });

    await typePayment('1500');
    await pressButton('Save');

    expect((await readStoredDataset(services)).payments).toMatchObject([
      { amount: 1500, currency: 'JPY' },
    ]);
  });

  test('above what is due is refused with the cause', async () => {
    await renderJuneRecord();

    await typePayment('5001');
    await pressButton('Save');

    expect(screen.getByText("That's more than the ₹5,000.00 that is due.")).toBeOnTheScreen();
  });

  test('is recorded once after a double tap', async () => {
    await renderJuneRecord();

    await typePayment('1000');
    await doublePressButton('Save');

    expect(screen.getByText('₹4,000.00 due')).toBeOnTheScreen();
  });

  test('is due again once it is removed', async () => {
    await renderJuneRecord({ payments: [createPayment()] });

    await pressButton('Remove ₹1,000.00, Paid');
    await pressButton('Remove');

    expect(screen.getByText('₹5,000.00 due')).toBeOnTheScreen();
  });
});

test('an overpayment in an earlier currency names the currency that it counts in', async () => {
  await renderJuneRecord({
    salaryRecords: [createSalaryRecord({ currency: 'EUR', gross: 600_00, net: 600_00 })],
    payments: [createPayment({ currency: 'EUR', amount: 1000_00 })],
  });

  expect(
    screen.getByLabelText('Overpaid: €400.00, Counts only toward other pay in EUR.'),
  ).toBeOnTheScreen();
});

describe('reopening', () => {
  /** Earnings of 5,000.00 less an advance of 1,000.00, paid in full. */
  async function closeJune() {
    const { services } = await renderHelperDetail({
      attendanceEntries: createEntries('present', '2026-06-01', '2026-06-10'),
      adjustments: [createAdjustment()],
    });
    await closeNextPeriod();
    return services;
  }

  test("shows the record's month in Helper Detail", async () => {
    await renderJuneRecord({ currentDate: '2026-09-10' });

    await confirmAction('Reopen');

    expect(screen.getByRole('button', { name: /^Monday, 1 June 2026/ })).toBeOnTheScreen();
  });

  test('from Reports opens Helper Detail in place of the record', async () => {
    await renderApp({ helpers: [createHelper()], salaryRecords: [createSalaryRecord()] });
    await openTab('Reports');
    await pressButton(/^Saved records/);
    await pressButton(/^June 2026, .*30 Jun 2026$/);

    await confirmAction('Reopen');

    expect(screen.getByRole('button', { name: 'Close period' })).toBeOnTheScreen();
  });

  test('can be cancelled at the question about the payment', async () => {
    const services = await closeJune();

    await confirmAction('Reopen');
    await pressButton('Cancel');

    expect((await readStoredDataset(services)).salaryRecords).toHaveLength(1);
  });

  describe('with a failed write', () => {
    let services: Awaited<ReturnType<typeof closeJune>>;

    beforeEach(async () => {
      services = await closeJune();
      services.keyValueStore.shouldFail = isWriteCall;
      await confirmAction('Reopen');
      await pressButton('No, remove the payment');
    });

    test('changes neither the record, the payment nor the advance', async () => {
      expect(await readStoredDataset(services)).toMatchObject({
        salaryRecords: [{ net: 4000_00 }],
        payments: [{ amount: 4000_00 }],
        adjustments: [{ recovered: 1000_00 }],
      });
    });

    test('shows an error above the record', () => {
      expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn't save/);
      expect(getFigure('record-summary')).toHaveTextContent('₹4,000.00');
    });
  });
});
