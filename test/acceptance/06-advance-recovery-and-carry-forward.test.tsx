import { screen } from '@testing-library/react-native';

import { createEntries } from '../builders';
import { addAdjustment, closeNextPeriod, renderHelperDetail } from '../helperDetailSteps';
import { openHelperDetail } from '../helperSteps';
import { restartApp } from '../renderApp';
import { pressButton } from '../steps';

beforeEach(async () => {
  await renderHelperDetail({
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-02'),
  });
  await addAdjustment('Advance', '1500');
  await closeNextPeriod();
});

test('earnings of 1,000.00 recover 1,000.00 of an advance of 1,500.00 and leave no net pay', () => {
  expect(screen.getByLabelText('Advance recovery: −₹1,000.00, 30 Jun 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net pay: ₹0.00')).toBeOnTheScreen();
});

test('the remaining 500.00 stays open', async () => {
  await pressButton('Back');

  expect(screen.getByText('₹500.00 left')).toBeOnTheScreen();
});

test('the next period recovers the remaining 500.00', async () => {
  await restartApp({ currentDate: '2026-07-01' });
  await pressButton('Asha: Unmarked');
  await openHelperDetail();
  await pressButton('Close period');

  expect(screen.getByLabelText('Advance recovery: −₹500.00, 30 Jun 2026')).toBeOnTheScreen();
});
