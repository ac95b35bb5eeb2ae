import type { DayStatus } from './attendance';
import type { IsoDate } from './primitives';

/** Everything that a widget draws from. It holds no amount and no phone number. */
export interface WidgetSnapshot {
  date: IsoDate;
  currencySymbol: string;
  helpers: { id: string; name: string; color: string; status: DayStatus }[];
}
