import { act, screen } from '@testing-library/react-native';

import { getChipText, openAttendanceSheet, saveStatus } from '../../attendanceSteps';
import { createEntries, createHelper } from '../../builders';
import { closeDates } from '../../ledgerSteps';
import { renderApp } from '../../renderApp';
import { openTab, pickDate, pressButton, selectOption, toggleSwitch } from '../../steps';

async function markSelectedDay(label: string) {
  await openAttendanceSheet();
  await saveStatus(label);
}

async function markRange(label: string, startDate: string, endDate: string) {
  await openAttendanceSheet();
  await selectOption(label);
  await toggleSwitch('Mark several days');
  await pickDate('From', startDate);
  await pickDate('To', endDate);
  await pressButton('Save');
}

async function readNetPay() {
  await openTab('Reports');
  return screen.getByLabelText(/^Net pay: /).props.accessibilityLabel;
}

test('25 present days and 2 half days of 9,000 a month pay 7,800', async () => {
  await renderApp({
    helpers: [createHelper({ payType: 'monthly', rate: 9000_00 })],
    attendanceEntries: [
      ...createEntries('present', '2026-06-01', '2026-06-25'),
      ...createEntries('absent', '2026-06-26', '2026-06-28'),
    ],
  });

  await markSelectedDay('Half day');
  await pressButton('Previous day');
  await markSelectedDay('Half day');

  expect(await readNetPay()).toBe('Net pay: ₹7,800.00');
});

test('5 present days and 1 holiday at 500 a day pay 3,000', async () => {
  await renderApp({
    helpers: [createHelper()],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-05'),
  });

  await markSelectedDay('Holiday');

  expect(await readNetPay()).toBe('Net pay: ₹3,000.00');
});

test.each(['Half day', 'Holiday'])('Today shows the status %s', async (label) => {
  await renderApp({ helpers: [createHelper()] });

  await markSelectedDay(label);

  expect(getChipText()).toBe(label);
});

describe('leave from 3 to 12 June, on 30,000 a month with Sundays off and 2 paid leave days', () => {
  function renderPresentJune() {
    return renderApp({
      helpers: [
        createHelper({ payType: 'monthly', rate: 30_000_00, weeklyOff: 0, paidLeavePerMonth: 2 }),
      ],
      attendanceEntries: [
        ...createEntries('present', '2026-06-01', '2026-06-06'),
        ...createEntries('present', '2026-06-08', '2026-06-30'),
      ],
    });
  }

  test('pays 23,000, because 7 of the 9 leave days are unpaid', async () => {
    await renderPresentJune();

    await markRange('Leave', '2026-06-03', '2026-06-12');

    expect(await readNetPay()).toBe('Net pay: ₹23,000.00');
  });

  test('pays 30,000 again after Undo', async () => {
    await renderPresentJune();
    await markRange('Leave', '2026-06-03', '2026-06-12');

    await pressButton('Undo');

    expect(await readNetPay()).toBe('Net pay: ₹30,000.00');
  });

  test('reports the skipped closed days and weekly off', async () => {
    const { runtime } = await renderPresentJune();
    await act(() => closeDates(runtime, '2026-06-01', '2026-06-04'));

    await markRange('Leave', '2026-06-03', '2026-06-12');

    expect(
      screen.getByText('7 days marked as leave. Skipped 2 days (pay closed); 1 day (weekly off).'),
    ).toBeOnTheScreen();
  });
});
