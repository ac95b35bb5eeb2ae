import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Text } from '../../../components/Text';
import { formatDate, formatDateRange } from '../../../core/dates/formatDate';
import { getMaxDate } from '../../../core/dates/ranges';
import { resumeEmployment } from '../../../core/helpers/employment';
import type { Helper, IsoDate } from '../../../core/schema';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { restoreHelper } from '../../../state/commands/helpers';

interface RestoreSheetProps {
  helper: Helper;
  onRestored: () => void;
  onClose: () => void;
}

function describeGap(helper: Helper, returnDate: IsoDate): string {
  // `resumeEmployment` appends a range only when there are days between `endDate` and `returnDate`.
  const gap = resumeEmployment(helper, returnDate).inactiveRanges[helper.inactiveRanges.length];
  return gap
    ? `${formatDateRange(gap)} will be a break without pay. If they never left, choose ${formatDate(gap.startDate)}.`
    : 'Their attendance and pay continue without a break.';
}

export function RestoreSheet({ helper, onRestored, onClose }: RestoreSheetProps): ReactElement {
  const runtime = useRuntime();
  const { showError } = useErrorMessages();
  const minDate = helper.endDate ?? helper.startDate;
  const [returnDate, setReturnDate] = useState(getMaxDate(useCurrentDate(), minDate));

  async function handleRestore(): Promise<void> {
    const result = await restoreHelper(runtime, { helperId: helper.id, returnDate });
    if (result.ok) onRestored();
    else showError(result.error);
  }

  return (
    <BottomSheet
      title="Restore this helper?"
      subtitle={helper.name}
      onClose={onClose}
      footer={<Button label="Restore" icon="arrow-undo-outline" onPress={handleRestore} />}
    >
      <DateField
        label="Return date"
        value={returnDate}
        onChange={setReturnDate}
        minDate={minDate}
      />
      <Text variant="bodySmall" color="muted">
        {describeGap(helper, returnDate)}
      </Text>
    </BottomSheet>
  );
}
