import { screen } from '@testing-library/react-native';

import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { readStoredDataset } from '../../../test/createTestRuntime';
import { renderApp } from '../../../test/renderApp';
import {
  doublePressButton,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from '../../../test/steps';

const ASHA = createHelper();
const RAVI = createHelper({ id: 'ravi', name: 'Ravi', payType: 'weekly', rate: 700_00 });
const FIRST_WEEK_RECORD = createSalaryRecord({ periodEnd: '2026-06-07', net: 3500_00 });

/** By default Asha alone, at 500.00 a day, present from 1 June to today, 13 June. */
async function renderReports(options = {}) {
  const { services } = await renderApp({
    currentDate: '2026-06-13',
    helpers: [ASHA],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-13'),
    ...options,
  });
  await openTab('Reports');
  return services;
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^(Asha|Ravi|Helper \d+), / })
    .map((row) => row.props.accessibilityLabel);
}

describe('on 1 July, with a bonus of 1,000 in open June', () => {
  beforeEach(() =>
    renderReports({
      currentDate: '2026-07-01',
      attendanceEntries: createEntries('present', '2026-06-01', '2026-07-01'),
      adjustments: [createAdjustment({ kind: 'bonus' })],
    }),
  );

  test("July's report leaves the bonus to June", () => {
    expect(screen.getByLabelText('Net pay: ₹500.00')).toBeOnTheScreen();
  });

  test('closing July first takes the bonus', async () => {
    await pressButton('Close & save');

    expect(screen.getByLabelText('Net pay: ₹1,500.00')).toBeOnTheScreen();
  });

  test('closing July first warns that the bonus moves', async () => {
    await pressButton('Close & save');

    expect(screen.getByText(/bonuses and deductions count here instead/)).toBeOnTheScreen();
  });
});

describe('periods', () => {
  test('without helpers it offers to add one', async () => {
    await renderReports({ helpers: [], attendanceEntries: [] });

    expect(screen.getByRole('button', { name: 'Add a helper' })).toBeOnTheScreen();
  });

  test('a past month lists each weekly period that ends in it', async () => {
    await renderReports({
      helpers: [RAVI],
      attendanceEntries: createEntries('present', '2026-06-01', '2026-06-30', RAVI.id),
      currentDate: '2026-07-20',
    });

    await pressButton('Previous month');

    expect(listRowLabels()).toEqual([
      'Ravi, 1–7 Jun 2026, ₹700.00, Not closed',
      'Ravi, 8–14 Jun 2026, ₹700.00, Not closed',
      'Ravi, 15–21 Jun 2026, ₹700.00, Not closed',
      'Ravi, 22–28 Jun 2026, ₹700.00, Not closed',
    ]);
  });

  test('choosing a helper hides the others', async () => {
    await renderReports({ helpers: [ASHA, RAVI] });

    await pressButton('Report for: All helpers');
    await selectOption(/^Asha/);

    expect(listRowLabels()).toEqual(['Asha, 1–13 Jun 2026, ₹6,500.00, Not closed']);
  });

  test('chosen dates set the period of daily pay', async () => {
    await renderReports();

    await pressButton('Dates');
    await pickDate('From', '2026-06-10');

    expect(listRowLabels()).toEqual(['Asha, 10–13 Jun 2026, ₹2,000.00, Not closed']);
  });

  test('dates that overlap a record name it', async () => {
    await renderReports({ salaryRecords: [FIRST_WEEK_RECORD] });

    await pressButton('Dates');

    expect(screen.getByText(/^1–7 Jun 2026 is already closed for Asha\./)).toBeOnTheScreen();
  });

  test('dates that overlap a record offer the open part', async () => {
    await renderReports({ salaryRecords: [FIRST_WEEK_RECORD] });

    await pressButton('Dates');
    await pressButton('Use 8–13 Jun 2026');

    expect(listRowLabels()).toEqual(['Asha, 8–13 Jun 2026, ₹3,000.00, Not closed']);
  });

  test('dates that include a closed week of weekly pay report no overlap', async () => {
    await renderReports({
      helpers: [createHelper({ payType: 'weekly' })],
      salaryRecords: [FIRST_WEEK_RECORD],
    });

    await pressButton('Dates');

    expect(screen.queryByText('These dates overlap a saved record')).toBeNull();
  });

  test('the "Pay due" card replaces an earlier filter every time', async () => {
    await renderReports({ helpers: [ASHA, RAVI] });
    await openTab('Today');
    await pressButton(/^Pay due,/);
    await pressButton('Report for: All helpers');
    await selectOption(/^Asha/);

    await openTab('Today');
    await pressButton(/^Pay due,/);

    expect(listRowLabels()).toEqual(['Ravi, 1–7 Jun 2026, ₹0.00, Not closed, 7 unmarked']);
  });

  test('a failed read can be retried', async () => {
    const { services } = await renderApp({ helpers: [ASHA], currentDate: '2026-06-01' });
    services.keyValueStore.shouldFail = () => true;
    await openTab('Reports');

    services.keyValueStore.shouldFail = () => false;
    await pressButton('Try again');

    expect(listRowLabels()).toEqual(['Asha, 1 Jun 2026, ₹0.00, Not closed, 1 unmarked']);
  });

  test('600 helpers render only the visible rows', async () => {
    const helpers = Array.from({ length: 600 }, (_, index) =>
      createHelper({ id: `helper-${index}`, name: `Helper ${index}` }),
    );

    await renderReports({ helpers });

    expect(screen.getByText('1–13 Jun 2026 · 600 helpers')).toBeOnTheScreen();
    expect(listRowLabels().length).toBeLessThan(30);
  });
});

