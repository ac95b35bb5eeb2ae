import { act, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { getLocalDate } from '../src/core/dates/calendar';
import { getRuntime } from '../src/state/runtime';
import { createSeededServices, type TestOptions, type TestRuntime } from './createTestRuntime';

const ANIMATION_DURATION_MS = 300;

let mountedRuntime: TestRuntime | undefined;

/** Waits for the queued commands, and for the loads that the resulting renders queue in turn. */
export async function waitUntilIdle() {
  let previousData;
  do {
    previousData = mountedRuntime?.dataStore.getState();
    await act(async () => {
      await mountedRuntime?.queue.waitUntilIdle();
      await jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS);
    });
  } while (previousData !== mountedRuntime?.dataStore.getState());
}

/** Mounts the whole app on fake services, after storing the records in `options`. */
export async function renderApp(options: TestOptions = {}) {
  return mountApp(await createSeededServices(options));
}

/** As `renderApp`, for services that the test has prepared, such as with pending widget taps. */
export async function mountApp(services: TestRuntime['services']) {
  mountedRuntime = getRuntime(services) as TestRuntime;
  await render(<App services={services} />);
  await waitUntilIdle();
  return { runtime: mountedRuntime, services };
}

/** Unmounts the app and starts a new one on the same storage. */
export async function restartApp(options: TestOptions = {}) {
  const { keyValueStore, locale, clock } = mountedRuntime!.services;
  await screen.unmount();
  return renderApp({
    keyValueStore,
    locale,
    currentDate: getLocalDate(clock.getNow()),
    ...options,
  });
}
