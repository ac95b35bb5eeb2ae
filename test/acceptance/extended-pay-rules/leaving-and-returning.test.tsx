import { screen } from '@testing-library/react-native';

import { pressDayCell, saveStatus } from '../../attendanceSteps';
import { createAdjustment, createEntries, createHelper } from '../../builders';
import { openEditHelperForm } from '../../helperSteps';
import { renderApp } from '../../renderApp';
import { confirmAction, openTab, pickDate, pressButton } from '../../steps';

/** On 30 June. Asha earns 30,000 a month with Sundays off, and was present from 1 to 15 June. */
async function renderEditForm({ helperFields, adjustments = [] } = {}) {
  await renderApp({
    currentDate: '2026-06-30',
    helpers: [createHelper({ payType: 'monthly', rate: 30_000_00, weeklyOff: 0, ...helperFields })],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-15'),
    adjustments,
  });
  await openEditHelperForm();
}

async function chooseLastWorkingDay(date) {
  await pressButton('Archive');
  await pickDate('Last working day', date);
}

test('weekly offs after the last working day are not paid', async () => {
  await renderEditForm();
  await chooseLastWorkingDay('2026-06-15');
  await pressButton('Archive');
  await pressButton('Back');
  await openTab('Reports');

  expect(screen.getByLabelText('Net pay: ₹15,000.00')).toBeOnTheScreen();
});

test('the confirmation shows the pay owed up to the chosen day', async () => {
  await renderEditForm();
  await chooseLastWorkingDay('2026-06-15');

  expect(screen.getByLabelText(/^You owe: ₹15,000.00,/)).toBeOnTheScreen();
});

test('the confirmation shows what remains after an instalment advance is recovered in full', async () => {
  const advance = createAdjustment({
    amount: 20_000_00,
    recovery: 'instalment',
    instalment: 1000_00,
  });
  await renderEditForm({ adjustments: [advance] });
  await chooseLastWorkingDay('2026-06-15');

  expect(screen.getByLabelText(/^Owed to you: ₹5,000.00,/)).toBeOnTheScreen();
});

test.each([
  ['the start date', '2026-05-31', /31 May 2026, can't be before the start date, 1 Jun 2026/],
  ['a marked day', '2026-06-14', /leave out 15 Jun 2026, which is marked/],
])(
  'a last working day before %s is refused with the cause',
  async (_description, date, expectedMessage) => {
    await renderEditForm();
    await chooseLastWorkingDay(date);
    await pressButton('Archive');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('after a return on 25 June, Sunday 28 June is paid and Sunday 21 June is not', async () => {
  await renderEditForm({ helperFields: { archived: true, endDate: '2026-06-15' } });
  await pressButton('Restore');
  await pickDate('Return date', '2026-06-25');
  await pressButton('Restore');

  expect(screen.getByTestId('pay-estimate')).toHaveTextContent(/₹16,000.00/);
});

test('a return recorded as 30 June is corrected by marking 25 June', async () => {
  await renderEditForm({ helperFields: { archived: true, endDate: '2026-06-15' } });
  await confirmAction('Restore');

  await pressDayCell('2026-06-25');
  await pressButton('Move return date');
  await saveStatus('Present');

  // 1 to 15 June, 25 June and Sunday 28 June.
  expect(screen.getByTestId('pay-estimate')).toHaveTextContent(/₹17,000.00/);
});
