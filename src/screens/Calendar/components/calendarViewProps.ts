import type { Helper, IsoMonth } from '../../../core/schema';

export interface CalendarViewProps {
  helpers: readonly Helper[];
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
}
