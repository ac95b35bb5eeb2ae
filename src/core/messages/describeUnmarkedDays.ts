import { groupBy } from '../collections';
import { formatDateList } from '../dates/formatDateList';
import type { UnmarkedDay } from '../reports/reportItems';
import { formatCount } from '../text';

const MAX_NAME_COUNT = 3;

/** Returns a line such as "Asha: 16, 18 Jun" per helper. Each helper's `days` must be in date order. */
export function describeUnmarkedDays(days: readonly UnmarkedDay[]): string {
  const daysByHelper = [...groupBy(days, (day) => day.helper)];
  const lines = daysByHelper.slice(0, MAX_NAME_COUNT).map(([helper, helperDays]) => {
    const dates = helperDays.map((day) => day.date);
    return `${helper.name}: ${formatDateList(dates)}`;
  });
  const omittedCount = daysByHelper.length - lines.length;
  if (omittedCount > 0) lines.push(`and ${formatCount(omittedCount, 'more helper')}`);
  return lines.join('\n');
}
