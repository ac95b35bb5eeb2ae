import { screen } from '@testing-library/react-native';

import { createHelper } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../steps';

test('10 present days with 2 Sundays at 500.00 and a 1.5 multiplier pay 5,500.00', async () => {
  const helper = createHelper({
    payType: 'daily',
    rate: 500_00,
    sundayPremiumType: 'multiplier',
    sundayPremiumValue: 1.5,
  });
  await renderApp({ helpers: [helper], currentDate: '2026-06-15' });

  // 15 June back to 6 June, which includes Sundays 14 and 7.
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    await pressButton('Asha: Unmarked');
    await pressButton('Previous day');
  }
  await openTab('Reports');

  expect(screen.getByLabelText('Base pay: ₹5,000.00, ₹500.00 × 10 days')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Sunday premium: ₹500.00, ₹500.00 × 50% × 2 Sundays'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Net pay: ₹5,500.00')).toBeOnTheScreen();
});
