import { screen } from '@testing-library/react-native';

import { pressStatusChip } from '../attendanceSteps';
import { createHelper } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../steps';

const TAP_COUNTS = { present: 1, absent: 2, leave: 3 };

/** Marks the day that Today shows and steps back, `dayCount` times. */
async function markDaysBackward(status: keyof typeof TAP_COUNTS, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    for (let tapIndex = 0; tapIndex < TAP_COUNTS[status]; tapIndex += 1) {
      await pressStatusChip();
    }
    await pressButton('Previous day');
  }
}

test('25 present days, 3 of leave with 2 paid and 2 absences of 30,000.00 pay 27,000.00', async () => {
  const helper = createHelper({
    payType: 'monthly',
    rate: 30000_00,
    paidLeavePerMonth: 2,
    weeklyOff: null,
  });
  await renderApp({ helpers: [helper], currentDate: '2026-06-30' });

  await markDaysBackward('absent', 2);
  await markDaysBackward('leave', 3);
  await markDaysBackward('present', 25);
  await openTab('Reports');

  expect(screen.getByLabelText('Payable days: 27')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Base pay: ₹27,000.00, ₹30,000.00 ÷ 30 × 27 days'),
  ).toBeOnTheScreen();
});
