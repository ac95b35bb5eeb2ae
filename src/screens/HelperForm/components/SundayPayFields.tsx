import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormAmountField } from '../../../components/fields/FormAmountField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { SegmentedField } from '../../../components/fields/SegmentedField';
import type { Option } from '../../../components/option';
import type { SundayPremiumType } from '../../../core/schema';
import type { HelperFormControlProps } from '../useHelperForm';

const PREMIUM_TYPE_OPTIONS: Option<SundayPremiumType>[] = [
  { value: 'none', label: 'Normal' },
  { value: 'multiplier', label: 'Multiplier' },
  { value: 'fixedExtra', label: 'Fixed extra' },
];

export function SundayPayFields({ control }: HelperFormControlProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'sundayPremiumType' }).field;
  return (
    <>
      <SegmentedField
        label="Sunday pay"
        options={PREMIUM_TYPE_OPTIONS}
        value={value}
        onChange={onChange}
      />
      {value === 'multiplier' ? (
        <FormTextField
          control={control}
          name="sundayMultiplier"
          label="Sunday multiplier"
          hint="From 1 to 5. With 2, a Sunday worked pays double."
          keyboardType="decimal-pad"
        />
      ) : null}
      {value === 'fixedExtra' ? (
        <FormAmountField control={control} name="sundayExtra" label="Extra per Sunday worked" />
      ) : null}
    </>
  );
}