describe('amounts', () => {
  test('each location has its total', async () => {
    await renderReports({ helpers: [{ ...ASHA, location: 'Flat 2' }, RAVI] });

    expect(screen.getByLabelText('Flat 2: ₹6,500.00')).toBeOnTheScreen();
  });

  test('the total keeps an earlier currency apart', async () => {
    await renderReports({ salaryRecords: [{ ...FIRST_WEEK_RECORD, currency: 'EUR' }] });

    expect(screen.getByText('€3,500.00 + ₹3,000.00')).toBeOnTheScreen();
  });

  test('the total splits into what is paid and what is left', async () => {
    await renderReports({
      salaryRecords: [FIRST_WEEK_RECORD],
      payments: [createPayment({ periodEnd: '2026-06-07', date: '2026-06-07', amount: 2000_00 })],
    });

    expect(screen.getByLabelText('Already paid: ₹2,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left to pay: ₹4,500.00')).toBeOnTheScreen();
  });

  test('a row expands to its breakdown with the unpaid dates', async () => {
    await renderReports({
      helpers: [ASHA, RAVI],
      attendanceEntries: createEntries('absent', '2026-06-09', '2026-06-10'),
    });

    await pressButton(/^Asha, /);

    expect(screen.getByLabelText('Absent: 2, 9–10 Jun')).toBeOnTheScreen();
  });

  test('an unmarked day can be marked in place', async () => {
    await renderReports({
      attendanceEntries: createEntries('present', '2026-06-01', '2026-06-12'),
    });

    await pressButton('Review unmarked days');
    await pressButton('Asha, Sat 13 Jun: Unmarked');
    await pressButton('Done');

    expect(screen.getByLabelText('Net pay: ₹6,500.00')).toBeOnTheScreen();
  });

  test('"Mark all present" can be undone', async () => {
    await renderReports({ attendanceEntries: createEntries('present', '2026-06-01') });

    await pressButton('Mark all present');
    await pressButton('Undo');

    expect(screen.getByLabelText('Net pay: ₹500.00')).toBeOnTheScreen();
  });

  test('"Recover now too" reviews the period with the later advance taken off', async () => {
    await renderReports({
      currentDate: '2026-07-03',
      adjustments: [createAdjustment({ date: '2026-07-03' })],
    });

    await pressButton('Previous month');
    await pressButton('Recover now too');

    expect(screen.getByLabelText('Net pay: ₹5,500.00')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test("a payslip is shared in the helper's language", async () => {
    const { sharing } = await renderReports({ helpers: [{ ...ASHA, payslipLanguage: 'es' }] });

    await pressButton('Share payslip');
    await pressButton(/^Text message/);

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('NETO A PAGAR: ₹6,500.00'),
    );
  });

  test('a payslip can be shared in English instead', async () => {
    const { sharing } = await renderReports({ helpers: [{ ...ASHA, payslipLanguage: 'es' }] });

    await pressButton('Share');
    await selectOption('English');
    await pressButton(/^Text message/);

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('NET PAY: ₹6,500.00'));
  });

  test('a double tap shares one PDF', async () => {
    const { printing } = await renderReports();

    await pressButton('Share');
    await doublePressButton(/^PDF/);

    expect(printing.sharePdf).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Salaries CSV', 'Salaries-Asha-1-to-13-Jun-2026.csv'],
    ['Attendance CSV', 'Attendance-Asha-1-to-13-Jun-2026.csv'],
  ])('%s shares %s', async (optionTitle, fileName) => {
    const { sharing } = await renderReports();

    await pressButton('Share');
    await pressButton(new RegExp(`^${optionTitle}`));

    expect(sharing.shareFile).toHaveBeenCalledWith({
      fileName,
      mimeType: 'text/csv',
      content: expect.stringContaining('"Asha"'),
    });
  });
});

describe('saved records', () => {
  const PART_PAID_WEEK = {
    salaryRecords: [FIRST_WEEK_RECORD],
    payments: [createPayment({ periodEnd: '2026-06-07', date: '2026-06-07' })],
  };

  test('a record shows what is still due on it', async () => {
    await renderReports(PART_PAID_WEEK);

    await pressButton(/^Saved records/);

    expect(
      screen.getByRole('button', { name: /^1–7 Jun 2026, ₹3,500.00, ₹2,500.00 due/ }),
    ).toBeOnTheScreen();
  });

  test('everything still due can be recorded as paid', async () => {
    const services = await renderReports(PART_PAID_WEEK);

    await pressButton(/^Saved records/);
    await pressButton('Record as paid');
    await pressButton('Save payments');

    const { payments } = await readStoredDataset(services);
    expect(payments[1]).toMatchObject({
      amount: 2500_00,
      date: '2026-06-13',
      paymentMethod: 'cash',
    });
  });
});
