import { getLocalDate } from '../../core/dates/calendar';
import { formatDate } from '../../core/dates/formatDate';

/** Returns the local date of `timestamp`, as "30 Jun 2026". */
export function formatExportDate(timestamp: string): string {
  return formatDate(getLocalDate(new Date(timestamp)));
}
