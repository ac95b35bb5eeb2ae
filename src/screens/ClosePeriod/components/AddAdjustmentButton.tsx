import { type ReactElement, useState } from 'react';

import { AdjustmentFormSheet } from '../../../components/adjustments/AdjustmentFormSheet';
import { Button } from '../../../components/Button';
import type { OpenReportItem } from '../../../core/reports/calculateReport';

/** The new adjustment is dated `breakdown.periodEnd`, so that this close applies it. */
export function AddAdjustmentButton({
  item: { helper, breakdown },
}: {
  item: OpenReportItem;
}): ReactElement {
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <Button
        label="Add a bonus or deduction"
        icon="add"
        variant="dashed"
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen ? (
        <AdjustmentFormSheet
          helper={helper}
          draft={{ kind: 'bonus', date: breakdown.periodEnd }}
          onClose={() => setIsFormOpen(false)}
        />
      ) : null}
    </>
  );
}
