import { getCalendars } from 'expo-localization';

import type { Services } from '../../src/services/types';
import { browserFilePicker } from './browserFilePicker';
import { browserPrinting } from './browserPrinting';
import { browserSharing } from './browserSharing';

// A browser numbers the weekdays from Monday (1), and a phone from Sunday (1).
const BROWSER_SUNDAY = 7;

/** Replaces the device services that cannot run in a browser. */
export function createBrowserServices(deviceServices: Services): Services {
  const [calendar] = getCalendars();
  const weekStart = calendar.firstWeekday === BROWSER_SUNDAY ? 0 : 1;
  return {
    ...deviceServices,
    locale: { ...deviceServices.locale, weekStart },
    sharing: browserSharing,
    printing: browserPrinting,
    filePicker: browserFilePicker,
  };
}
