import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '../../../components/fields/AmountField';
import { Field } from '../../../components/fields/Field';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import type { Option } from '../../../components/option';
import type { SundayPremiumType } from '../../../core/schema';
import type { ControlProps } from '../hooks/useHelperForm';
import { ControlledTextField } from './ControlledTextField';

const OPTIONS: Option<SundayPremiumType>[] = [
  { value: 'none', label: 'Normal' },
  { value: 'multiplier', label: 'Multiplier' },
  { value: 'fixedExtra', label: 'Fixed extra' },
];

export function SundayPayFields({ control }: ControlProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'sundayPremiumType' }).field;
  return (
    <>
      <Field label="Sunday pay">
        <SegmentedControl
          accessibilityLabel="Sunday pay"
          options={OPTIONS}
          value={value}
          onChange={onChange}
        />
      </Field>
      {value === 'multiplier' ? (
        <ControlledTextField
          control={control}
          name="sundayMultiplier"
          label="Sunday multiplier"
          hint="From 1 to 5. With 2, a Sunday worked pays double."
          keyboardType="decimal-pad"
        />
      ) : null}
      {value === 'fixedExtra' ? (
        <ControlledTextField
          control={control}
          name="sundayExtra"
          component={AmountField}
          label="Extra per Sunday worked"
        />
      ) : null}
    </>
  );
}
