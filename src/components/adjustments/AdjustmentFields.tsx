import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';

import { formatDate, formatDateRange } from '../../core/dates/formatDate';
import {
  ADJUSTMENT_KINDS,
  type AdjustmentKind,
  type DateRange,
  type Helper,
  type IsoDate,
} from '../../core/schema';
import { useCurrentDate } from '../../hooks/useAppData';
import { useHelperPeriods } from '../../hooks/useReportPeriods';
import { FormAmountField } from '../fields/FormAmountField';
import { FormDateField } from '../fields/FormDateField';
import { FormTextField } from '../fields/FormTextField';
import { SegmentedField } from '../fields/SegmentedField';
import {
  type AdjustmentFormOutput,
  type AdjustmentFormValues,
  hasInstalment,
} from './adjustmentForm';
import { ADJUSTMENT_PRESENTATIONS, INSTALMENT_INTERVALS } from './adjustmentPresentation';

interface AdjustmentFieldsProps {
  helper: Helper;
  control: Control<AdjustmentFormValues, unknown, AdjustmentFormOutput>;
}

const KIND_OPTIONS = ADJUSTMENT_KINDS.map((kind) => ({
  value: kind,
  label: ADJUSTMENT_PRESENTATIONS[kind].label,
}));

const KIND_HINTS: Record<AdjustmentKind, string> = {
  advance: 'Money given early, and taken off later pay.',
  bonus: 'Added to the pay when you close the period.',
  deduction: 'Taken off the pay when you close the period.',
};

const RECOVERY_OPTIONS = [
  { value: 'full', label: 'All at once' },
  { value: 'instalment', label: 'In instalments' },
];

function getBackdatingHint(date: IsoDate, duePeriod: DateRange | undefined): string | undefined {
  if (!duePeriod || date <= duePeriod.endDate) return undefined;
  const endDateText = formatDate(duePeriod.endDate, 'dayMonth');
  return `To count it in the pay for ${formatDateRange(duePeriod)}, choose ${endDateText} or earlier.`;
}

export function AdjustmentFields({ helper, control }: AdjustmentFieldsProps): ReactElement {
  const currentDate = useCurrentDate();
  const [kind, date, recovery] = useWatch({ control, name: ['kind', 'date', 'recovery'] });
  const duePeriod = useHelperPeriods(helper, 'due').value?.at(-1);
  // A close offers to recover a later advance, and a final settlement takes every adjustment.
  const dateHint =
    kind === 'advance' || helper.archived ? undefined : getBackdatingHint(date, duePeriod);

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedField
            label="Kind"
            hint={KIND_HINTS[kind]}
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormAmountField control={control} name="amount" label="Amount" />
      {kind === 'advance' ? (
        <Controller
          control={control}
          name="recovery"
          render={({ field }) => (
            <SegmentedField
              label="Recover"
              options={RECOVERY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ) : null}
      {hasInstalment({ kind, recovery }) ? (
        <FormAmountField
          control={control}
          name="instalment"
          label={`Instalment ${INSTALMENT_INTERVALS[helper.payType]}`}
        />
      ) : null}
      <FormDateField
        control={control}
        name="date"
        label="Date"
        hint={dateHint}
        maxDate={currentDate}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        isOptional
        hint="Shown on the payslip."
        returnKeyType="done"
      />
    </>
  );
}
