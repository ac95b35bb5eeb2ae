import { Platform } from 'react-native';

import { getRuntime } from '../../src/state/runtime';
import { loadApp } from '../../src/state/startup';
import { syncWidgets } from '../../src/widgets/widgetSync';
import { createSeededServices, type TestOptions } from '../createTestRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { createAndroidHomeScreen } from './createAndroidHomeScreen';
import { createIosHomeScreen } from './createIosHomeScreen';
import type { HomeScreen } from './homeScreen';

/** Returns the home screen of the Jest preset's platform. */
export function createHomeScreen(): HomeScreen {
  return Platform.OS === 'android' ? createAndroidHomeScreen() : createIosHomeScreen();
}

/**
 * Stores the records in `options`, draws the widgets and closes the app.
 * Returns the services of the next process, which has loaded nothing yet.
 */
export async function setUpWidgets(homeScreen: HomeScreen, options: TestOptions = {}) {
  const firstServices = await createSeededServices(options);
  homeScreen.connectServices(firstServices);
  await loadApp(getRuntime(firstServices));
  await syncWidgets(getRuntime(firstServices));

  const services = createFakeServices({ ...options, keyValueStore: firstServices.keyValueStore });
  homeScreen.connectServices(services);
  return services;
}
