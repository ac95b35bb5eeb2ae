import { createHelper } from '../builders';
import { createHomeScreen, setUpWidgets } from '../homeScreen/setUpWidgets';
import { mountApp } from '../renderApp';
import { selectCurrency } from '../settingsSteps';
import { openTab } from '../steps';

test.each(['small', 'medium'] as const)('the %s widget draws the euro symbol', async (size) => {
  const homeScreen = createHomeScreen();
  await mountApp(await setUpWidgets(homeScreen, { helpers: [createHelper()] }));

  await openTab('Settings');
  await selectCurrency('EUR');

  expect(homeScreen.readWidget(size).texts).toContain('€');
});
