import { useMemo } from 'react';

import { listSavedRecords, type SavedRecordItem } from '../../core/reports/savedRecords';
import type { Helper } from '../../core/schema';
import { useAppData } from '../../hooks/useAppData';
import { type Loadable, useStoredData } from '../../hooks/useStoredData';

/** Returns the saved records of the memoised `helpers`, newest first. It reads only their ledgers. */
export function useSavedRecords(helpers: readonly Helper[]): Loadable<SavedRecordItem[]> {
  const request = useMemo(() => ({ ledgerHelperIds: helpers.map(({ id }) => id) }), [helpers]);
  const loadState = useStoredData(request);
  const ledgers = useAppData((data) => data.ledgers);
  const { isLoaded } = loadState;
  const value = useMemo(
    () => (isLoaded ? listSavedRecords(helpers, ledgers) : null),
    [isLoaded, helpers, ledgers],
  );
  return { ...loadState, value };
}
