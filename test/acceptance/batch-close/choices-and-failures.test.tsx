import { act, screen } from '@testing-library/react-native';

import { createFailure } from '../../../src/core/result';
import { createAdjustment, createEntries, createHelper, createPayment } from '../../builders';
import { readStoredDataset } from '../../createTestRuntime';
import { isWriteCall } from '../../fakes/createMemoryKeyValueStore';
import { renderApp } from '../../renderApp';
import { doublePressButton, openTab, pressButton, selectOption, toggleCheckbox } from '../../steps';

const RAVI = createHelper({
  id: 'ravi',
  name: 'Ravi',
  payType: 'weekly',
  rate: 700_00,
  startDate: '2026-06-15',
});

/** Opens the payday of Asha's June (9,000.00) and Ravi's two weeks (700.00 each). */
async function renderPayday(options = {}) {
  const { services } = await renderApp({
    currentDate: '2026-07-01',
    helpers: [
      createHelper({ id: 'asha', location: 'Flat 2', payType: 'monthly', rate: 9000_00 }),
      { ...RAVI, location: 'Shop' },
    ],
    attendanceEntries: [
      ...createEntries('present', '2026-06-01', '2026-06-30', 'asha'),
      ...createEntries('present', '2026-06-15', '2026-06-28', 'ravi'),
    ],
    ...options,
  });
  await pressButton(/^Pay due/);
  await pressButton('Close & save');
  return services;
}

async function readStoredNetAmounts(services) {
  const { salaryRecords } = await readStoredDataset(services);
  return salaryRecords.map(({ helperId, net }) => [helperId, net]);
}

const ALL_NET_AMOUNTS = [
  ['asha', 9000_00],
  ['ravi', 700_00],
  ['ravi', 700_00],
];

describe('choices', () => {
  test('an unselected helper stays open', async () => {
    const services = await renderPayday();

    await toggleCheckbox(/^Ravi/);
    await pressButton('Close & save 1 period');

    expect(await readStoredNetAmounts(services)).toEqual([['asha', 9000_00]]);
  });

  test('one location can be selected alone', async () => {
    const services = await renderPayday();

    await toggleCheckbox(/^Everyone/);
    await toggleCheckbox(/^Shop/);
    await pressButton('Close & save 2 periods');

    expect(await readStoredNetAmounts(services)).toEqual([
      ['ravi', 700_00],
      ['ravi', 700_00],
    ]);
  });

  test('the payment is stated beside the close button', async () => {
    await renderPayday();

    expect(screen.getByText('Records ₹10,400.00 as paid · Cash')).toBeOnTheScreen();
  });

  test('the chosen method applies to every payment', async () => {
    const services = await renderPayday();

    await pressButton('Paid by: Cash');
    await selectOption('Bank transfer');
    await pressButton('Close & save 3 periods');

    const { payments } = await readStoredDataset(services);
    expect(payments.map((payment) => payment.paymentMethod)).toEqual(Array(3).fill('bankTransfer'));
  });

  test('"Pay later" leaves the whole net pay due in Reports', async () => {
    await renderPayday();

    await selectOption('Pay later');
    await pressButton('Close & save 3 periods');
    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: 'Saved records, ₹10,400.00 still due' }),
    ).toBeOnTheScreen();
  });

  test('a payment kept from a reopened record is not paid again', async () => {
    const services = await renderPayday({
      payments: [createPayment({ helperId: 'asha', amount: 8700_00 })],
    });

    await pressButton('Close & save 3 periods');

    const { payments } = await readStoredDataset(services);
    expect(payments.map((payment) => payment.amount)).toEqual([8700_00, 300_00, 700_00, 700_00]);
  });

  test("an advance is taken once from a helper's several periods", async () => {
    await renderPayday({ adjustments: [createAdjustment({ helperId: 'ravi', amount: 1000_00 })] });

    expect(
      screen.getByRole('checkbox', { name: 'Ravi, ₹400.00, 15–28 Jun 2026 · 2 periods' }),
    ).toBeChecked();
  });

  test('closing the current month points out the earlier open periods', async () => {
    await renderPayday();
    await pressButton('Back');

    await pressButton('Month');
    await pressButton('Close & save');

    expect(screen.getByText('3 earlier periods are still open')).toBeOnTheScreen();
  });

  test('Today drops its "Pay due" card once everyone is closed', async () => {
    await renderPayday();

    await pressButton('Close & save 3 periods');
    await pressButton('Done');
    await openTab('Today');

    expect(screen.queryByRole('button', { name: /^Pay due,/ })).toBeNull();
  });
});

describe('failures', () => {
  /** A clock that is set back leaves Ravi's weeks in the future, so only his close is refused. */
  async function closeWithOneFailure() {
    const services = await renderPayday({
      helpers: [createHelper({ id: 'asha', archived: true, endDate: '2026-06-10' }), RAVI],
    });
    services.clock.setDate('2026-06-12');
    await pressButton('Close & save 3 periods');
    return services;
  }

  test('a helper who cannot be closed is named with the cause', async () => {
    await closeWithOneFailure();

    expect(screen.getByText('This period has no days to pay. Ravi')).toBeOnTheScreen();
  });

  test("one helper's failure does not stop the others", async () => {
    const services = await closeWithOneFailure();

    expect(await readStoredNetAmounts(services)).toEqual([['asha', 5000_00]]);
  });

  test('a retry closes only the helper who failed', async () => {
    const services = await closeWithOneFailure();

    services.clock.setDate('2026-07-01');
    await act(() => services.appLifecycle.enterForeground());
    await pressButton('Try again');
    await pressButton('Close & save 2 periods');

    expect(await readStoredNetAmounts(services)).toEqual([
      ['asha', 5000_00],
      ['ravi', 700_00],
      ['ravi', 700_00],
    ]);
  });

  test('a failed write closes nobody', async () => {
    const services = await renderPayday();
    services.keyValueStore.shouldFail = isWriteCall;

    await pressButton('Close & save 3 periods');

    expect(screen.getByText('2 helpers not closed')).toBeOnTheScreen();
    expect(await readStoredNetAmounts(services)).toEqual([]);
  });

  test('a retry after a failed write closes everyone once', async () => {
    const services = await renderPayday();
    services.keyValueStore.shouldFail = isWriteCall;
    await pressButton('Close & save 3 periods');

    services.keyValueStore.shouldFail = () => false;
    await pressButton('Try again');
    await pressButton('Close & save 3 periods');

    expect(await readStoredNetAmounts(services)).toEqual(ALL_NET_AMOUNTS);
  });

  test('a double tap closes once', async () => {
    const services = await renderPayday();

    await doublePressButton('Close & save 3 periods');

    expect(await readStoredNetAmounts(services)).toEqual(ALL_NET_AMOUNTS);
  });

  test('a double tap reports no failure', async () => {
    await renderPayday();

    await doublePressButton('Close & save 3 periods');

    expect(screen.queryByText(/helpers? not closed$/)).toBeNull();
  });
});

describe('a failure to share', () => {
  let services;
  let storedValues;

  beforeEach(async () => {
    services = await renderPayday();
    await pressButton('Close & save 3 periods');
    storedValues = new Map(services.keyValueStore.values);
    services.printing.sharePdf.mockResolvedValue(createFailure({ code: 'sharingFailed' }));

    await pressButton('Share payslips');
    await pressButton(/^PDF/);
  });

  test('shows an error', () => {
    expect(screen.getByText("Couldn't share. Nothing was changed.")).toBeOnTheScreen();
  });

  test('changes no stored value', () => {
    expect(services.keyValueStore.values).toEqual(storedValues);
  });
});
