import { act, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { createHelper } from './test/builders';
import { createFakeServices } from './test/fakes/createFakeServices';
import { createMemoryKeyValueStore } from './test/fakes/createMemoryKeyValueStore';
import { openHelperDetail } from './test/helperSteps';
import { renderApp } from './test/renderApp';
import { openLink, openTab, pressButton } from './test/steps';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => SplashScreen.hide.mockClear());

describe('the splash screen', () => {
  test('stays while the stored data is loading', async () => {
    const services = createFakeServices();
    services.repository.openStore = () => new Promise(() => undefined);
    await render(<App services={services} />);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test.each([
    ['has loaded', {}],
    ['is unreadable', { metadata: '{' }],
  ])('is hidden once the stored data %s', async (_description, storedValues) => {
    await renderApp({ keyValueStore: createMemoryKeyValueStore(storedValues) });
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

test('"Try again" after a render error reopens the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { runtime } = await renderApp({ helpers: [createHelper()] });
  const validData = runtime.dataStore.getState();
  await act(() => runtime.dataStore.setState({ attendanceDays: null }));
  await act(() => runtime.dataStore.setState(validData));
  consoleError.mockRestore();

  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Asha: Unmarked' })).toBeOnTheScreen();
});

describe('links', () => {
  test('wagenest://today returns from a stack screen to the current date on Today', async () => {
    await renderApp({ helpers: [createHelper()] });
    await pressButton('Previous day');
    await openHelperDetail();
    await openLink('wagenest://today');
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('an unknown link changes nothing', async () => {
    await renderApp();
    await openTab('Settings');
    await openLink('wagenest://unknown');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });
});
