import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../core/locale';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  const defaultGroupSeparator = decimalSeparator === ',' ? '.' : ',';
  const groupSeparator = locale.digitGroupingSeparator ?? defaultGroupSeparator;

  return {
    currencyCode: locale.currencyCode,
    regionCode: locale.regionCode,
    decimalSeparator,
    // Equal separators would make every formatted amount ambiguous.
    groupSeparator: groupSeparator === decimalSeparator ? defaultGroupSeparator : groupSeparator,
    weekStart: calendar.firstWeekday === Weekday.SUNDAY ? 0 : 1,
  };
}
