import { screen } from '@testing-library/react-native';

import { markDayCell } from '../attendanceSteps';
import { createEntries, createHelper } from '../builders';
import { readStoredDataset } from '../createTestRuntime';
import {
  addAdjustment,
  closeNextPeriod,
  getFigure,
  renderHelperDetail,
} from '../helperDetailSteps';
import { confirmAction, pressButton } from '../steps';

/** 29 of 30 days at 9,000.00 a month, plus 1,300.00, less 1,000.00, is 9,000.00, paid in full. */
async function closeJune() {
  const app = await renderHelperDetail({
    helpers: [createHelper({ payType: 'monthly', rate: 9000_00 })],
    attendanceEntries: [
      ...createEntries('absent', '2026-06-01'),
      ...createEntries('present', '2026-06-02', '2026-06-30'),
    ],
  });
  await addAdjustment('Advance', '1000');
  await addAdjustment('Bonus', '1300');
  await closeNextPeriod();
  return app;
}

test('a closed month is shared with its net pay', async () => {
  const { services } = await closeJune();

  await pressButton('Share');
  await pressButton(/^Text message/);

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('NET PAY: ₹9,000.00'),
  );
});

test('a payment that is removed at reopening does not count toward the next close', async () => {
  const { services } = await closeJune();

  await confirmAction('Reopen');
  await pressButton('No, remove the payment');
  await markDayCell('2026-06-01', 'Present');
  await closeNextPeriod();

  expect((await readStoredDataset(services)).payments).toMatchObject([{ amount: 9300_00 }]);
});

describe('after reopening and keeping the payment', () => {
  let app: Awaited<ReturnType<typeof closeJune>>;

  beforeEach(async () => {
    app = await closeJune();
    await confirmAction('Reopen');
    await pressButton('Yes, keep the payment');
  });

  test('the recovered advance is open again', () => {
    expect(screen.getByText('₹1,000.00 left')).toBeOnTheScreen();
  });

  test('the payment is listed with its period', () => {
    expect(screen.getByLabelText('June 2026: ₹9,000.00, 30 Jun 2026 · Cash')).toBeOnTheScreen();
  });

  test('the payment can still be removed', async () => {
    await pressButton(/^Remove ₹9,000.00/);
    await pressButton('Remove');

    expect((await readStoredDataset(app.services)).payments).toEqual([]);
  });

  test('a correction that raises the pay shows the difference as due', async () => {
    await markDayCell('2026-06-01', 'Present');
    await pressButton('Close period');

    expect(screen.getByText('Already paid ₹9,000.00, due ₹300.00')).toBeOnTheScreen();
  });

  test('closing again pays only the difference', async () => {
    await markDayCell('2026-06-01', 'Present');
    await closeNextPeriod();

    expect(getFigure('record-summary')).toHaveTextContent('₹9,300.00');
    const { payments } = await readStoredDataset(app.services);
    expect(payments).toMatchObject([{ amount: 9000_00 }, { amount: 300_00 }]);
  });

  test('a correction that lowers the pay shows the overpayment', async () => {
    await markDayCell('2026-06-02', 'Absent');
    await pressButton('Close period');

    expect(screen.getByText('Already paid ₹9,000.00, overpaid by ₹300.00')).toBeOnTheScreen();
  });
});
