import { type ReactElement, useState } from 'react';

import type { Adjustment, Helper, Ledger } from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import type { AdjustmentDraft } from './adjustmentForm';
import { AdjustmentFormSheet } from './AdjustmentFormSheet';
import { StatementSheet } from './StatementSheet';

export interface AdjustmentEditor {
  openEmptyForm: () => void;
  openStatement: (adjustment: Adjustment) => void;
  /** Render it once, outside any recycled list row. */
  sheet: ReactElement | null;
}

export function useAdjustmentEditor(helper: Helper, ledger: Ledger): AdjustmentEditor {
  const currentDate = useCurrentDate();
  const [draft, setDraft] = useState<AdjustmentDraft | null>(null);
  const [statementId, setStatementId] = useState<string | null>(null);
  const adjustment = ledger.adjustments.find(({ id }) => id === statementId);

  function openForm(newDraft: AdjustmentDraft): void {
    setStatementId(null);
    setDraft(newDraft);
  }

  function renderSheet(): ReactElement | null {
    if (draft) {
      return <AdjustmentFormSheet helper={helper} draft={draft} onClose={() => setDraft(null)} />;
    }
    if (!adjustment) return null;
    return (
      <StatementSheet
        helper={helper}
        ledger={ledger}
        adjustment={adjustment}
        onEdit={() => openForm(adjustment)}
        onClose={() => setStatementId(null)}
      />
    );
  }

  return {
    openEmptyForm: () => openForm({ kind: 'advance', date: currentDate }),
    openStatement: ({ id }) => setStatementId(id),
    sheet: renderSheet(),
  };
}
