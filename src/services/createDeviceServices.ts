import { randomUUID } from 'expo-crypto';

import { appLifecycle } from './appLifecycle';
import { dialer } from './dialer';
import { filePicker } from './filePicker';
import { printing } from './printing';
import { readDeviceLocale } from './readDeviceLocale';
import { sharing } from './sharing';
import type { Services } from './types';

/** Adds the services that every entry point shares to the two that differ between them. */
export function createDeviceServices({
  repository,
  widgetBridge,
}: Pick<Services, 'repository' | 'widgetBridge'>): Services {
  return {
    repository,
    widgetBridge,
    clock: { getNow: () => new Date() },
    appLifecycle,
    createId: randomUUID,
    locale: readDeviceLocale(),
    dialer,
    sharing,
    printing,
    filePicker,
  };
}
