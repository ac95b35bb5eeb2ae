import type { DeviceLocale } from '../locale';

/** Maps each code of the error union `E` to the words that users see. */
export type MessageTable<E extends { code: string }> = {
  [Code in E['code']]: (error: E & { code: Code }, locale: DeviceLocale) => string;
};
