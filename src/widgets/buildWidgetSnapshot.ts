import type { AppData } from '../core/appData';
import { getDayStatus } from '../core/attendance/attendanceDay';
import { moveMatchesToFront } from '../core/collections';
import { isEmployedOn } from '../core/helpers/employment';
import { listActiveHelpers, sortHelpersByName } from '../core/helpers/helperLists';
import { memoizeByIdentity } from '../core/memoize';
import { getCurrencySymbol } from '../core/money/currencies';
import type { Helper, IsoDate, WidgetSnapshot } from '../core/schema';

/** Sorts by name, with pinned helpers first. Memoised: comparing names is slow on Android. */
const listWidgetHelpers = memoizeByIdentity((helpers: readonly Helper[]): Helper[] => {
  const activeHelpers = sortHelpersByName(listActiveHelpers(helpers));
  return moveMatchesToFront(activeHelpers, (helper) => helper.pinnedToWidget);
});

/** The attendance of `date` must be loaded in `data`. */
export function buildWidgetSnapshot(data: AppData, date: IsoDate): WidgetSnapshot {
  const attendanceDay = data.attendanceDays.get(date);
  const helpers = listWidgetHelpers(data.helpers).filter((helper) => isEmployedOn(helper, date));
  return {
    date,
    currencySymbol: getCurrencySymbol(data.settings.currency),
    helpers: helpers.map(({ id, name, color }) => ({
      id,
      name,
      color,
      status: getDayStatus(attendanceDay, id),
    })),
  };
}
