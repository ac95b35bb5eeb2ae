import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Text } from '../../../components/Text';
import { getMaxDate } from '../../../core/dates/ranges';
import { endEmployment } from '../../../core/helpers/employment';
import type { Helper, IsoDate } from '../../../core/schema';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { archiveHelper } from '../../../state/commands/helpers';
import { SettlementSummary } from './SettlementSummary';

interface ArchiveSheetProps {
  helper: Helper;
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveSheet({ helper, onArchived, onClose }: ArchiveSheetProps): ReactElement {
  const runtime = useRuntime();
  const { getErrorMessage } = useErrorMessages();
  const maxDate = getMaxDate(useCurrentDate(), helper.startDate);
  const [lastWorkingDay, setLastWorkingDay] = useState(maxDate);
  const [errorMessage, setErrorMessage] = useState<string>();
  const archivedHelper = useMemo(
    () => endEmployment(helper, lastWorkingDay),
    [helper, lastWorkingDay],
  );

  function selectDate(date: IsoDate): void {
    setLastWorkingDay(date);
    setErrorMessage(undefined);
  }

  async function handleArchive(): Promise<void> {
    const result = await archiveHelper(runtime, { helperId: helper.id, lastWorkingDay });
    if (result.ok) onArchived();
    else setErrorMessage(getErrorMessage(result.error));
  }

  return (
    <BottomSheet
      title="Archive this helper?"
      subtitle={helper.name}
      onClose={onClose}
      footer={<Button label="Archive" icon="archive-outline" onPress={handleArchive} />}
    >
      <DateField
        label="Last working day"
        hint="No pay is counted after this day."
        value={lastWorkingDay}
        onChange={selectDate}
        maxDate={maxDate}
        errorMessage={errorMessage}
      />
      <SettlementSummary helper={archivedHelper} />
      <Text variant="bodySmall" color="muted">
        They will be hidden from Today and the widgets. Their history stays, and you can still close
        their final pay or restore them.
      </Text>
    </BottomSheet>
  );
}
