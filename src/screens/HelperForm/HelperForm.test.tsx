import { screen } from '@testing-library/react-native';

import {
  createAdjustment,
  createEntries,
  createHelper,
  createPayment,
  createSalaryRecord,
} from '../../../test/builders';
import { readStoredDataset } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { openEditHelperForm, openNewHelperForm } from '../../../test/helperSteps';
import { renderApp } from '../../../test/renderApp';
import { selectCurrency } from '../../../test/settingsSteps';
import {
  confirmAction,
  doublePressButton,
  openLink,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  toggleSwitch,
  typeInField,
} from '../../../test/steps';
import { HELPER_COLORS } from '../../core/helpers/helperColors';

const BLUE = '#2f7df6';
const ORANGE = '#f2760c';

let services;

async function fillNewForm(options) {
  ({ services } = await renderApp(options));
  await openNewHelperForm();
  await typeInField('Name', 'Ravi');
  await typeInField('Rate per day', '500');
}

async function renderEditForm(options) {
  ({ services } = await renderApp({ helpers: [createHelper()], ...options }));
  await openEditHelperForm();
}

async function readStoredHelpers() {
  return (await readStoredDataset(services)).helpers;
}

describe('adding', () => {
  test('stores every field', async () => {
    await fillNewForm();
    await typeInField('Category', 'Dog walker');
    await selectOption('Weekly');
    await pickDate('Start date', '2026-05-04');
    await selectOption('Tuesday');
    await typeInField('Paid leave days per month', '2');
    await selectOption('Fixed extra');
    await typeInField('Extra per Sunday worked', '100');
    await typeInField('Phone', '+91 98765-43210');
    await typeInField('Location', 'Flat 2');
    await typeInField('Notes', 'Has a key');
    await selectOption('Orange');
    await pressButton('More options');
    await pressButton('Payslip language: English');
    await selectOption(/Hindi/);
    await typeInField('Advance recovery limit (%)', '20');
    await toggleSwitch('Pin to widget');
    await pressButton('Save');

    expect(await readStoredHelpers()).toMatchObject([
      {
        name: 'Ravi',
        category: 'Dog walker',
        payType: 'weekly',
        rate: 500_00,
        startDate: '2026-05-04',
        weeklyOff: 2,
        paidLeavePerMonth: 2,
        sundayPremiumType: 'fixedExtra',
        sundayPremiumValue: 100_00,
        phone: '+919876543210',
        location: 'Flat 2',
        notes: 'Has a key',
        color: ORANGE,
        payslipLanguage: 'hi',
        recoveryLimitPercent: 20,
        pinnedToWidget: true,
      },
    ]);
  });

  test('a double tap on Save adds one helper', async () => {
    await fillNewForm();
    await doublePressButton('Save');
    expect(await readStoredHelpers()).toHaveLength(1);
  });

  test('the rate is read in the currency chosen on the first form', async () => {
    await fillNewForm();
    await selectCurrency('JPY');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Ravi, ¥500 a day' })).toBeOnTheScreen();
  });

  test('Save works again after a failed write', async () => {
    await fillNewForm();
    services.keyValueStore.shouldFail = isWriteCall;
    await pressButton('Save');
    services.keyValueStore.shouldFail = () => false;
    await pressButton('Save');
    expect(await readStoredHelpers()).toMatchObject([{ name: 'Ravi', rate: 500_00 }]);
  });

  test('daily pay has no leave allowance field', async () => {
    await fillNewForm();
    expect(screen.queryByLabelText('Paid leave days per month')).toBeNull();
  });
});

