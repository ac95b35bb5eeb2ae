import { screen } from '@testing-library/react-native';

import { getDayOfMonth, shiftDate } from '../../../src/core/dates/calendar';
import { createHelper, createSettings, DECIMAL_COMMA_LOCALE } from '../../builders';
import { openHelperDetail, openNewHelperForm } from '../../helperSteps';
import { renderApp, restartApp } from '../../renderApp';
import { openTab, pressButton, selectOption, toggleCheckbox, typeInField } from '../../steps';
import {
  addInstalmentAdvance,
  confirmPayday,
  correctPaidDay,
  openPayday,
  restartAndMarkDays,
  sumSalariesCsv,
} from './payrollSteps';

const GERMAN_LOCALE = { ...DECIMAL_COMMA_LOCALE, regionCode: 'DE' };
const WORKERS = Array.from({ length: 25 }, (_, index) =>
  createHelper({
    id: String(index),
    name: `Worker ${index}`,
    rate: 62_50 + index * 35,
    weeklyOff: 0,
  }),
);

/** Returns a status on 2 of every 19 days, staggered by worker. Jonas misses no day. */
function getStatus({ id, name }, date) {
  if (name === 'Jonas') return undefined;
  return ['absent', 'halfDay'][(Number(id) + getDayOfMonth(date)) % 19];
}

function markWeek(saturday) {
  return restartAndMarkDays(shiftDate(saturday, -6), saturday, getStatus);
}

async function payWeek(saturday) {
  await markWeek(saturday);
  await openPayday();
  return confirmPayday();
}

async function payJuneWithNewWorker() {
  await markWeek('2026-06-06');
  await openTab('Reports');
  await pressButton('Since last close');
  await pressButton('Close & save');
  expect(await confirmPayday()).toBe('€9.361,39');
  expect(await payWeek('2026-06-13')).toBe('€9.448,22');

  await restartApp({ currentDate: '2026-06-17' });
  await addInstalmentAdvance('Worker 0', '150,50', '60');
  await openNewHelperForm();
  await typeInField('Name', 'Jonas');
  await selectOption('Daily');
  await typeInField('Rate per day', '58,75');
  await pressButton('Save');
  expect(await payWeek('2026-06-20')).toBe('€9.078,08');
  expect(await payWeek('2026-06-27')).toBe('€9.725,84');
}

async function payJulyWithMissedPaydays() {
  expect(await payWeek('2026-07-04')).toBe('€9.721,82');

  await markWeek('2026-07-11');
  await openPayday();
  await toggleCheckbox(/^Worker 1,/);
  expect(await confirmPayday()).toBe('€9.417,67');
  expect(await payWeek('2026-07-18')).toBe('€9.700,95');

  await markWeek('2026-07-25');
  await restartApp({ currentDate: '2026-07-27' });
  await openPayday();
  expect(await confirmPayday()).toBe('€9.780,07');
}

async function payAugustWithOverpayment() {
  expect(await payWeek('2026-08-01')).toBe('€9.763,17');
  expect(await payWeek('2026-08-08')).toBe('€9.785,84');

  await restartApp({ currentDate: '2026-08-10' });
  await openHelperDetail('Worker 0');
  await correctPaidDay('2026-08-07', 'Absent');
  expect(screen.getByText('Already paid €375,00, overpaid by €62,50')).toBeOnTheScreen();
  await pressButton('Close & save');
  // A net pay of 9.629,77 less the overpayment.
  expect(await payWeek('2026-08-15')).toBe('€9.567,27');
  expect(await payWeek('2026-08-22')).toBe('€9.488,33');
  expect(await payWeek('2026-08-29')).toBe('€9.791,79');
}

async function exportAugustSalaries() {
  const { services } = await restartApp();
  await openTab('Reports');
  expect(await sumSalariesCsv(services)).toBe(48_396_40);
}

test('a shop pays 25 workers the separately calculated amounts on 13 Saturdays', async () => {
  await renderApp({
    helpers: WORKERS,
    settings: createSettings({ currency: 'EUR' }),
    locale: GERMAN_LOCALE,
    currentDate: '2026-06-01',
  });

  await payJuneWithNewWorker();
  await payJulyWithMissedPaydays();
  await payAugustWithOverpayment();
  await exportAugustSalaries();
});
