import { screen } from '@testing-library/react-native';

import { markDayCell } from '../../../test/attendanceSteps';
import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createRepayment,
  createSalaryRecord,
  HELPER_ID,
} from '../../../test/builders';
import { readStoredDataset } from '../../../test/createTestRuntime';
import { closeNextPeriod, getFigure, renderHelperDetail } from '../../../test/helperDetailSteps';
import { openHelperDetail } from '../../../test/helperSteps';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { getMonthRange, listMonths } from '../../core/dates/calendar';
import { changePayTerms } from '../../core/helpers/payTerms';
import { createFailure } from '../../core/result';

const MONTHLY_HELPER = createHelper({ payType: 'monthly', rate: 9000_00 });

describe('the call button', () => {
  const helpers = [createHelper({ phone: '+919876543210' })];

  test('dials the phone number', async () => {
    const { services } = await renderHelperDetail({ helpers });

    await pressButton('Call Asha');

    expect(services.dialer.callNumber).toHaveBeenCalledWith('+919876543210');
  });

  test('shows a toast when there is no dialer', async () => {
    const { services } = await renderHelperDetail({ helpers });
    services.dialer.callNumber.mockResolvedValue(createFailure({ code: 'dialerUnavailable' }));

    await pressButton('Call Asha');

    expect(screen.getByText("Can't place calls on this device")).toBeOnTheScreen();
  });
});