describe('validation', () => {
  test('an invalid field shows the cause beside the text that was typed', async () => {
    await fillNewForm();
    await typeInField('Rate per day', '25.000');
    await pressButton('Save');
    expect(screen.getByHintText('Use at most 2 decimals.')).toHaveDisplayValue('25.000');
  });

  test('an error disappears once the field is corrected', async () => {
    await fillNewForm();
    await typeInField('Name', '');
    await pressButton('Save');
    const message = screen.getByText('Enter a name.');
    await typeInField('Name', 'Ravi');
    expect(message).not.toBeOnTheScreen();
  });

  test('an error in the collapsed options expands them', async () => {
    await fillNewForm();
    await pressButton('More options');
    await typeInField('Advance recovery limit (%)', '150');
    await pressButton('More options');
    await pressButton('Save');
    expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
  });

  test("another active helper's colour cannot be chosen", async () => {
    await fillNewForm({ helpers: [createHelper({ color: BLUE })] });
    expect(screen.getByRole('radio', { name: 'Blue, taken by Asha' })).toBeDisabled();
  });

  describe('with all 24 colours taken', () => {
    const helpers = HELPER_COLORS.map(({ name, hex }) =>
      createHelper({ id: name, name, color: hex }),
    );

    test('the form warns', async () => {
      await fillNewForm({ helpers });
      expect(screen.getByText(/^All 24 colours are taken/)).toBeOnTheScreen();
    });

    test('a duplicate colour is saved', async () => {
      await fillNewForm({ helpers });
      await selectOption('Orange');
      await pressButton('Save');
      expect((await readStoredHelpers()).at(-1)).toMatchObject({ name: 'Ravi', color: ORANGE });
    });
  });

  test('the start date cannot move past a marked day', async () => {
    await renderEditForm({ attendanceEntries: createEntries('present', '2026-06-02') });
    await pickDate('Start date', '2026-06-10');
    await pressButton('Save');
    expect(screen.getAllByText(/leave out 2 Jun 2026, which is marked/)[0]).toBeOnTheScreen();
  });
});

describe('leaving the form', () => {
  test('asks nothing when there are no edits', async () => {
    await renderEditForm();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await fillNewForm();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  test('"Discard" leaves without saving', async () => {
    await fillNewForm();
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('No helpers yet')).toBeOnTheScreen();
  });

  test("a widget's link asks first too", async () => {
    await fillNewForm();
    await openLink('wagenest://today');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('saving a new name returns to Helper Detail with no question', async () => {
    await renderEditForm();
    await typeInField('Name', 'Asha Devi');
    await pressButton('Save');
    expect(screen.getByRole('header', { name: 'Asha Devi' })).toBeOnTheScreen();
  });
});

describe('archiving and restoring', () => {
  test('an archived helper is not on Today', async () => {
    await renderEditForm();
    await confirmAction('Archive');
    await pressButton('Back');
    await openTab('Today');
    expect(screen.queryByTestId(/^attendance-row-/)).toBeNull();
  });

  test('a restored helper whose colour was taken gets the next unused one', async () => {
    const archivedHelper = createHelper({ color: BLUE, archived: true, endDate: '2026-06-15' });
    await renderEditForm({
      helpers: [archivedHelper, createHelper({ id: 'ravi', name: 'Ravi', color: BLUE })],
    });
    await confirmAction('Restore');
    expect((await readStoredHelpers())[0]).toMatchObject({ archived: false, color: ORANGE });
  });
});

describe('deleting', () => {
  const records = {
    currentDate: '2026-07-01',
    attendanceEntries: createEntries('present', '2026-06-28', '2026-07-01'),
    adjustments: [createAdjustment({ amount: 2000_00, date: '2026-07-01' })],
    salaryRecords: [createSalaryRecord({ gross: 1500_00, net: 1500_00 })],
    payments: [createPayment({ amount: 1200_00 })],
  };

  beforeEach(async () => {
    await renderEditForm(records);
    await pressButton('Delete');
  });

  test('the confirmation counts what would be deleted', () => {
    expect(
      screen.getByText(/4 marked days, 1 adjustment, 1 saved record, 1 payment/),
    ).toBeOnTheScreen();
  });

  test('the confirmation shows what is owed either way', () => {
    expect(screen.getByLabelText(/^You owe: ₹300.00,/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Owed to you: ₹1,500.00,/)).toBeOnTheScreen();
  });

  test('Cancel keeps the helper', async () => {
    await pressButton('Cancel');
    expect(await readStoredHelpers()).toHaveLength(1);
  });

  test('Delete removes the helper with their history', async () => {
    await pressButton('Delete');
    expect(await readStoredDataset(services)).toMatchObject({
      helpers: [],
      attendanceEntries: [],
      adjustments: [],
      salaryRecords: [],
      payments: [],
    });
  });

  test('Delete returns to the Helpers list', async () => {
    await pressButton('Delete');
    expect(screen.getByRole('tab', { name: 'Helpers' })).toBeSelected();
  });
});
