import type { ComponentProps, ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { AmountField } from './AmountField';

interface FormAmountFieldProps<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof AmountField>,
  'label' | 'hint' | 'currency' | 'autoFocus' | 'selectTextOnFocus'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An `AmountField` that is bound to a react-hook-form field. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <AmountField
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
