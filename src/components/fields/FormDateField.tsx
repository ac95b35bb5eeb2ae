import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import type { IsoDate } from '../../core/schema';
import type { DateLimits } from '../calendar/dateLimits';
import { DateField } from './DateField';
import type { FieldProps } from './Field';

interface FormDateFieldProps<Values extends FieldValues, Output> extends FieldProps, DateLimits {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, IsoDate>;
}

/** A `DateField` that is bound to a react-hook-form field. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          {...fieldProps}
          value={field.value}
          onChange={field.onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
