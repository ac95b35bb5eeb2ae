import type { ReactElement, ReactNode } from 'react';

import type { Helper, Ledger } from '../core/schema';
import { useHelper } from '../hooks/useAppData';
import { useLedger } from '../hooks/useStoredData';
import { EmptyState } from './EmptyState';
import { LoadFallback } from './LoadFallback';

export interface HelperLedger {
  helper: Helper;
  ledger: Ledger;
}

interface HelperLedgerLoaderProps {
  helperId: string;
  children: (helperLedger: HelperLedger) => ReactNode;
}

/** Renders `children` once the helper's ledger is loaded, and a fallback until then. */
export function HelperLedgerLoader({ helperId, children }: HelperLedgerLoaderProps): ReactElement {
  const helper = useHelper(helperId);
  const ledger = useLedger(helperId);
  if (!helper) {
    return (
      <EmptyState
        icon="person-outline"
        title="This helper has been deleted"
        message="Go back to see your other helpers."
      />
    );
  }
  if (!ledger.value) return <LoadFallback loadState={ledger} />;
  return <>{children({ helper, ledger: ledger.value })}</>;
}
