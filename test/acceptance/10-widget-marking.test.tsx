import { act, screen } from '@testing-library/react-native';

import { createHelper } from '../builders';
import { openHelperDetail } from '../helperSteps';
import { createHomeScreen, setUpWidgets } from '../homeScreen/setUpWidgets';
import { mountApp, waitUntilIdle } from '../renderApp';
import { openLink, pressButton } from '../steps';

let homeScreen;
let services;

beforeEach(async () => {
  homeScreen = createHomeScreen();
  services = await setUpWidgets(homeScreen, { helpers: [createHelper()] });
});

test('a toggle tapped with the app closed shows the helper as present on Today', async () => {
  await homeScreen.pressToggle('Asha');

  await mountApp(services);

  expect(screen.getByRole('button', { name: 'Asha: Present' })).toBeOnTheScreen();
});

test('a toggle tapped with the app in the background shows on return', async () => {
  await mountApp(services);

  await act(() => homeScreen.pressToggle('Asha'));
  await act(() => services.appLifecycle.enterForeground());
  await waitUntilIdle();

  expect(screen.getByRole('button', { name: 'Asha: Present' })).toBeOnTheScreen();
});

test('a status set on Today appears on the widget', async () => {
  await mountApp(services);

  await pressButton('Asha: Unmarked');

  expect(homeScreen.readWidget('small').texts).toContain('1 of 1');
});

test('tapping the widget opens Today on today’s date from another screen', async () => {
  await mountApp(services);
  await pressButton('Previous day');
  await openHelperDetail();

  await openLink(homeScreen.readWidget('medium').url);

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});
