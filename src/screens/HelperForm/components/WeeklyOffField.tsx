import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChoiceGrid, type ChoiceOption } from '../../../components/fields/ChoiceGrid';
import { Field } from '../../../components/fields/Field';
import { WEEKDAY_NAMES } from '../../../core/dates/formatDate';
import type { PayType } from '../../../core/schema';
import type { HelperFormControlProps } from '../useHelperForm';

const WEEKDAY_OPTIONS: ChoiceOption<number | null>[] = [
  { value: null, label: 'None', accessibilityLabel: 'No weekly off' },
  ...WEEKDAY_NAMES.map((name, weekday) => ({
    value: weekday,
    label: name.slice(0, 3),
    accessibilityLabel: name,
  })),
];

function getHint(payType: PayType, weeklyOff: number | null): string | undefined {
  if (payType === 'daily') {
    return weeklyOff === null ? undefined : 'With daily pay, a day off is not paid.';
  }
  return weeklyOff === null
    ? 'Without a weekly off, only the days you mark are paid.'
    : 'This day is paid without being marked.';
}

export function WeeklyOffField({ control }: HelperFormControlProps): ReactElement {
  const payType = useWatch({ control, name: 'payType' });
  const { value, onChange } = useController({ control, name: 'weeklyOff' }).field;
  return (
    <Field label="Weekly off" hint={getHint(payType, value)}>
      <ChoiceGrid
        accessibilityLabel="Weekly off"
        options={WEEKDAY_OPTIONS}
        value={value}
        onChange={onChange}
        maxColumnCount={4}
      />
    </Field>
  );
}
