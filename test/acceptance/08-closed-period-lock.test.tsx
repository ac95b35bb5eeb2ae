import { act, screen } from '@testing-library/react-native';

import {
  getChipText,
  openAttendanceSheet,
  pressDayCell,
  pressStatusChip,
} from '../attendanceSteps';
import { createEntries, createHelper } from '../builders';
import { readStoredDataset } from '../createTestRuntime';
import { openHelperDetail } from '../helperSteps';
import { closeDates } from '../ledgerSteps';
import { renderApp } from '../renderApp';
import { openTab, pressButton, selectOption } from '../steps';

async function renderClosedJune() {
  const app = await renderApp({
    helpers: [createHelper()],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-30'),
    currentDate: '2026-06-30',
  });
  await act(() => closeDates(app.runtime, '2026-06-01', '2026-06-30'));
  return app;
}

const EDIT_PATHS = {
  'a tap on Today': () => pressStatusChip(),
  'a long press on Today': () => openAttendanceSheet(),
  "a tap in the Calendar's day sheet": async () => {
    await openTab('Calendar');
    await pressDayCell('2026-06-10');
    await pressStatusChip();
  },
  "a tap through the Calendar's grid": async () => {
    await openTab('Calendar');
    await selectOption('Grid');
    await pressButton(/^Asha, Present/);
    await pressDayCell('2026-06-10');
  },
  'a tap in Helper Detail': async () => {
    await openHelperDetail();
    await pressDayCell('2026-06-10');
  },
};

test.each(Object.entries(EDIT_PATHS))(
  '%s on a closed day prompts to reopen',
  async (_path, editDay) => {
    await renderClosedJune();

    await editDay();

    expect(screen.getByText('June 2026 is closed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  },
);

test('cancelling the prompt leaves the status unchanged', async () => {
  await renderClosedJune();

  await pressStatusChip();
  await pressButton('Cancel');

  expect(getChipText()).toBe('Present');
});

test('cancelling the prompt keeps the saved record', async () => {
  const { services } = await renderClosedJune();

  await pressStatusChip();
  await pressButton('Cancel');

  expect((await readStoredDataset(services)).salaryRecords).toHaveLength(1);
});

test('reopening applies the tap that was blocked', async () => {
  await renderClosedJune();

  await pressStatusChip();
  await pressButton('Reopen');
  await pressButton('Yes, keep the payment');

  expect(getChipText()).toBe('Absent');
});
