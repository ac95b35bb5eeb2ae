import { screen, within } from '@testing-library/react-native';

import { openNewHelperForm } from '../helperSteps';
import { renderApp, restartApp } from '../renderApp';
import { openTab, pressButton, selectOption, typeInField } from '../steps';

async function addDailyCook() {
  await renderApp();
  await openNewHelperForm();
  await typeInField('Name', 'Asha');
  await pressButton('Cook');
  await selectOption('Daily');
  await typeInField('Rate per day', '500.00');
  await pressButton('Save');
}

test('a new cook is one unmarked row with a colour dot on Today', async () => {
  await addDailyCook();
  await openTab('Today');

  const row = within(screen.getByTestId(/^attendance-row-/));
  expect(row.getByTestId('color-dot')).toHaveStyle({ backgroundColor: '#2f7df6' });
  expect(row.getByRole('button', { name: 'Asha: Unmarked' })).toBeOnTheScreen();
});

test('the cook and her rate are listed after a restart', async () => {
  await addDailyCook();
  await restartApp();
  await openTab('Helpers');

  expect(screen.getByRole('button', { name: 'Asha, Cook, ₹500.00 a day' })).toBeOnTheScreen();
});
