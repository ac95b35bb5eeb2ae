import { screen } from '@testing-library/react-native';

import { createEntries, createHelper, createSalaryRecord } from '../../builders';
import { confirmEffectiveDate, openEditHelperForm } from '../../helperSteps';
import { renderApp } from '../../renderApp';
import { openTab, pickDate, pressButton, selectOption, typeInField } from '../../steps';

/** Asha earns 30,000 a month and was present on every day of June. */
async function enterRaiseTo36000(options) {
  await renderApp({
    helpers: [createHelper({ payType: 'monthly', rate: 30_000_00 })],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-30'),
    ...options,
  });
  await openEditHelperForm();
  await typeInField('Rate per month', '36,000');
  await pressButton('Save');
}

async function returnToReports() {
  await pressButton('Back');
  await openTab('Reports');
}

test('a raise from 22 June pays 21 days at the old rate and 9 at the new one', async () => {
  await enterRaiseTo36000({ currentDate: '2026-06-30' });
  await confirmEffectiveDate('2026-06-22');
  await returnToReports();

  expect(screen.getByLabelText(/₹21,000.00, .*₹30,000.00 ÷ 30 × 21/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/₹10,800.00, .*₹36,000.00 ÷ 30 × 9/)).toBeOnTheScreen();
});

test('a later change of the weekly off does not move the raise back', async () => {
  await enterRaiseTo36000({ currentDate: '2026-06-30' });
  await confirmEffectiveDate('2026-06-22');
  await pressButton('Edit');
  await selectOption('Tuesday');
  await pressButton('Save');
  await pressButton('Save new pay');

  expect(screen.getByTestId('pay-estimate')).toHaveTextContent(/₹31,800.00/);
});

test('a raise entered on 1 July leaves open June unchanged by default', async () => {
  await enterRaiseTo36000({ currentDate: '2026-07-01' });
  await pressButton('Save new pay');
  await returnToReports();
  await pressButton(/^Previous/);

  expect(screen.getByLabelText('Net pay: ₹30,000.00')).toBeOnTheScreen();
});

test('"From the start" corrects open June', async () => {
  await enterRaiseTo36000({ currentDate: '2026-07-01' });
  await selectOption('From the start');
  await pressButton('Save new pay');
  await returnToReports();
  await pressButton(/^Previous/);

  expect(screen.getByLabelText('Net pay: ₹36,000.00')).toBeOnTheScreen();
});

test("the Helpers list shows today's rate until a scheduled raise begins", async () => {
  await enterRaiseTo36000({ currentDate: '2026-06-30' });
  await confirmEffectiveDate('2026-07-01');
  await pressButton('Back');

  expect(screen.getByText('₹30,000.00 a month')).toBeOnTheScreen();
});

describe('a change from a day of closed June', () => {
  beforeEach(async () => {
    await enterRaiseTo36000({ currentDate: '2026-07-01', salaryRecords: [createSalaryRecord()] });
    await pickDate('First day of the new pay', '2026-06-22');
  });

  test('shows the last closed date', () => {
    expect(screen.getByText(/^Pay is closed up to 30 Jun 2026/)).toBeOnTheScreen();
  });

  test('cannot be saved', () => {
    expect(screen.getByRole('button', { name: 'Save new pay' })).toBeDisabled();
  });

  test('is allowed after reopening June', async () => {
    await pressButton(/^Reopen/);
    await pressButton('Reopen');
    expect(screen.getByRole('button', { name: 'Save new pay' })).toBeEnabled();
  });
});
