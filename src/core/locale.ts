import type { WeekStart } from './schema';

/** The device's regional preferences, already converted to this app's conventions. */
export interface DeviceLocale {
  /** ISO 4217. The device can report none, or a code that this app does not know. */
  currencyCode: string | null;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  weekStart: WeekStart;
}
