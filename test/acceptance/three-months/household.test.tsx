import { screen } from '@testing-library/react-native';

import { createHelper } from '../../builders';
import { confirmEffectiveDate, openEditHelperForm, openHelperDetail } from '../../helperSteps';
import { renderApp, restartApp } from '../../renderApp';
import { pressButton, typeInField } from '../../steps';
import {
  addInstalmentAdvance,
  confirmPayday,
  correctPaidDay,
  openPayday,
  restartAndMarkDays,
} from './payrollSteps';

const ASHA = createHelper({
  payType: 'monthly',
  rate: 12_000_00,
  weeklyOff: 0,
  paidLeavePerMonth: 2,
  sundayPremiumType: 'multiplier',
  sundayPremiumValue: 1.5,
});
const RAMESH = createHelper({
  id: 'ramesh',
  name: 'Ramesh',
  payType: 'monthly',
  rate: 18_000_00,
  weeklyOff: 0,
  sundayPremiumType: 'fixedExtra',
  sundayPremiumValue: 300_00,
});
const STATUSES = {
  Asha: {
    '2026-06-15': 'leave',
    '2026-06-16': 'leave',
    '2026-06-17': 'leave',
    '2026-06-21': 'present',
  },
  Ramesh: { '2026-06-09': 'halfDay', '2026-07-12': 'present' },
};

function getStatus({ name }, date) {
  return STATUSES[name][date];
}

async function payJuneWithAdvances() {
  await addInstalmentAdvance('Asha', '5,000', '2000');
  await addInstalmentAdvance('Ramesh', '30,000', '3000');
  await restartAndMarkDays('2026-06-01', '2026-07-01', getStatus);
  await openPayday();
  // Asha: 12,000 ÷ 30 × 29 + 200 − 2,000. Ramesh: 18,000 ÷ 30 × 29.5 − 3,000.
  expect(await confirmPayday()).toBe('₹24,500.00');
}

async function correctUnpaidLeaveInJune() {
  await restartApp({ currentDate: '2026-07-03' });
  await openHelperDetail('Asha');
  await pressButton('Previous month');
  await correctPaidDay('2026-06-17', 'Present');
  expect(screen.getByText('Already paid ₹9,800.00, due ₹400.00')).toBeOnTheScreen();
  await pressButton('Close & save');
}

async function payJulyWithRaise() {
  await restartApp({ currentDate: '2026-07-20' });
  await openEditHelperForm('Asha');
  await typeInField('Rate per month', '13,500');
  await pressButton('Save');
  await confirmEffectiveDate('2026-07-16');
  await restartAndMarkDays('2026-07-02', '2026-08-01', getStatus);
  await openPayday();
  // Asha: 12,000 ÷ 31 × 15 + 13,500 ÷ 31 × 16 − 2,000. Ramesh: 18,000 + 300 − 3,000.
  expect(await confirmPayday()).toBe('₹26,074.19');
}

async function archiveDriverWhoOwes() {
  await restartAndMarkDays('2026-08-02', '2026-08-12', getStatus);
  await openEditHelperForm('Ramesh');
  await pressButton('Archive');
  // 24,000 − 18,000 ÷ 31 × 12.
  expect(screen.getByLabelText(/^Owed to you: ₹17,032.26,/)).toBeOnTheScreen();
  await pressButton('Archive');
}

async function payAugustWithFinalSettlement() {
  const { printing } = await restartAndMarkDays('2026-08-13', '2026-09-01', getStatus);
  await openPayday();
  // Asha: 13,500 − 1,000. All of Ramesh's pay goes toward his advance.
  expect(await confirmPayday()).toBe('₹12,500.00');
  await pressButton('Share payslips');
  await pressButton(/^PDF/);
  expect(printing.sharePdf.mock.lastCall[0].html).toMatch(
    /still owed to the employer[^₹]*₹17,032.26/,
  );
}

test('a household pays the separately calculated amounts from June to August', async () => {
  await renderApp({ helpers: [ASHA, RAMESH], currentDate: '2026-06-10' });

  await payJuneWithAdvances();
  await correctUnpaidLeaveInJune();
  await payJulyWithRaise();
  await archiveDriverWhoOwes();
  await payAugustWithFinalSettlement();
});
