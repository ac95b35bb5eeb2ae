import { screen } from '@testing-library/react-native';

import { createAdjustment, createEntries, createHelper } from '../../../test/builders';
import { readStoredDataset } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import {
  addAdjustment,
  closeNextPeriod,
  renderHelperDetail,
} from '../../../test/helperDetailSteps';
import {
  confirmAction,
  doublePressButton,
  pressButton,
  selectOption,
  typeInField,
} from '../../../test/steps';

async function pressEdit() {
  await pressButton(/^Advance,/);
  await pressButton('Edit or delete');
}

describe('a new adjustment', () => {
  test('is stored with its kind, amount, date and reason', async () => {
    const { services } = await renderHelperDetail();

    await pressButton('Add an advance, bonus or deduction');
    await selectOption('Deduction');
    await typeInField('Amount', '1,250.50');
    await typeInField('Reason', ' Broken vase ');
    await pressButton('Save');

    expect((await readStoredDataset(services)).adjustments).toMatchObject([
      {
        kind: 'deduction',
        amount: 1250_50,
        date: '2026-06-30',
        reason: 'Broken vase',
        recovery: null,
      },
    ]);
  });

  test('is refused with the cause when its amount is zero', async () => {
    await renderHelperDetail();

    await addAdjustment('Advance', '0');

    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  test('is stored once after a double tap', async () => {
    const { services } = await renderHelperDetail();
    await pressButton('Add adjustment');
    await typeInField('Amount', '500');

    await doublePressButton('Save');

    expect((await readStoredDataset(services)).adjustments).toHaveLength(1);
  });

  test('keeps its typed amount after a failed write', async () => {
    const { services } = await renderHelperDetail();
    services.keyValueStore.shouldFail = isWriteCall;

    await addAdjustment('Advance', '500');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  });

  test('is not discarded without a question', async () => {
    await renderHelperDetail();
    await pressButton('Add adjustment');
    await typeInField('Amount', '500');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('says which date counts it in a period that is still to be closed', async () => {
    await renderHelperDetail({ currentDate: '2026-07-02' });

    await pressButton('Add an advance, bonus or deduction');
    await selectOption('Bonus');

    expect(
      screen.getByText('To count it in the pay for June 2026, choose 30 Jun or earlier.'),
    ).toBeOnTheScreen();
  });
});

describe('an unused adjustment', () => {
  test('can be edited', async () => {
    const { services } = await renderHelperDetail({ adjustments: [createAdjustment()] });

    await pressEdit();
    await typeInField('Amount', '1200');
    await pressButton('Save');

    expect((await readStoredDataset(services)).adjustments).toMatchObject([
      { id: 'advance-1', amount: 1200_00 },
    ]);
  });

  test('can be deleted', async () => {
    const { services } = await renderHelperDetail({ adjustments: [createAdjustment()] });

    await pressEdit();
    await confirmAction('Delete');

    expect((await readStoredDataset(services)).adjustments).toEqual([]);
  });
});

describe('an advance that saved records use', () => {
  async function renderWithClosedPeriods(periodCount: number) {
    await renderHelperDetail({
      helpers: [createHelper({ payType: 'weekly', rate: 700_00 })],
      attendanceEntries: createEntries('present', '2026-06-01', '2026-06-14'),
      adjustments: [createAdjustment({ amount: 5000_00 })],
    });
    for (let index = 0; index < periodCount; index += 1) {
      await closeNextPeriod();
      await pressButton('Back');
    }
  }

  test('offers to reopen the record before it is edited', async () => {
    await renderWithClosedPeriods(1);

    await pressEdit();

    expect(screen.getByText('1–7 Jun 2026 is closed')).toBeOnTheScreen();
  });

  test('opens in the form once each record is reopened', async () => {
    await renderWithClosedPeriods(2);

    await pressEdit();
    await pressButton('Continue');
    await pressButton('Reopen');
    await pressButton('Reopen');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5000');
  });
});
