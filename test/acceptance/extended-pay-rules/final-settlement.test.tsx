import { screen } from '@testing-library/react-native';

import type { Adjustment } from '../../../src/core/schema';
import { createAdjustment, createEntries, createHelper } from '../../builders';
import { addAdjustment, getFigure } from '../../helperDetailSteps';
import { openHelperDetail } from '../../helperSteps';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../steps';

/** Asha left on 15 June, having earned 4,500.00. */
async function renderFinalSettlement(adjustments: Adjustment[] = []) {
  await renderApp({
    helpers: [
      createHelper({ payType: 'monthly', rate: 9000_00, archived: true, endDate: '2026-06-15' }),
    ],
    attendanceEntries: createEntries('present', '2026-06-01', '2026-06-15'),
    adjustments,
  });
  await openHelperDetail();
  await pressButton('Final settlement');
}

async function closeFinalSettlement() {
  await pressButton('Close & save');
  await pressButton('Back');
}

test('an instalment advance is recovered in full', async () => {
  await renderFinalSettlement([
    createAdjustment({ amount: 3000_00, recovery: 'instalment', instalment: 500_00 }),
  ]);

  expect(getFigure('net-pay')).toHaveTextContent('₹1,500.00');
});

test('a bonus dated after the last working day is paid', async () => {
  await renderFinalSettlement([createAdjustment({ kind: 'bonus', date: '2026-06-20' })]);

  expect(getFigure('net-pay')).toHaveTextContent('₹5,500.00');
});

test('the close states what will still be owed', async () => {
  await renderFinalSettlement([createAdjustment({ amount: 6000_00 })]);

  expect(screen.getByText(/^Asha will still owe you ₹1,500.00/)).toBeOnTheScreen();
});

test('Helper Detail shows what is still owed afterwards', async () => {
  await renderFinalSettlement([createAdjustment({ amount: 6000_00 })]);

  await closeFinalSettlement();

  expect(screen.getByLabelText('Advance balance: ₹1,500.00, Owed to you')).toBeOnTheScreen();
});

describe('a bonus added after the final settlement', () => {
  beforeEach(async () => {
    await renderFinalSettlement();
    await closeFinalSettlement();
    await addAdjustment('Bonus', '700');
  });

  test('is due once the offer to reopen is accepted', async () => {
    await pressButton('Reopen');
    await pressButton('Yes, keep the payment');
    await pressButton('Final settlement');

    expect(screen.getByText('Already paid ₹4,500.00, due ₹700.00')).toBeOnTheScreen();
  });

  test('stays visible as unpaid when the offer is declined', async () => {
    await pressButton('Cancel');

    expect(screen.getByLabelText(/^Bonus to pay: ₹700.00/)).toBeOnTheScreen();
  });
});
