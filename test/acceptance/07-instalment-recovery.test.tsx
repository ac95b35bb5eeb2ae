import { screen } from '@testing-library/react-native';

import { createEntries, createHelper } from '../builders';
import { readStoredDataset } from '../createTestRuntime';
import { closeNextPeriod, renderHelperDetail } from '../helperDetailSteps';
import { pickDate, pressButton, selectOption, typeInField } from '../steps';

test('an advance of 3,000.00 at 1,000.00 a period is settled after the third close', async () => {
  const { services } = await renderHelperDetail({
    helpers: [createHelper({ payType: 'monthly', rate: 9000_00 })],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-08-31'),
    currentDate: '2026-08-31',
  });
  await pressButton('Add adjustment');
  await typeInField('Amount', '3000');
  await selectOption('In instalments');
  await typeInField('Instalment each month', '1000');
  await pickDate('Date', '2026-06-10');
  await pressButton('Save');

  for (const expectedState of ['₹2,000.00 left', '₹1,000.00 left', 'Settled']) {
    await closeNextPeriod();
    await pressButton('Back');
    expect(screen.getByText(expectedState)).toBeOnTheScreen();
  }
  const { adjustments } = await readStoredDataset(services);
  expect(adjustments).toMatchObject([{ recovered: 3000_00, state: 'settled' }]);
});
