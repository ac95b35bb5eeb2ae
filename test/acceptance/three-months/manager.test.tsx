import { screen } from '@testing-library/react-native';

import { getDayOfMonth } from '../../../src/core/dates/calendar';
import { createAdjustment, createHelper } from '../../builders';
import { confirmEffectiveDate, openEditHelperForm } from '../../helperSteps';
import { renderApp, restartApp } from '../../renderApp';
import { pressButton, selectOption, toggleCheckbox, typeInField } from '../../steps';
import { confirmPayday, openPayday, restartAndMarkDays, sumSalariesCsv } from './payrollSteps';

const PAY_TERMS = [
  { payType: 'monthly', rate: 14_000_00, paidLeavePerMonth: 1 },
  { payType: 'weekly', rate: 3300_00, paidLeavePerMonth: 1 },
  { payType: 'daily', rate: 520_00 },
];
const HELPERS = Array.from({ length: 60 }, (_, index) =>
  createHelper({
    ...PAY_TERMS[index % 3],
    id: String(index),
    name: `Helper ${index}`,
    location: `Site ${index % 8}`,
    rate: PAY_TERMS[index % 3].rate + index * 1_25,
    weeklyOff: 0,
    sundayPremiumType: 'multiplier',
    sundayPremiumValue: 1.25,
  }),
);
const ADVANCE = createAdjustment({
  helperId: '0',
  amount: 9000_00,
  recovery: 'instalment',
  instalment: 4000_00,
});

/** Returns a status on 6 of every 23 days, staggered by helper. */
function getStatus({ id }, date) {
  const statuses = ['absent', 'leave', 'halfDay', 'present', 'leave', 'holiday'];
  return statuses[(Number(id) + getDayOfMonth(date)) % 23];
}

async function payJuneWithOneSiteLate() {
  await restartAndMarkDays('2026-06-01', '2026-07-01', getStatus);
  await openPayday();
  await toggleCheckbox(/^Site 0,/);
  expect(await confirmPayday()).toBe('₹6,41,260.32');

  await restartApp({ currentDate: '2026-07-03' });
  await openPayday();
  expect(await confirmPayday()).toBe('₹95,493.52');
}

async function payJulyWithPayTypeChange() {
  await restartApp({ currentDate: '2026-07-20' });
  await openEditHelperForm('Helper 1');
  await selectOption('Monthly');
  await typeInField('Rate per month', '15000');
  await pressButton('Save');
  await confirmEffectiveDate('2026-07-16');
  await restartAndMarkDays('2026-07-02', '2026-08-01', getStatus);
  await openPayday();
  expect(await confirmPayday()).toBe('₹7,49,937.91');
  expect(screen.getByLabelText('Site 1: ₹99,914.09')).toBeOnTheScreen();
}

async function payAugustAfterCsvExport() {
  const services = await restartAndMarkDays('2026-08-02', '2026-09-01', getStatus);
  await pressButton(/^Pay due, /);
  expect(await sumSalariesCsv(services)).toBe(799_605_52);
  await pressButton('Close & save');
  expect(await confirmPayday()).toBe('₹7,99,605.52');
}

test('a manager pays 60 helpers the separately calculated amounts from June to August', async () => {
  await renderApp({ helpers: HELPERS, adjustments: [ADVANCE], currentDate: '2026-06-01' });

  await payJuneWithOneSiteLate();
  await payJulyWithPayTypeChange();
  await payAugustAfterCsvExport();
});