describe('the attendance history', () => {
  test('counts the days of an earlier month', async () => {
    await renderHelperDetail({
      attendanceEntries: [
        ...createEntries('present', '2026-06-01', '2026-06-14'),
        ...createEntries('absent', '2026-06-15'),
        ...createEntries('leave', '2026-06-16', '2026-06-18'),
      ],
      currentDate: '2026-07-02',
    });

    await pressButton('Previous month');

    for (const label of ['Present: 14', 'Absent: 1', 'Leave: 3', 'Sundays worked: 2']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('lists the day notes', async () => {
    await renderHelperDetail({
      dayNotes: [{ helperId: HELPER_ID, date: '2026-06-04', note: 'Bus strike' }],
    });

    expect(screen.getByText('Bus strike')).toBeOnTheScreen();
  });

  test('marking a day updates the estimate', async () => {
    await renderHelperDetail();

    await markDayCell('2026-06-04', 'Present');

    expect(getFigure('pay-estimate')).toHaveTextContent('₹500.00');
  });
});

describe('with June unclosed on 2 July', () => {
  beforeEach(() =>
    renderHelperDetail({
      attendanceEntries: createEntries('present', '2026-06-27', '2026-07-02'),
      adjustments: [createAdjustment({ amount: 300_00 })],
      currentDate: '2026-07-02',
    }),
  );

  test('the advance is taken off June and not off the estimate too', () => {
    expect(screen.getByLabelText('Not closed yet: ₹1,700.00, June 2026')).toBeOnTheScreen();
    expect(getFigure('pay-estimate')).toHaveTextContent('₹1,000.00');
  });

  test('the calculation explains the estimate', async () => {
    await pressButton('See the calculation');

    expect(screen.getByLabelText('Base pay: ₹1,000.00, ₹500.00 × 2 days')).toBeOnTheScreen();
  });

  test('Close period offers June', async () => {
    await pressButton('Close period');

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
  });
});

test('Close period is hidden once every day is closed', async () => {
  await renderHelperDetail({ salaryRecords: [createSalaryRecord()] });

  expect(screen.getByText('Closed up to 30 Jun 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close period' })).toBeNull();
});

test('a helper who has not started has no days to pay', async () => {
  await renderHelperDetail({ helpers: [createHelper({ startDate: '2026-07-01' })] });

  expect(screen.getByText('No days to pay yet')).toBeOnTheScreen();
});

test('an amount due keeps the currency of its record', async () => {
  await renderHelperDetail({
    salaryRecords: [createSalaryRecord({ currency: 'EUR', gross: 40_00, net: 40_00 })],
  });

  expect(screen.getByLabelText(/^Still due: €40.00/)).toBeOnTheScreen();
});

describe('an overpayment', () => {
  const salaryRecords = [createSalaryRecord({ gross: 600_00, net: 600_00 })];
  const payments = [createPayment({ amount: 1000_00 })];

  test('in the current currency counts at the next close', async () => {
    await renderHelperDetail({ salaryRecords, payments });

    expect(screen.getByLabelText('Paid ahead: ₹400.00, Counts when you close')).toBeOnTheScreen();
  });

  test('in an earlier currency is owed to the employer', async () => {
    await renderHelperDetail({
      salaryRecords: [createSalaryRecord({ currency: 'EUR', gross: 600_00, net: 600_00 })],
      payments: [createPayment({ currency: 'EUR', amount: 1000_00 })],
    });

    expect(screen.getByLabelText(/^Overpaid: €400.00, Owed to you/)).toBeOnTheScreen();
  });

  test('after the final settlement is owed to the employer', async () => {
    const helpers = [createHelper({ archived: true, endDate: '2026-06-30' })];
    await renderHelperDetail({ helpers, salaryRecords, payments });

    expect(screen.getByLabelText(/^Overpaid: ₹400.00, Owed to you/)).toBeOnTheScreen();
  });
});

test('long notes are shown in full after "Show more"', async () => {
  const notes = 'Has a key to the kitchen door.'.repeat(10);
  await renderHelperDetail({ helpers: [createHelper({ notes })] });

  await pressButton('Show more');

  expect(screen.getByText(notes).props.numberOfLines).toBeUndefined();
});

test('a failed read can be retried', async () => {
  const { services } = await renderApp({
    helpers: [createHelper()],
    adjustments: [createAdjustment()],
  });
  services.keyValueStore.shouldFail = ({ method }) => method === 'getMany';
  await openHelperDetail();

  services.keyValueStore.shouldFail = () => false;
  await pressButton('Try again');

  expect(screen.getByText('₹1,000.00 left')).toBeOnTheScreen();
});

describe('the pay terms', () => {
  const helpers = [
    changePayTerms(MONTHLY_HELPER, { ...MONTHLY_HELPER, rate: 12_000_00 }, '2026-06-22'),
  ];

  test('are listed with their dates, newest first', async () => {
    await renderHelperDetail({ helpers });

    expect(screen.getByTestId('pay-terms')).toHaveTextContent(
      /₹12,000.00 a monthFrom 22 Jun 2026.*₹9,000.00 a month1–21 Jun 2026/,
    );
  });

  test('return to the earlier ones after an undo', async () => {
    const { services } = await renderHelperDetail({ helpers });

    await pressButton('Undo this change');
    await pressButton('Undo change');

    expect((await readStoredDataset(services)).helpers).toMatchObject([
      { rate: 9000_00, previousPayTerms: [] },
    ]);
  });

  test('cannot be undone in a closed period without reopening it', async () => {
    await renderHelperDetail({ helpers });
    await closeNextPeriod();
    await pressButton('Back');

    await pressButton('Undo this change');
    await pressButton('Undo change');

    expect(screen.getByText('June 2026 is closed')).toBeOnTheScreen();
  });
});

describe('with five closed years', () => {
  const months = listMonths({ startDate: '2021-06-01', endDate: '2026-05-31' }).map(getMonthRange);
  const options = {
    helpers: [{ ...MONTHLY_HELPER, startDate: '2021-06-01' }],
    salaryRecords: months.map(({ startDate, endDate }) =>
      createSalaryRecord({ id: startDate, periodStart: startDate, periodEnd: endDate }),
    ),
    adjustments: months.map(({ startDate: date }) =>
      createAdjustment({
        id: date,
        date,
        allocations: [createRepayment(1000_00, date)],
      }),
    ),
  };

  test('only the three newest records are rendered', async () => {
    await renderHelperDetail(options);

    expect(screen.getAllByRole('button', { name: /Nothing to pay/ })).toHaveLength(3);
  });

  test('only the attendance of the current month is loaded', async () => {
    const { runtime } = await renderHelperDetail(options);

    expect(runtime.dataStore.getState().attendanceDays.size).toBe(30);
  });

  test('an older adjustment opens from the full list', async () => {
    await renderHelperDetail(options);

    await pressButton('All 60 adjustments');
    await pressButton(/1 Dec 2025$/);

    expect(
      screen.getByLabelText('Repaid: ₹1,000.00, 1 Dec 2025 · Balance ₹0.00'),
    ).toBeOnTheScreen();
  });
});
