import { useState } from 'react';

import { getMonth } from '../../core/dates/calendar';
import type { IsoMonth } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';

/** Follows the current month across midnight, unless the user has moved to an earlier one. */
export function useVisibleMonth(): [IsoMonth, (month: IsoMonth) => void] {
  const currentMonth = getMonth(useCurrentDate());
  const [earlierMonth, setEarlierMonth] = useState<IsoMonth | null>(null);
  return [
    earlierMonth ?? currentMonth,
    (month) => setEarlierMonth(month < currentMonth ? month : null),
  ];
}
