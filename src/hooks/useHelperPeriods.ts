import { useMemo } from 'react';

import type { DateRange, Helper } from '../core/schema';
import { useReportPeriods } from './useReport';
import type { Loadable } from './useStoredData';

/** Returns one helper's open periods in the report scope of `kind`, oldest first. */
export function useHelperPeriods(helper: Helper, kind: 'due' | 'unclosed'): Loadable<DateRange[]> {
  const helpers = useMemo(() => [helper], [helper]);
  const scope = useMemo(() => ({ kind }), [kind]);
  const { value, ...loadState } = useReportPeriods(helpers, scope);
  return { ...loadState, value: value?.[0]?.periods ?? null };
}
