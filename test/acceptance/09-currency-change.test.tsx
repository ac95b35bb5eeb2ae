import { screen } from '@testing-library/react-native';

import { createHelper, createSalaryRecord } from '../builders';
import { renderApp } from '../renderApp';
import { selectCurrency } from '../settingsSteps';
import { openTab, pressButton } from '../steps';

const RUPEE_DATA = {
  helpers: [createHelper({ rate: 500_00 })],
  salaryRecords: [createSalaryRecord({ currency: 'INR', gross: 13_000_00, net: 13_000_00 })],
};

async function changeCurrencyToEuro() {
  await openTab('Settings');
  await selectCurrency('EUR');
}

test('a rate keeps its amount and shows the euro symbol', async () => {
  await renderApp(RUPEE_DATA);
  await openTab('Helpers');
  expect(screen.getByRole('button', { name: /^Asha/ })).toHaveTextContent(/₹500\.00/);

  await changeCurrencyToEuro();
  await openTab('Helpers');

  expect(screen.getByRole('button', { name: /^Asha/ })).toHaveTextContent(/€500\.00/);
});

test('the widget shows the euro symbol', async () => {
  const { services } = await renderApp(RUPEE_DATA);

  await changeCurrencyToEuro();

  expect(services.widgetBridge.lastSnapshot.currencySymbol).toBe('€');
});

test('a saved record stays in rupees', async () => {
  await renderApp(RUPEE_DATA);

  await changeCurrencyToEuro();
  await openTab('Reports');
  await pressButton(/^Saved records/);

  expect(screen.getByRole('button', { name: /^June 2026/ })).toHaveTextContent(/₹13,000\.00/);
});
