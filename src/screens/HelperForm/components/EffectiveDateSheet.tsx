import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import type { Option } from '../../../components/option';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { formatDate } from '../../../core/dates/formatDate';
import type { AppError } from '../../../core/errors';
import { applyHelperInput } from '../../../core/helpers/editHelper';
import { getPayTermsOn } from '../../../core/helpers/payTerms';
import { getDefaultEffectiveDate } from '../../../core/periods/payPeriods';
import type { Helper, HelperInput, IsoDate } from '../../../core/schema';
import { usePeriodContext } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useReopenPrompt } from '../../../hooks/useReopenPrompt';
import { PayTermChanges } from './PayTermChanges';

interface EffectiveDateSheetProps {
  helper: Helper;
  input: HelperInput;
  onConfirm: (input: HelperInput, effectiveDate: IsoDate) => Promise<void>;
  onClose: () => void;
}

type ChangeScope = 'fromDate' | 'fromStart';

const SCOPE_OPTIONS: Option<ChangeScope>[] = [
  { value: 'fromDate', label: 'From a date' },
  { value: 'fromStart', label: 'From the start' },
];

export function EffectiveDateSheet({
  helper,
  input,
  onConfirm,
  onClose,
}: EffectiveDateSheetProps): ReactElement {
  const periodContext = usePeriodContext();
  const [scope, setScope] = useState<ChangeScope>('fromDate');
  const [selectedDate, setSelectedDate] = useState(() =>
    getDefaultEffectiveDate({ ...helper, startDate: input.startDate }, periodContext),
  );
  const effectiveDate = scope === 'fromStart' ? input.startDate : selectedDate;
  const preview = applyHelperInput(helper, input, effectiveDate, periodContext.closedRanges);

  return (
    <BottomSheet
      title="From when?"
      subtitle={`New pay for ${input.name}`}
      onClose={onClose}
      footer={
        <Button
          label="Save new pay"
          disabled={!preview.ok}
          onPress={() => onConfirm(input, effectiveDate)}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel="From when"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={setScope}
      />
      {scope === 'fromDate' ? (
        <DateField
          label="First day of the new pay"
          hint="Earlier days keep their pay."
          value={selectedDate}
          onChange={setSelectedDate}
          minDate={input.startDate}
        />
      ) : (
        <Text variant="bodySmall" color="muted">
          This corrects a mistake: every day since {formatDate(input.startDate)} gets the new pay.
        </Text>
      )}
      {preview.ok ? null : <PayTermsErrorBanner error={preview.error} />}
      <PayTermChanges oldTerms={getPayTermsOn(helper, effectiveDate)} newTerms={input} />
    </BottomSheet>
  );
}

function PayTermsErrorBanner({ error }: { error: AppError }): ReactElement {
  const { getErrorMessage } = useErrorMessages();
  const promptReopen = useReopenPrompt();
  return (
    <Banner tone="warning" icon="lock-closed" message={getErrorMessage(error)}>
      {error.code === 'payTermsInClosedPeriod' ? (
        <TextButton
          label="Reopen latest period"
          onPress={() =>
            promptReopen({ helperId: error.helperId, date: error.date, purpose: 'change its pay' })
          }
        />
      ) : null}
    </Banner>
  );
}
