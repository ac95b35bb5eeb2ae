import { Platform } from 'react-native';

import { createDeviceRepository } from '../src/services/createDeviceRepository';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Services } from '../src/services/types';
import { createRepository } from '../src/storage/createRepository';
import { createBrowserServices } from './browser/createBrowserServices';
import { createFileKeyValueStore } from './expoGo/createFileKeyValueStore';
import { loggingWidgetBridge } from './loggingWidgetBridge';
import { createSampleServices } from './samples/createSampleServices';

const IS_BROWSER = Platform.OS === 'web';

function createPersistentServices(): Services {
  const services = createDeviceServices({
    repository: IS_BROWSER ? createDeviceRepository() : createRepository(createFileKeyValueStore()),
    widgetBridge: loggingWidgetBridge,
  });
  return IS_BROWSER ? createBrowserServices(services) : services;
}

/**
 * Returns services that start empty and keep their data. `EXPO_PUBLIC_SAMPLE=household`, or
 * `?sample=household` in a browser, opens a sample instead and leaves that data untouched.
 */
export async function createDevServices(): Promise<Services> {
  const query = new URLSearchParams(IS_BROWSER ? window.location.search : '');
  const sample = query.get('sample') ?? process.env.EXPO_PUBLIC_SAMPLE;
  const services = createPersistentServices();
  return sample ? createSampleServices(services, { sample, date: query.get('date') }) : services;
}
